import { buildPriceListItem } from '@mastrino/core/testing';
import { matchPriceList } from './priceListMatch';

const PRICE_LIST = [
  ['Cavo 3x2.5', 'metri'],
  ['Cavo 3x1.5', 'm'],
  ['Presa', 'pz'],
  ['Presa TV', 'pz'],
  ['Placca', 'pz'],
  ['Scatola di derivazione', 'pz'],
  ['Socket 16 A', 'pcs'],
  ['Battery', ''],
  ['Tape', 'roll'],
  ['Copper pipe', 'm'],
  ['Colla', 'kg'],
  ['Colla', 'sacco'],
  ['Lastra di cartongesso', 'pz'],
  ['Silicone tube', 'pcs'],
  ['Rope 100 m', 'pcs'],
  ['Paint 5 gal', 'pcs'],
].map(([name, unit]) => buildPriceListItem({ id: `${name}/${unit}`, name, unit }));

it.each([
  ['cavo 3x2,5', 'm', 'Cavo 3x2.5/metri'],
  ['PRESE', '', 'Presa/pz'],
  ['placche', 'pcs', 'Placca/pz'],
  ['scatole derivazione', '', 'Scatola di derivazione/pz'],
  ['batteries', 'pcs', 'Battery/'],
  ['tape', 'rolls', 'Tape/roll'],
  ['colla', 'sacchi', 'Colla/sacco'],
  ['cartongesso', 'lastre', 'Lastra di cartongesso/pz'],
  ['silicone', 'tubes', 'Silicone tube/pcs'],
  ['sockets', '', 'Socket 16 A/pcs'],
])('matches %j in the unit %j', (name, unit, expectedId) => {
  expect(matchPriceList(PRICE_LIST, { name, unit, qty: '2' }).item?.id).toBe(expectedId);
});

it.each([
  ['a similar word', 'tap', '', []],
  ['another unit', 'tape', 'm', []],
  ['a length in the name', 'rope', 'm', []],
  ['a capacity in the name', 'paint', 'gal', []],
  ['another size', 'cavo 3x4', 'm', []],
  ['several sizes', 'cavo', 'm', ['Cavo 3x2.5/metri', 'Cavo 3x1.5/m']],
  ['several units', 'colla', '', ['Colla/kg', 'Colla/sacco']],
  ['a more specific name', 'pipe', 'm', ['Copper pipe/m']],
])('chooses no item for %s', (_title, name, unit, expectedIds) => {
  expect(matchPriceList(PRICE_LIST, { name, unit, qty: '2' })).toMatchObject({
    item: undefined,
    candidates: expectedIds.map((id) => ({ id })),
  });
});

it('adds no size to a material that was spoken with its price', () => {
  const material = { name: 'sockets', unit: '', qty: '2', unitCostCents: 900 };
  expect(matchPriceList(PRICE_LIST, material).item).toBeUndefined();
});
