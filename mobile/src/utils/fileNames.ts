/** Keeps an extracted path within Windows's 260 characters, and a name within 255 bytes. */
const MAX_SEGMENT_BYTES = 48;

const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)\p{N})(?=\s*(\.|$))/iu;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Turns user text into a name that Windows, macOS, phones and file URIs accept. May be empty. */
export function sanitizeSegment(text: string): string {
  const safeText = text
    .normalize('NFC')
    .replace(/[/\\:|–—]/g, '-')
    .replace(/[‘’`]/g, "'")
    .replace(/[^\p{L}\p{M}\p{N}&'()+,._-]+/gu, ' ')
    .replace(/^[ .-]+/, '');
  return truncateToBytes(safeText, MAX_SEGMENT_BYTES)
    .replace(/[ .]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
}

/**
 * Allocates unique names in one directory. A name in use, in any letter case, gets " (2)", " (3)"….
 */
export function createNameAllocator() {
  const usedNames = new Set<string>();
  return (stem: string, extension = ''): string => {
    let name = stem + extension;
    for (let copyNumber = 2; usedNames.has(name.toUpperCase()); copyNumber++)
      name = `${stem} (${copyNumber})${extension}`;
    usedNames.add(name.toUpperCase());
    return name;
  };
}
