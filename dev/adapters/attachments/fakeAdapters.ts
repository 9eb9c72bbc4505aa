import { createFakeCamera } from './fakeCamera';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeImageCodec } from './FakeImageCodec';
import { FakeMediaClient } from './FakeMediaClient';
import { InMemoryDisk } from './InMemoryDisk';
import { InMemoryFileStore } from './InMemoryFileStore';

export function createFakeAttachmentAdapters(disk = new InMemoryDisk()) {
  const cacheFiles = new InMemoryFileStore(disk, 'file:///cache');
  /** The content of each PDF that was opened. */
  const openedFiles: Uint8Array[] = [];
  return {
    disk,
    cacheFiles,
    documentFiles: new InMemoryFileStore(disk, 'file:///documents'),
    camera: createFakeCamera(disk),
    filePicker: new FakeFilePicker(disk),
    imageCodec: new FakeImageCodec(disk),
    mediaClient: new FakeMediaClient(disk, cacheFiles),
    documentViewer: {
      openedFiles,
      openPdf: async (uri: string) => openedFiles.push(await disk.readFile(uri)),
    },
  };
}
