import { InMemoryDisk, InMemoryFileStore } from './InMemoryFileStore';

export function createFakeAttachmentAdapters(disk = new InMemoryDisk()) {
  return {
    disk,
    documentFiles: new InMemoryFileStore(disk, 'file:///documents'),
    cacheFiles: new InMemoryFileStore(disk, 'file:///cache'),
  };
}
