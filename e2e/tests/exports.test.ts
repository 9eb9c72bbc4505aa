import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  buildAttachment,
  buildClient,
  buildJob,
  buildLabourEntry,
  buildMaterialLine,
  buildSettings,
} from '@mastrino/core/testing';
import {
  DRAWING_SIZE,
  drawSockets,
  drawSwitchboard,
} from '@mastrino/dev/adapters/attachments/drawings';
import { uploadAttachment } from '@mastrino/dev/demo/seedAccounts';
import { listChanges, type RecordsByEntity } from '@mastrino/mobile/src/testing/testDatabase';
import { OUTPUT_DIRECTORY } from '../support/environment';
import { readPdf, readPdfPages, readWorkbook, readZip } from '../support/fileReaders';
import type { PhoneOptions } from '../support/Phone';
import { setUpEnvironment } from '../support/setUpEnvironment';
import { completeShare } from '../support/shareSteps';

const environment = setUpEnvironment();
afterEach(() => void (environment.server.switches.isOffline = false));

const DATE = '2026-10-01';

/** Bar Centrale has one job of 81.00. */
const RECORDS = {
  settings: [buildSettings({ name: 'Impianti Esempio', vatNumber: '00743110157' })],
  client: [buildClient({ address: 'Piazza Esempio 3, 40100 Bologna' })],
  job: [buildJob({ date: DATE, discountType: 'percent', discountValue: 10 })],
  labourEntry: [buildLabourEntry()],
  materialLine: [buildMaterialLine()],
};

async function renderPhoto(svg: string): Promise<Buffer> {
  const page = await environment.browser.newPage({ viewport: DRAWING_SIZE });
  await page.setContent(svg);
  return page.screenshot({ type: 'jpeg' });
}

/** The photos, each named image.jpg, belong to the first job and are only in the cloud. */
async function openPhoneWithRecords(
  records: RecordsByEntity,
  photos: Buffer[] = [],
  options?: PhoneOptions,
) {
  const account = await environment.createAccount(listChanges(records));
  for (const [index, content] of photos.entries()) {
    const record = buildAttachment({
      id: `photo-${index}`,
      fileName: 'image.jpg',
      sizeBytes: content.length,
    });
    await uploadAttachment(environment.server.url, account.token, { record, content });
  }
  return environment.openPhone(account, options);
}

async function exportOctober(records: RecordsByEntity, photos?: Buffer[]) {
  const phone = await openPhoneWithRecords(records, photos);
  await phone.page.goto(`${environment.server.url}/monthly-export?month=2026-10`);
  await phone.tapElements('Export ZIP');
  const file = await completeShare(phone);
  expect(phone.consoleProblems).toEqual([]);
  return file;
}

function listClientEntries(directoryName: string): string[] {
  const stem = `Work summary - ${directoryName} - 2026-10`;
  return ['', `${stem}.pdf`, `${stem}.xlsx`, 'attachments/'].map(
    (name) => `${directoryName}/${name}`,
  );
}

it('acceptance check 10: the monthly ZIP has a PDF, a workbook and attachments for each client', async () => {
  const photos = [await renderPhoto(drawSockets()), await renderPhoto(drawSwitchboard())];
  const records = {
    ...RECORDS,
    client: [...RECORDS.client, buildClient({ id: 'client-2', name: 'Studio Verdi' })],
    job: [
      ...RECORDS.job,
      buildJob({ id: 'job-2', clientId: 'client-2', date: DATE, title: 'Bell' }),
    ],
    labourEntry: [...RECORDS.labourEntry, buildLabourEntry({ id: 'labour-2', jobId: 'job-2' })],
  };

  const { fileName, bytes } = await exportOctober(records, photos);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(join(OUTPUT_DIRECTORY, 'monthly-export.zip'), bytes);

  const entries = await readZip(bytes);
  const photoPaths = ['image.jpg', 'image (2).jpg'].map(
    (name) => `Bar Centrale/attachments/${DATE} Counter sockets - ${name}`,
  );
  expect(fileName).toBe('Work summaries - 2026-10.zip');
  expect(Object.keys(entries).sort()).toEqual(
    [...['Bar Centrale', 'Studio Verdi'].flatMap(listClientEntries), ...photoPaths].sort(),
  );
  expect(photoPaths.map((path, index) => entries[path].equals(photos[index]))).toEqual([
    true,
    true,
  ]);
  for (const [clientName, total] of Object.entries({ 'Bar Centrale': 81, 'Studio Verdi': 60 })) {
    const [, pdfPath, workbookPath] = listClientEntries(clientName);
    expect(readPdfPages(entries[pdfPath])[0]).toContain(`Grand total €${total}.00`);
    expect((await readWorkbook(entries[workbookPath])).Lines.at(-1)?.at(-1)).toBe(total);
  }
});

it('gives clients with unsafe or duplicate names a directory each', async () => {
  const names = ['Rossi c/o Bianchi', "Bar Liberta'", '..', 'Mario Rossi', 'Mario Rossi'];
  const clients = names.map((name, index) => buildClient({ id: `client-${index}`, name }));
  const jobs = clients.map(({ id }) => buildJob({ id: `job-${id}`, clientId: id, date: DATE }));

  const { bytes } = await exportOctober({ client: clients, job: jobs });

  const directoryNames = [
    'Rossi c-o Bianchi',
    "Bar Liberta'",
    'Client',
    'Mario Rossi',
    'Mario Rossi (2)',
  ];
  expect(Object.keys(await readZip(bytes)).sort()).toEqual(
    directoryNames.flatMap(listClientEntries).sort(),
  );
});

it('with no network, names the attachment it cannot download and marks the package', async () => {
  const phone = await openPhoneWithRecords(RECORDS, [await renderPhoto(drawSockets())]);
  await phone.tapPanelControls('No network');

  await phone.tapElements('Clients', 'Bar Centrale', 'Export client');
  await phone.expectVisible(/^Connect to the internet to download:\s+• image\.jpg/);
  await phone.tapElements('Export anyway');

  const entries = await readZip((await completeShare(phone)).bytes);
  expect(entries['Missing attachments.txt'].toString()).toContain('Counter sockets - image.jpg');
});

it("shares a client's PDF alone, on A4", async () => {
  const phone = await openPhoneWithRecords(RECORDS);

  await phone.tapElements('Clients', 'Bar Centrale', 'Choose months', 'PDF only');

  const { fileName, bytes } = await completeShare(phone);
  const sizesInMillimetres = readPdf(bytes).map(({ width, height }) =>
    [width, height].map((points) => Math.round((points / 72) * 25.4)),
  );
  expect(fileName).toBe('Work summary - Bar Centrale - 2026-10.pdf');
  expect(sizesInMillimetres).toEqual([[210, 297]]);
});

it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'keeps a job on 1 October in a workbook made in %s',
  async (timezoneId) => {
    const phone = await openPhoneWithRecords(RECORDS, [], { timezoneId });

    await phone.tapElements('Clients', 'Bar Centrale', 'Choose months', 'Excel only');

    const { Jobs } = await readWorkbook((await completeShare(phone)).bytes);
    expect(Jobs[1][1]).toEqual(new Date(`${DATE}T00:00:00Z`));
  },
);
