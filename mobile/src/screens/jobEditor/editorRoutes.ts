// The camera, the viewer and voice entry change an editor's form. Route parameters cannot carry it.
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { EditorSectionProps } from './sectionProps';

const useEditorStore = create<{ editor?: EditorSectionProps }>(() => ({}));

/** The editor that opened the calling route; undefined after a deep link. */
export function useParentEditor(): EditorSectionProps | undefined {
  return useEditorStore((state) => state.editor);
}

export function useOpenEditorRoute(editor: EditorSectionProps) {
  const { control } = editor.form;

  useEffect(() => {
    return function clearEditor() {
      if (useEditorStore.getState().editor?.form.control === control)
        useEditorStore.setState({ editor: undefined });
    };
  }, [control]);

  return function openEditorRoute(href: Href) {
    Keyboard.dismiss();
    useEditorStore.setState({ editor });
    router.navigate(href);
  };
}
