import { normalizeSearchText, sanitizeText } from './text';

it('sanitizeText removes NUL and half an emoji, and keeps a whole one', () => {
  expect(sanitizeText(' Ștefan\0 🔧\ud83d ')).toBe('Ștefan 🔧');
});

it('normalizeSearchText folds case, accents, apostrophes, decimal marks and spacing', () => {
  expect(normalizeSearchText(' CAFFÈ  dell’Università 3x2,5')).toBe("caffe dell'universita 3x2.5");
});
