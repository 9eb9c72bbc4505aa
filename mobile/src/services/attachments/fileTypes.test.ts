import { createFileName, selectStoredFormat } from './fileTypes';

it.each([
  ['%PDF-1.7', 'pdf'],
  ['\r\n%PDF-1.4', 'pdf'],
  ['\x89PNG\r\n', 'png'],
  ['\xff\xd8\xff\xe1', 'jpeg'],
  ['\0\0\0\x18ftypheic', 'jpeg'],
])('stores a file that starts with %j as %s', (header, expectedFormat) => {
  expect(selectStoredFormat(Buffer.from(header, 'latin1'))).toBe(expectedFormat);
});

it.each([
  ['IMG_1.HEIC', 'IMG_1.jpg'],
  ['Photo 2027-01-08 09.30.15', 'Photo 2027-01-08 09.30.15.jpg'],
  ['Caffè\0.jpeg', 'Caffè.jpg'],
  [' .jpg', 'file.jpg'],
])('names a JPEG from %j %j', (sourceName, expectedName) => {
  expect(createFileName(sourceName, 'jpeg')).toBe(expectedName);
});

it('shortens a long name without splitting an emoji', () => {
  expect(createFileName('🔧'.repeat(150), 'pdf')).toBe(`${'🔧'.repeat(98)}.pdf`);
  expect(createFileName(`a${'🔧'.repeat(150)}`, 'pdf')).toBe(`a${'🔧'.repeat(97)}.pdf`);
});
