import { flattenObject, mapValues } from 'es-toolkit';
import { i18n } from '.';

function listPlaceholders(language: string) {
  const messages = flattenObject(i18n.getResourceBundle(language, 'translation'));
  return mapValues(messages, (message) => new Set(String(message).match(/(?<={{)(?!count)\w+/g)));
}

it('every Italian message has the placeholders of its English original', () => {
  expect(listPlaceholders('it')).toEqual(listPlaceholders('en'));
});
