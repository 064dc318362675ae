import { useDeferredValue, useMemo } from 'react';

import { createSearchMatcher, normalizeSearchText } from '@lib/text/search';

/** Filled by the first search of a list, so that a list that is only scrolled costs nothing. */
const searchTextCache = new WeakMap<object, string[]>();

/**
 * Returns the `items` whose text matches `query`. The result follows `query` at low priority, so typing stays
 * immediate. `getText` must have a constant identity.
 */
export function useSearchResults<Item>(items: Item[], getText: (item: Item) => string, query: string): Item[] {
  const deferredQuery = useDeferredValue(query.trim());
  return useMemo(() => {
    if (deferredQuery === '') {
      return items;
    }
    const searchTexts = searchTextCache.get(items) ?? items.map((item) => normalizeSearchText(getText(item)));
    searchTextCache.set(items, searchTexts);
    const matchesQuery = createSearchMatcher(deferredQuery);
    return items.filter((_, index) => matchesQuery(searchTexts[index]));
  }, [items, getText, deferredQuery]);
}
