import {
  normalizeSearchText,
  normalizeUnit,
  type PriceListItem,
  type VoiceMaterialLine,
} from '@mastrino/core';
import { memoizeByIdentity } from '../../utils/collections';

const PREPOSITIONS = ['di', 'da', 'of'];
/** Each singular ending with its plural endings, in Italian and English. */
const PLURAL_ENDINGS = Object.entries({
  a: ['e', 'he'],
  ia: ['e'],
  e: ['i'],
  o: ['i', 'hi'],
  io: ['i'],
  y: ['ies'],
  '': ['s', 'es'],
});
/** "3G2.5", "16", "A", "mm". */
const SIZE_WORD = /\d|^.{1,2}$/;

const getComparableParts = memoizeByIdentity((material: { name: string; unit: string }) => ({
  words: normalizeSearchText(material.name)
    .split(' ')
    .filter((word) => !PREPOSITIONS.includes(word)),
  unit: normalizeUnit(material.unit),
}));

function isPluralOf(plural: string, singular: string): boolean {
  return PLURAL_ENDINGS.some(([ending, pluralEndings]) => {
    const stem = singular.slice(0, singular.length - ending.length);
    return singular.endsWith(ending) && pluralEndings.some((suffix) => plural === stem + suffix);
  });
}

function isSameWord(left: string, right: string): boolean {
  if (left[0] !== right[0]) return false;
  return left === right || isPluralOf(left, right) || isPluralOf(right, left);
}

function listMissingWords(words: string[], availableWords: string[]): string[] {
  return words.filter((word) => !availableWords.some((other) => isSameWord(word, other)));
}

/** True for the bag of "Bag of cement", and false for a size: "Cable 100 m", "Paint 5 gal". */
function containsPackageWord(words: string[], unit: string): boolean {
  if (SIZE_WORD.test(unit)) return false;
  return words.some((word, index) => isSameWord(word, unit) && !/\d/.test(words[index - 1] ?? ''));
}

function getOnlyItem(items: PriceListItem[]): PriceListItem | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/**
 * `candidates` have every spoken word and the spoken unit. `item` is the one that was meant, if
 * there is no doubt: it has the same name or, when a price is needed, is alone and adds only a size.
 */
export function matchPriceList(
  priceList: readonly PriceListItem[],
  material: VoiceMaterialLine,
): { item?: PriceListItem; candidates: PriceListItem[] } {
  const spoken = getComparableParts(material);
  const candidates = priceList.filter((item) => {
    const { words, unit } = getComparableParts(item);
    const hasUnit =
      material.unit === '' ||
      isSameWord(spoken.unit, unit) ||
      (unit === '' && containsPackageWord(words, spoken.unit));
    return hasUnit && listMissingWords(spoken.words, words).length === 0;
  });
  const listExtraWords = (item: PriceListItem) =>
    listMissingWords(getComparableParts(item).words, [...spoken.words, spoken.unit]);

  const exactMatches = candidates.filter((item) => listExtraWords(item).length === 0);
  if (exactMatches.length > 0 || material.unitCostCents !== undefined)
    return { item: getOnlyItem(exactMatches), candidates };

  const item = getOnlyItem(candidates);
  const addsOnlySize = item && listExtraWords(item).every((word) => SIZE_WORD.test(word));
  return { item: addsOnlySize ? item : undefined, candidates };
}
