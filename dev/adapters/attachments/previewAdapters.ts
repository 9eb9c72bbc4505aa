import type { AttachmentAdapters } from '@mastrino/mobile/src/adapters/attachments';
import { FakeBrowserFileStore } from './FakeBrowserFileStore';

export function createPreviewAttachmentAdapters(_serverUrl: string): AttachmentAdapters {
  return {
    documentFiles: new FakeBrowserFileStore('document-files'),
    cacheFiles: new FakeBrowserFileStore('cache-files'),
  };
}
