import { normalizeSearchText } from '@mastrino/core';
import { compareStrings, memoizeByIdentity } from './collections';

export const getSearchableName = memoizeByIdentity((record: { name: string }) =>
  normalizeSearchText(record.name),
);

export function compareByName(left: { name: string }, right: { name: string }): number {
  return compareStrings(getSearchableName(left), getSearchableName(right));
}

/** Keeps the items whose text, already normalized, contains every word of `query`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getSearchableText: (item: Item) => string,
): Item[] {
  const queryWords = normalizeSearchText(query).split(' ');
  return items.filter((item) => {
    const text = getSearchableText(item);
    return queryWords.every((word) => text.includes(word));
  });
}
