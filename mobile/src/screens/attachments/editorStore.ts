import { createStore } from 'zustand/vanilla';
import type { EditorSectionProps } from '../jobEditor/sectionProps';

/** The job editor that opened the camera or the viewer. A route's parameters cannot carry its form. */
export const editorStore = createStore<{ editor?: EditorSectionProps }>(() => ({}));
