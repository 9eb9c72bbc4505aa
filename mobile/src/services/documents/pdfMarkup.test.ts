import { buildDocumentContent } from './documentContent';
import { createDocumentLocale } from './documentLocale';
import { buildPdfMarkup } from './pdfMarkup';
import { buildSnapshot, type SnapshotOverrides } from './testing/snapshotBuilders';

function buildMarkup(overrides: SnapshotOverrides): string {
  const content = buildDocumentContent(buildSnapshot(overrides));
  return buildPdfMarkup(content, createDocumentLocale('en', content.currency), {
    issueDate: '2027-01-08',
    printerStyles: '',
  });
}

describe('buildPdfMarkup', () => {
  it('inserts every text of the user as text, in the styles too', () => {
    const text = '"</style></title><marquee>';
    const details = { name: text, address: text, phone: text };

    const markup = buildMarkup({
      business: details,
      client: details,
      jobs: [{ title: text, description: text, materialLines: [{ name: text, unit: text }] }],
    });

    expect(markup).not.toContain('<marquee');
    expect(markup.match(/<\/(style|title)>/g)).toEqual(['</title>', '</style>']);
  });

  it('labels only the billing fields that are filled', () => {
    const markup = buildMarkup({ client: { name: 'Bar Centrale', vatNumber: '00743110157' } });

    expect(markup).toContain('VAT number');
    expect(markup).not.toMatch(/Tax code|Recipient code|Certified e-mail|Tel\.|undefined/);
  });

  it('mentions no discount when there is none', () => {
    expect(buildMarkup({ jobs: [{ labourEntries: [{}] }] })).not.toMatch(/Discount|Subtotal/);
  });

  it('names both ends of a period of several months', () => {
    const markup = buildMarkup({ period: { fromMonth: '2026-11', toMonth: '2027-01' } });

    expect(markup).toContain('November 2026 – January 2027');
  });

  it("uses the account's currency throughout", () => {
    const markup = buildMarkup({ currency: 'GBP' });

    expect(markup).toContain('£81.00');
    expect(markup).not.toContain('€');
  });
});
