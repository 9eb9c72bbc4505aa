// Reads a PDF from standard input, and prints each page's size and text as JSON.
import { stdin, stdout } from 'node:process';
import { buffer } from 'node:stream/consumers';
import { extractText, getDocumentProxy } from 'unpdf';

const pdf = await getDocumentProxy(new Uint8Array(await buffer(stdin)), { verbosity: 0 });
const { text: pageTexts } = await extractText(pdf);
const pages = pageTexts.map(async (text, index) => {
  const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
  return { text, width, height };
});
stdout.write(JSON.stringify(await Promise.all(pages)));
