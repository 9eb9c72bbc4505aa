import type { ChunkWriter, FileStore } from '../../adapters/attachments/fileStore';

/** Closes the file whether or not `write` succeeds. */
export async function writeFile(
  files: FileStore,
  path: string,
  write: (writer: ChunkWriter) => Promise<void>,
): Promise<void> {
  const writer = await files.openWriter(path);
  try {
    await write(writer);
  } finally {
    await writer.close();
  }
}
