import { LIMITS } from '@mastrino/core';
import { buildLabourEntry, buildMaterialLine, buildPriceListItem } from '@mastrino/core/testing';
import { createFormatters } from '../../i18n/formatters';
import type { VoiceContext, VoiceFieldValues } from './voiceChange';
import { createVoiceDraft, updateDraftText, type VoiceDraft } from './voiceDraft';
import { buildVoicePreview } from './voicePreview';

const EMPTY_JOB: VoiceFieldValues = {
  labourEntries: [],
  rate: '40.00',
  materialLines: [],
  discount: { type: 'none', percent: '', fixed: '' },
  notes: '',
};

interface PreviewOptions extends Partial<Omit<VoiceContext, 'values'>> {
  job?: Partial<VoiceFieldValues>;
  /** Lines have the ids line-1, line-2 and so on. */
  choices?: VoiceDraft['choices'];
}

function previewText(text: string, { job, choices = {}, ...context }: PreviewOptions = {}) {
  let idCount = 0;
  const draft = updateDraftText(createVoiceDraft(), text, () => `line-${++idCount}`);
  return buildVoicePreview(
    { ...draft, choices },
    {
      values: { ...EMPTY_JOB, ...job },
      priceList: [],
      defaultMarkupPct: 10,
      formatters: createFormatters('en', 'EUR'),
      ...context,
    },
  );
}

describe('labour and rate', () => {
  it('adds hours after those of the job', () => {
    const { values } = previewText('2 ore', { job: { labourEntries: [buildLabourEntry()] } });
    expect(values.labourEntries.map((entry) => entry.minutes)).toEqual([90, 120]);
  });

  it('reprices existing hours, except those with their own rate', () => {
    const labourEntries = [
      buildLabourEntry({ minutes: 60 }),
      buildLabourEntry({ minutes: 60, rateCents: 2000 }),
    ];
    expect(previewText('rate 50', { job: { labourEntries } }).totals.total).toBe(7000);
  });

  it('keeps the job rate when a rate is tied to its hours', () => {
    const { totals } = previewText('3 ore a 35 euro', {
      job: { labourEntries: [buildLabourEntry()] },
    });
    expect(totals.total).toBe(6000 + 10500);
  });

  it('writes field texts with the decimal mark of the language', () => {
    const { values } = previewText('rate 42.50 discount 7.5%', {
      formatters: createFormatters('it', 'EUR'),
    });
    expect(values).toMatchObject({ rate: '42,50', discount: { percent: '7,5' } });
  });
});

describe('materials', () => {
  const priceList = [
    buildPriceListItem(),
    buildPriceListItem({ id: 'item-2', name: 'Copper pipe', unitCostCents: 800 }),
  ];

  it.each([
    ['5 m cable', { name: 'Cable', unitCostCents: 120, markupPct: 30, priceListItemId: 'item-1' }],
    ['5 m cable at 2', { unitCostCents: 200, markupPct: 30 }],
    ['5 m cable no markup', { unitCostCents: 120, markupPct: 0 }],
    ['5 m hose at 2', { name: 'hose', unitCostCents: 200, markupPct: 10 }],
  ])('completes %j from the price list and the settings', (text, expectedLine) => {
    expect(previewText(text, { priceList }).values.materialLines).toMatchObject([expectedLine]);
  });

  it('applies no line that has no price', () => {
    expect(previewText('3 prese').values).toEqual({ ...EMPTY_JOB, notes: '3 prese' });
  });

  it('uses a typed price', () => {
    const choices = { 'line-1': { unitCostText: '4,50' } };
    expect(previewText('3 prese', { choices }).totals.total).toBe(1485);
  });

  it('stays unanswered while the typed price is invalid', () => {
    const choices = { 'line-1': { unitCostText: '1.250' } };
    expect(previewText('3 prese', { choices }).changes[0]).toMatchObject({
      isUnanswered: true,
      priceQuestion: { errorCode: 'ambiguousSeparator' },
    });
  });

  it('prefers a price that was spoken after one was typed', () => {
    const choices = { 'line-1': { unitCostText: '9' } };
    expect(previewText('3 prese a 4', { choices }).values.materialLines[0]?.unitCostCents).toBe(
      400,
    );
  });

  it('uses a suggested price list item once it is chosen', () => {
    const choices = { 'line-1': { priceListItemId: 'item-2' } };
    expect(previewText('2 m pipe', { priceList, choices }).values.materialLines).toMatchObject([
      { name: 'Copper pipe', unitCostCents: 800 },
    ]);
  });
});

