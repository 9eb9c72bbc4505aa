import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { DARK_THEME } from '../../theme';
import { useParentEditor } from '../jobEditor/editorRoutes';
import type { EditorSectionProps } from '../jobEditor/sectionProps';
import { NotFoundScreen } from '../root/NotFoundScreen';

/** The camera or the viewer: always dark, and reachable only from a job editor. */
export function MediaRoute({ children }: { children: (editor: EditorSectionProps) => ReactNode }) {
  const editor = useParentEditor();
  const isFocused = useIsFocused();
  if (!editor) return <NotFoundScreen />;
  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {children(editor)}
    </ThemeProvider>
  );
}
