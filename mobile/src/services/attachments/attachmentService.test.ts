import { createPdf, openTestAccount } from './testing/testAccount';

async function importPdf(name: string) {
  const { adapters, attachments, importFiles } = await openTestAccount();
  attachments.suspendCleanup();
  const { imported } = await importFiles({ [name]: createPdf() });
  return { adapters, openPdf: () => attachments.openPdf(imported[0]) };
}

it.each([
  ['Quote.pdf', /\/id-\d+\/Quote\.pdf$/],
  ['../../Quote.pdf', /\/id-\d+\/[^/]*Quote\.pdf$/],
])('passes %j to the PDF viewer under its name, as one path segment', async (name, expectedUri) => {
  const { adapters, openPdf } = await importPdf(name);
  const openInViewer = jest.spyOn(adapters.documentViewer, 'openPdf');
  await openPdf();
  expect(openInViewer).toHaveBeenCalledWith(expect.stringMatching(expectedUri));
});

it('opens a PDF on a full disk', async () => {
  const { adapters, openPdf } = await importPdf('Quote.pdf');
  adapters.disk.isFull = true;
  await openPdf();
  expect(adapters.documentViewer.openedFiles).toEqual([createPdf()]);
});
