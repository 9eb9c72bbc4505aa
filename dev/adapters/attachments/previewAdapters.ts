import type { AttachmentAdapters } from '@mastrino/mobile/src/adapters/attachments';

export function createPreviewAttachmentAdapters(_serverUrl: string): AttachmentAdapters {
  return {};
}
