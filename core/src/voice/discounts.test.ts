import { buildExpectedFields, parseFields, withDiscount } from './testing/sentenceCases';

it.each([
  ['sconto 10%', 'percent', 10],
  ['sconto del 10 per cento', 'percent', 10],
  ["sconto dell'otto percento", 'percent', 8],
  ['gli faccio uno sconto del 7,5 %', 'percent', 7.5],
  ['un 10% di sconto', 'percent', 10],
  ['sconto 10% sul totale', 'percent', 10],
  ['meno 5%', 'percent', 5],
  ['10% off', 'percent', 10],
  ['ten per cent discount', 'percent', 10],
  ['give them a discount of two and a half percent', 'percent', 2.5],
  ['sconto cliente 5%', 'percent', 5],
  ['a 10% pensioner discount', 'percent', 10],
  ['sconto 150%', 'percent', 150],
  ['sconto 15 euro', 'fixed', 1500],
  ['15 euro di sconto', 'fixed', 1500],
  ['Sconto di €12,50.', 'fixed', 1250],
  ['togli 20 euro', 'fixed', 2000],
  ['discount 5 euros', 'fixed', 500],
  ['£20 off the total', 'fixed', 2000],
  ['knock off 20 quid', 'fixed', 2000],
  ['sconto 10', 'unspecified', 10],
  ['discount 7.5', 'unspecified', 7.5],
  ['10 di sconto', 'unspecified', 10],
] as const)('"%s" is a discount of type %s and value %d', (text, type, value) => {
  expect(parseFields(text)).toEqual(buildExpectedFields([withDiscount(type, value)]));
});