describe('discount', () => {
  it.each(['sconto 80 euro', 'sconto 150%'])('caps %j at the subtotal', (text) => {
    expect(previewText(`1 ora ${text}`).totals).toMatchObject({ total: 0, isDiscountCapped: true });
  });

  it('replaces the discount of the job', () => {
    const discount = { type: 'percent', percent: '50', fixed: '' } as const;
    expect(previewText('1 ora sconto 5 euro', { job: { discount } }).totals.total).toBe(3500);
  });

  it.each([
    [undefined, 0],
    ['percent', 400],
    ['fixed', 1000],
  ] as const)('reads a bare value as %s', (type, expectedCents) => {
    const choices = { discount: { discountAnswer: type && { type, value: 10 } } };
    expect(previewText('1 ora sconto 10', { choices }).totals.discount).toBe(expectedCents);
  });

  it('asks again when the bare value changes', () => {
    const choices = { discount: { discountAnswer: { type: 'percent', value: 10 } } } as const;
    expect(previewText('sconto 50', { choices }).changes[0]?.isUnanswered).toBe(true);
  });
});

describe('limits', () => {
  it.each([
    ['0 ore', 'durationZero'],
    ['25 ore', 'durationTooLong'],
    ['2 ore a 20000 euro', 'rateTooLarge'],
    ['tariffa 20000', 'rateTooLarge'],
    ['0 prese a 4 euro', 'quantityZero'],
    ['200000 viti a 1 centesimo', 'quantityTooLarge'],
    ['1 gru a 2000000 euro', 'amountTooLarge'],
    ['2000 caldaie a 900 euro', 'lineAmountTooLarge'],
    ['3 prese a 4 euro ricarico 501', 'markupTooLarge'],
    [`3 ${'z'.repeat(201)} a 4 euro`, 'nameTooLong'],
    ['sconto 2000%', 'discountPctTooLarge'],
    ['sconto 2000000 euro', 'amountTooLarge'],
  ])('flags %j and moves it to the notes', (text, errorCode) => {
    const { changes, values } = previewText(text);
    expect(changes[0]).toMatchObject({ errorCode });
    expect(values).toEqual({ ...EMPTY_JOB, notes: text });
  });

  it('flags only the labour entries past the limit', () => {
    const labourEntries = Array.from({ length: LIMITS.labourEntriesPerJob - 1 }, () =>
      buildLabourEntry(),
    );
    expect(previewText('1 ora, 2 ore', { job: { labourEntries } }).values.notes).toBe('2 ore');
  });

  it('counts no unchecked material towards the limit', () => {
    const materialLines = Array.from({ length: LIMITS.materialLinesPerJob - 1 }, () =>
      buildMaterialLine(),
    );
    const { changes } = previewText('1 presa a 4, 2 placche a 3, 3 tappi a 1', {
      job: { materialLines },
      choices: { 'line-1': { isUnchecked: true } },
    });
    expect(changes.filter((change) => change.errorCode)).toMatchObject([
      { id: 'line-3', errorCode: 'tooManyMaterialLines' },
    ]);
  });

  it('flags words that do not fit in the notes', () => {
    const notes = 'x'.repeat(LIMITS.longTextLength - 5);
    expect(previewText('richiamare', { job: { notes } })).toMatchObject({
      changes: [{ errorCode: 'notesTooLong' }],
      values: { notes },
    });
  });
});

describe('notes', () => {
  it('appends unrecognized words to the existing notes', () => {
    const { values } = previewText('2 ore, richiamare lunedì', {
      job: { notes: 'Citofono Rossi' },
    });
    expect(values.notes).toBe('Citofono Rossi\nrichiamare lunedì');
  });

  it('keeps the words of an unchecked change', () => {
    const { values } = previewText('tariffa 35', { choices: { rate: { isUnchecked: true } } });
    expect(values).toEqual({ ...EMPTY_JOB, notes: 'tariffa 35' });
  });

  it('drops those words when their row is unchecked too', () => {
    const choices = { rate: { isUnchecked: true }, skipped: { isUnchecked: true } };
    expect(previewText('tariffa 35', { choices }).values).toEqual(EMPTY_JOB);
  });
});
