import { Redirect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { DARK_THEME } from '../../theme';
import type { EditorSectionProps } from '../jobEditor/sectionProps';
import { editorStore } from './editorStore';

/** The camera or the viewer: always dark, and reachable only from a job editor. */
export function MediaRoute({ children }: { children: (editor: EditorSectionProps) => ReactNode }) {
  const { editor } = useStore(editorStore);
  const isFocused = useIsFocused();
  if (!editor) return <Redirect href="/" />;
  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {children(editor)}
    </ThemeProvider>
  );
}
