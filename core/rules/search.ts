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

export interface Searchable {
  /** From `buildSearchText`. */
  searchText: string;
}

/** Returns the first `maxCount` of `entries` that match `query`. */
export function findMatches<Entry extends Searchable>(
  entries: readonly Entry[],
  query: string,
  maxCount: number,
): Entry[] {
  const matchesQuery = createSearchMatcher(query);
  const matches: Entry[] = [];
  for (let index = 0; index < entries.length && matches.length < maxCount; index += 1) {
    if (matchesQuery(entries[index].searchText)) matches.push(entries[index]);
  }
  return matches;
}
