import fc from 'fast-check';
import { recordSchemas } from '../records/schemas';
import { parseDuration } from './duration';
import { parseEmail, parseRecipientCode, parseTaxCode, parseVatNumber } from './identifiers';
import { parseMarkupPct, parseMoney, parseQuantity, parseRate } from './numbers';
import { acceptValue } from './parseResult';
import { sanitizeText } from './text';

const FRAGMENTS = [
  ...'0123456789015.,:- €%',
  'h',
  'min',
  'IT',
  '000',
  '12345',
  '\ud83d',
  '\0',
  'a@b.it',
];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
);
const { client, labourEntry, materialLine } = recordSchemas;

it.each([
  ['parseMoney', parseMoney, materialLine.shape.unitCostCents],
  ['parseRate', parseRate, labourEntry.shape.rateCents],
  ['parseMarkupPct', parseMarkupPct, materialLine.shape.markupPct],
  ['parseQuantity', (text: string) => parseQuantity(text, ','), materialLine.shape.qty],
  ['parseDuration', parseDuration, labourEntry.shape.minutes],
  ['parseVatNumber', parseVatNumber, client.shape.vatNumber],
  ['parseTaxCode', parseTaxCode, client.shape.taxCode],
  ['parseRecipientCode', parseRecipientCode, client.shape.recipientCode],
  ['parseEmail', parseEmail, client.shape.certifiedEmail],
  ['sanitizeText', (text: string) => acceptValue(sanitizeText(text)), client.shape.notes],
])(
  '%s refuses any text or returns a value that the record schema accepts',
  (_name, parse, fieldSchema) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parse(text);
        return !result.ok || fieldSchema.safeParse(result.value).success;
      }),
      { seed: 1, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 3000) },
    );
  },
);
