import type { FilePicker, PickedFile } from '@mastrino/mobile/src/adapters/attachments/filePicker';
import type { InMemoryDisk } from './InMemoryDisk';

export class FakeFilePicker implements FilePicker {
  /** The content of each file that the user picks, by name. */
  selection: Record<string, Uint8Array> = {};

  constructor(private readonly disk: InMemoryDisk) {}

  pickImages = () => this.pickDocuments();

  pickDocuments(): Promise<PickedFile[]> {
    return Promise.all(
      Object.entries(this.selection).map(async ([name, bytes]) => ({
        name,
        uri: await this.disk.writeTemporaryFile(bytes),
      })),
    );
  }
}
