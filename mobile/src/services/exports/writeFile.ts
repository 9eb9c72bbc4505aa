import type { ChunkWriter, FileStore } from '../../adapters/attachments/fileStore';

/** Closes the file whether or not `writeContent` succeeds. */
export async function writeFile(
  files: FileStore,
  path: string,
  writeContent: (writer: ChunkWriter) => Promise<void>,
): Promise<void> {
  const writer = await files.openWriter(path);
  try {
    await writeContent(writer);
  } finally {
    await writer.close();
  }
}
