import { ToWords } from 'to-words';
import { tokenizeText } from '../tokenizer';
import { parseIntegerWords } from './integerWords';

function parseWholeText(text: string): number | undefined {
  const tokens = tokenizeText(text);
  const integer = parseIntegerWords(tokens, 0);
  return integer?.end === tokens.length ? integer.value : undefined;
}

const italianSpeller = new ToWords({ localeCode: 'it-IT' });
const englishSpeller = new ToWords({ localeCode: 'en-GB' });

it.each<[string, (value: number) => string]>([
  ['Italian', (value) => italianSpeller.convert(value)],
  ['Italian as one word', (value) => italianSpeller.convert(value).replaceAll(' ', '')],
  ['English', (value) => englishSpeller.convert(value)],
  [
    'English with "and" and hyphens',
    (value) =>
      englishSpeller
        .convert(value)
        .replace(/Hundred (?!And)/, 'Hundred and ')
        .replace(/ty (?!Thousand)/g, 'ty-'),
  ],
])('reads 0 to 99,999 spelled in %s', (_style, spellNumber) => {
  const spellings = Array.from({ length: 100_000 }, (_, value) => spellNumber(value));
  expect(spellings.find((text, value) => parseWholeText(text) !== value)).toBeUndefined();
});

it.each([
  ['centottanta', 180],
  ['centotto', 108],
  ['centootto', 108],
  ['ventitré', 23],
  ['ventunmila', 21_000],
  ['twelve hundred', 1200],
])('reads the variant "%s" as %i', (text, value) => {
  expect(parseWholeText(text)).toBe(value);
});

it.each(['ventola', 'centralina', 'ottone', 'Milano', 'Trento', 'cent', 'two fifty', 'due tre'])(
  'does not read "%s" as one number',
  (text) => {
    expect(parseWholeText(text)).toBeUndefined();
  },
);
