import { buildDocumentContent } from '@mastrino/mobile/src/services/documents/documentContent';
import { createDocumentLocale } from '@mastrino/mobile/src/services/documents/documentLocale';
import {
  buildSnapshot,
  DISCOUNTED_JOB,
  type JobOverrides,
} from '@mastrino/mobile/src/services/documents/testing/snapshotBuilders';
import { buildWorkbook } from '@mastrino/mobile/src/services/documents/workbook';
import { readWorkbook, readZip } from '../support/fileReaders';

const SHORT_JOB = { title: 'Bell', rateCents: 10000, labourEntries: [{ minutes: 50 }] };
const JOB_DATE = new Date('2027-01-08T00:00:00Z');

function buildFile(jobs: JobOverrides[]): Promise<Uint8Array> {
  return buildWorkbook(
    buildDocumentContent(buildSnapshot({ jobs })),
    createDocumentLocale('en', 'EUR'),
  );
}

async function readSheetsXml(jobs: JobOverrides[]): Promise<string[]> {
  const entries = await readZip(Buffer.from(await buildFile(jobs)));
  return [1, 2].map((number) => entries[`xl/worksheets/sheet${number}.xml`].toString());
}

function listFormulas(sheetXml: string): string[] {
  return Array.from(
    sheetXml.matchAll(/<f>([^<]*)<\/f><v>([^<]*)<\/v>/g),
    ([, formula, result]) => `${formula} = ${result}`,
  );
}

it('has a sheet of jobs and one of lines, with number and date cells', async () => {
  const { Jobs, Lines, ...otherSheets } = await readWorkbook(await buildFile([DISCOUNTED_JOB]));

  const jobCells = [1, JOB_DATE, 'Counter sockets'];
  expect(otherSheets).toEqual({});
  expect([...Jobs[1].slice(0, 3), ...Jobs[1].slice(5)]).toEqual([...jobCells, 60, 30, -9, 81]);
  expect(Lines.slice(1, -1)).toEqual([
    [...jobCells, 'Labour', 'Labour', 90, 'min', 40, 60],
    [...jobCells, 'Materials', 'Cable 3G2.5', 10, 'm', 3, 30],
    [...jobCells, 'Discount', 'Discount 10%', null, null, null, -9],
  ]);
});

it("sums with formulas whose cached results are the document's totals", async () => {
  const [jobsXml, linesXml] = await readSheetsXml([DISCOUNTED_JOB, SHORT_JOB]);

  expect(listFormulas(jobsXml)).toEqual([
    `SUM(E2:E3) = ${140 / 1440}`,
    'SUM(F2:F3) = 143.33',
    'SUM(G2:G3) = 30',
    'SUM(H2:H3) = -9',
    'SUM(I2:I3) = 164.33',
  ]);
  expect(listFormulas(linesXml)).toEqual(['SUM(I2:I5) = 164.33']);
});

it('caches a sum of zero too', async () => {
  const [jobsXml] = await readSheetsXml([SHORT_JOB]);

  expect(listFormulas(jobsXml)).toContain('SUM(H2:H2) = 0');
});

it('writes no circular sum when there are no lines', async () => {
  const [, linesXml] = await readSheetsXml([{}]);

  expect(linesXml).not.toContain('<f>');
});

it('freezes the header of both sheets', async () => {
  for (const sheetXml of await readSheetsXml([SHORT_JOB]))
    expect(sheetXml).toMatch(/<pane ySplit="1"[^>]* state="frozen"/);
});

it('makes a row tall enough for its wrapped text', async () => {
  const [jobsXml] = await readSheetsXml([{}, { description: `First\n${'word '.repeat(15)}` }]);

  const heights = Array.from(jobsXml.matchAll(/<row r="[23]" ht="(\d+)"/g), (match) => match[1]);
  expect(heights).toEqual(['20', '50']);
});

it('shows the beginning of a text that is taller than a row can be', async () => {
  const entries = await readZip(
    Buffer.from(await buildFile([{ description: 'word '.repeat(600) }])),
  );

  expect(entries['xl/styles.xml'].toString()).toContain('vertical="top"');
});

it('keeps text that looks like a number, a formula or markup unchanged', async () => {
  const names = ['00743110157', '=1+1', '==> rifare', '+39 333', '王伟', '<b>R&D</b>'];

  const { Lines } = await readWorkbook(
    await buildFile([{ materialLines: names.map((name) => ({ name })) }]),
  );

  expect(Lines.slice(1, -1).map((row) => row[4])).toEqual(names);
});

it("escapes text that looks like the file format's own escape", async () => {
  const entries = await readZip(Buffer.from(await buildFile([{ title: 'Tubo_x2000_' }])));

  expect(entries['xl/sharedStrings.xml'].toString()).toContain('Tubo_x005F_x2000_');
});
