import { normalizeSearchText, sanitizeText } from './text';

it('sanitizeText removes NUL and half an emoji, and keeps a whole one', () => {
  expect(sanitizeText(' Ștefan\0 🔧\ud83d ')).toBe('Ștefan 🔧');
});

it.each([
  [' CAFFÈ  Roma', 'caffe roma'],
  ["Niccolo'", 'niccolo'],
  ['D’Angelo', 'dangelo'],
  ['3×2,5', '3x2.5'],
])('normalizeSearchText turns %j into %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
