import type { AttachmentAdapters } from '@mastrino/mobile/src/adapters/attachments';

export function createFakeAttachmentAdapters() {
  return {} satisfies AttachmentAdapters;
}
