// Readers that share no code with the libraries that write the files.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';

/** Sizes are in points. PDF.js is an ES module, which Jest cannot load, so it has its own process. */
export function readPdf(bytes: Uint8Array): { text: string; width: number; height: number }[] {
  const script = join(__dirname, 'extractPdfPages.mjs');
  return JSON.parse(execFileSync(process.execPath, [script], { input: bytes, encoding: 'utf8' }));
}

/** The text of each page, with each run of white space as one space. */
export function readPdfPages(bytes: Uint8Array): string[] {
  return readPdf(bytes).map((page) => page.text.replace(/\s+/g, ' '));
}

/** The rows of each sheet, by its name. A formula gives its cached result. */
export async function readWorkbook(bytes: Uint8Array) {
  const sheets = await readExcelFile(Buffer.from(bytes));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

/** The bytes of each entry, by path. A directory's path ends in "/". */
export async function readZip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await fromBufferPromise(bytes, { lazyEntries: true, strictFileNames: true });
  const entries: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry())
    entries[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return entries;
}
