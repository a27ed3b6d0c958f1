function normalizeTerm(text: string): string {
  return text.toLowerCase().replace(/[\s'’.,-]/g, '');
}

/** Builds the text that `createSearchMatcher` tests. Case, spaces and punctuation are ignored. */
export function buildSearchText(values: readonly (string | null | undefined)[]): string {
  return normalizeTerm(values.join('|'));
}

/** Returns a predicate that is true when every word of `query` occurs in the search text. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const terms = query.split(/\s+/).map(normalizeTerm).filter(Boolean);
  return (searchText) => terms.every((term) => searchText.includes(term));
}
