export type AttachmentAdapters = Record<never, never>;

export function createAttachmentAdapters(_serverUrl: string): AttachmentAdapters {
  return {};
}
