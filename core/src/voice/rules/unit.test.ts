import { normalizeUnit } from './unit';

it.each([
  ['Metri', 'm'],
  ['mt.', 'm'],
  ['square metres', 'm²'],
  ['pz', ''],
  ['pcs', ''],
  ['', ''],
  ['Rotolo', 'rotolo'],
  ['kg bag', 'kg bag'],
])('normalizes the unit %j to %j', (unit, expectedUnit) => {
  expect(normalizeUnit(unit)).toBe(expectedUnit);
});
