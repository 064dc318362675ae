/** Removes the differences that a search ignores: letter case, accents and character width. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a test for normalized text that holds every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
