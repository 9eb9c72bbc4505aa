import type { EditorSectionProps } from '../jobEditor/sectionProps';

export function AttachmentsSection(_props: EditorSectionProps) {
  return null;
}
