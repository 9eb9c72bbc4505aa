import { readFileSync } from 'node:fs';
import { launchChromium } from '@mastrino/dev/launcher/launchChromium';
import { renderPdf } from '@mastrino/dev/launcher/renderPdf';
import type { SupportedLanguage } from '@mastrino/mobile/src/i18n/languages';
import { buildDocumentContent } from '@mastrino/mobile/src/services/documents/documentContent';
import { createDocumentLocale } from '@mastrino/mobile/src/services/documents/documentLocale';
import { buildPdfMarkup } from '@mastrino/mobile/src/services/documents/pdfMarkup';
import {
  PAGE_MARGIN_RULE,
  PDF_FONT_FAMILIES,
} from '@mastrino/mobile/src/services/documents/pdfStyles';
import {
  buildSnapshot,
  type SnapshotOverrides,
} from '@mastrino/mobile/src/services/documents/testing/snapshotBuilders';
import { startHttpServer } from '@mastrino/server';
import express from 'express';
import type { Browser } from 'playwright-core';
import { readPdfPages } from '../support/fileReaders';

const FONT_PATH = require.resolve('@mastrino/mobile/assets/fonts/Roboto-Regular.ttf');
const PRINTER_STYLES = `${PAGE_MARGIN_RULE} @font-face {
  font-family: ${PDF_FONT_FAMILIES.body};
  src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
}`;

let browser: Browser;
beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser?.close());

function buildMarkup(overrides: SnapshotOverrides, language: SupportedLanguage = 'en'): string {
  const content = buildDocumentContent(buildSnapshot(overrides));
  return buildPdfMarkup(content, createDocumentLocale(language, 'EUR'), {
    issueDate: '2027-02-01',
    printerStyles: PRINTER_STYLES,
  });
}

async function printPages(
  overrides: SnapshotOverrides,
  language?: SupportedLanguage,
): Promise<string[]> {
  return readPdfPages(await renderPdf(browser, buildMarkup(overrides, language)));
}

it('prints a job with its lines at selling prices, its discount and the disclaimer', async () => {
  const [text] = await printPages({});

  expect(text).toContain('Labour 1 h 30 min €40.00/h €60.00 Cable 3G2.5 10 m €3.00 €30.00');
  expect(text).toContain('Subtotal €90.00 Discount 10% −€9.00 Job total €81.00');
  expect(text).toContain('with no VAT added. It is not an invoice.');
});

it('prints 50 min at 100.00 as minutes and 83.33', async () => {
  const [text] = await printPages({
    jobs: [{ rateCents: 10000, labourEntries: [{ minutes: 50 }] }],
  });

  expect(text).toContain('Labour 50 min €100.00/h €83.33');
});

it('prints every billing field, in Italian', async () => {
  const client = {
    name: 'Bar Centrale',
    address: 'Piazza Esempio 3\nBologna',
    vatNumber: '00743110157',
    taxCode: 'RSSMRA80A01H501U',
    recipientCode: 'ABC1234',
    certifiedEmail: 'bar@pec.example',
    phone: '+39 333',
  };

  const [text] = await printPages({ business: { name: 'Impianti Esempio' }, client }, 'it');

  expect(text).toContain('Impianti Esempio Riepilogo lavori Gennaio 2027 Data: 1 febbraio 2027');
  expect(text).toContain(
    'Piazza Esempio 3 Bologna P. IVA 00743110157 Cod. fiscale RSSMRA80A01H501U',
  );
  expect(text).toContain('Cod. destinatario ABC1234 PEC bar@pec.example Tel. +39 333');
  expect(text).toContain('Totale complessivo 81,00 €');
});

it('prints accents, symbols and markup as typed', async () => {
  const name = 'Ștefan Ø20 ½″ mm² <b>R&D</b>';

  const [text] = await printPages({ jobs: [{ materialLines: [{ name }] }] });

  expect(text).toContain(name);
});

// The glyphs come from a system font, which phones have and a test machine may not.
it('hands Chinese text to the printer as typed', async () => {
  const page = await browser.newPage();

  await page.setContent(buildMarkup({ client: { name: '王伟' } }));

  expect(await page.locator('body').innerText()).toContain('王伟');
});

describe('a job of 80 lines with a description of 3,000 characters', () => {
  const names = Array.from({ length: 80 }, (_, index) => `Part ${index + 1}`);
  const words = Array.from({ length: 300 }, (_, index) => `word${10000 + index}`);
  let pages: string[];

  beforeAll(async () => {
    const materialLines = names.map((name) => ({ name }));
    pages = await printPages({ jobs: [{ description: `${words.join(' ')}.`, materialLines }] });
  });

  it('has each row once, whole on one page', () => {
    const rows = pages.flatMap((text) => text.match(/Part \d+(?= 10 m €3\.00 €30\.00)/g) ?? []);

    expect(rows).toEqual(names);
  });

  it('has the whole description, starting on the first page', () => {
    expect(pages[0]).toContain(words[0]);
    expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
  });

  it('has the grand total on the last page only', () => {
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.filter((text) => text.includes('Grand total €2,400.00'))).toEqual([pages.at(-1)]);
  });

  it('numbers the pages', () => {
    pages.forEach((text, index) => expect(text).toContain(`${index + 1} / ${pages.length}`));
  });
});

describe("the preview's printer", () => {
  it('runs no script', async () => {
    const pdf = await renderPdf(browser, 'Static<script>document.write(" scripted")</script>');

    expect(readPdfPages(pdf)).toEqual(['Static']);
  });

  it('makes no request', async () => {
    const handleRequest = jest.fn((_request, response) => response.end());
    const server = await startHttpServer(express().use(handleRequest), 0, '127.0.0.1');

    await renderPdf(browser, `<img src="http://127.0.0.1:${server.port}/">`).finally(() =>
      server.close(0),
    );

    expect(handleRequest).not.toHaveBeenCalled();
  });
});
