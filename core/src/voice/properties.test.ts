import fc from 'fast-check';
import { parseVoiceEntry } from './parseVoiceEntry';
import { buildExpectedFields, parseFields } from './testing/sentenceCases';
import { ENGLISH } from './vocabulary/english';
import { ITALIAN } from './vocabulary/italian';
import { SYMBOLS } from './vocabulary/symbols';

const RUN_OPTIONS = { seed: 20270108, numRuns: 2000 };

const PHRASES_BY_KIND = [
  [
    '2 ore',
    "un'ora e mezza",
    '2 ore e 15',
    '1h30',
    '90 minuti',
    'two and a half hours',
    'an hour and a half',
    "mezz'ora",
    "tre quarti d'ora",
    'two point five hours',
    "3 ore a 35 euro l'ora",
  ],
  [
    'tariffa 35',
    "40 euro l'ora",
    'rate 40',
    '45 an hour',
    'tariffa oraria trentacinque',
    'tariffa quaranta',
  ],
  ['sconto 10%', 'sconto 15 euro', '15 euro di sconto', '10% off', 'discount 5 euros', 'sconto 10'],
  [
    '10 metri cavo a 2,50 ricarico 20',
    "3 prese a 4,50 l'una",
    '5 kg di colla a 2 euro',
    'un sifone a 12 euro',
  ],
  [
    '10 metres of cable at €2.50',
    '10 m cavo 3x2,5 a 1,80 €',
    '2 valves',
    '1 tap at twelve euros fifty',
    '12 tasselli a 10 centesimi',
  ],
  ['richiamare alle ore 15', 'call back in 2 hours', 'richiamare lunedì', 'cliente soddisfatto'],
];

const vocabularyExpression = fc.constantFrom(
  ...[SYMBOLS, ITALIAN, ENGLISH]
    .flatMap(({ terms, units }) => [...Object.values(terms), ...Object.values(units)])
    .flatMap((list) => list.split(/,\s*/)),
);
const phraseWord = fc.constantFrom(
  ...PHRASES_BY_KIND.flat().flatMap((phrase) => phrase.split(' ')),
);
const digits = fc.stringMatching(/^\d{1,20}([.,]\d{1,4})?$/);
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ maxLength: 200 }),
  fc
    .array(
      fc.oneof(
        vocabularyExpression,
        phraseWord,
        digits,
        fc.constantFrom(...PHRASES_BY_KIND.flat()),
      ),
      { maxLength: 30, size: 'max' },
    )
    .map((parts) => parts.join(' ')),
);

function removeSeparators(text: string): string {
  return text.replace(/[\s,.;!?…-]/g, '');
}

it('any text parses without throwing', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(() => parseVoiceEntry(text)).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

it('the segments hold every word once, in order', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const segmentTexts = parseVoiceEntry(text).segments.map((segment) => segment.text);
      expect(removeSeparators(segmentTexts.join(''))).toBe(removeSeparators(text));
    }),
    RUN_OPTIONS,
  );
});

it('an unknown word at any position ends up in the notes or in a name', () => {
  fc.assert(
    fc.property(anyText, fc.nat(), (text, position) => {
      const words = text.split(' ');
      words.splice(position % (words.length + 1), 0, 'Zanzibar');
      const { unrecognizedText, materialLines } = parseVoiceEntry(words.join(' '));
      expect([unrecognizedText, ...materialLines.map((line) => line.name)].join()).toContain(
        'Zanzibar',
      );
    }),
    RUN_OPTIONS,
  );
});

it('cents and minutes are safe integers, however long the spoken numbers', () => {
  fc.assert(
    fc.property(digits, digits, (first, second) => {
      const entry = parseVoiceEntry(
        `${first} ore a ${second}; rate ${first}; sconto ${second} euro; ${first} kg di colla totale ${second} euro`,
      );
      const integers = [
        entry.rateCents,
        entry.discount?.value,
        ...entry.labourEntries.flatMap(({ minutes, rateCents }) => [minutes, rateCents]),
        ...entry.materialLines.map((line) => line.unitCostCents),
      ];
      expect(integers.filter((value) => !Number.isSafeInteger(value ?? 0))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('quantities are decimal strings with at most three decimals', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const quantities = parseVoiceEntry(text).materialLines.map((line) => line.qty);
      expect(quantities.filter((qty) => !/^\d+(\.\d{1,3})?$/.test(qty))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it.each([' ', ', ', '. ', '\n'])('phrases joined by %j mean the same in any order', (separator) => {
  const shuffledPhrases = fc
    .tuple(...PHRASES_BY_KIND.map((phrases) => fc.constantFrom(...phrases)))
    .chain((phrases) => fc.shuffledSubarray(phrases, { minLength: 2 }));
  fc.assert(
    fc.property(shuffledPhrases, (phrases) => {
      const parts = phrases.map(parseFields);
      const unrecognizedText = parts.map((part) => part.unrecognizedText).join('');
      expect(parseFields(phrases.join(separator))).toEqual({
        ...buildExpectedFields(parts),
        unrecognizedText,
      });
    }),
    RUN_OPTIONS,
  );
});
