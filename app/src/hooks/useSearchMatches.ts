import { findMatches, type Searchable } from '@soleboard/core/rules/search';
import { useDeferredValue, useMemo } from 'react';

/** More rows than any screen shows at once. */
const FIRST_MATCH_COUNT = 60;

/** Returns the `rows` that match `query`. A keystroke finds only the first few, and a background render the rest. */
export function useSearchMatches<Row extends Searchable>(rows: readonly Row[], query: string): Row[] {
  const maxCount = useDeferredValue(query) === query ? Infinity : FIRST_MATCH_COUNT;
  return useMemo(() => findMatches(rows, query, maxCount), [rows, query, maxCount]);
}
