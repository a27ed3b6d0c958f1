import { useState } from 'react';

const PAGE_SIZE = 24;

/** Limits a list inside a scroll view, which cannot be virtualised. `showMore` is null once every item shows. */
export function usePagedItems<Item>(items: readonly Item[]): { visibleItems: Item[]; showMore: (() => void) | null } {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return {
    visibleItems: items.slice(0, visibleCount),
    showMore: items.length > visibleCount ? () => setVisibleCount(visibleCount + PAGE_SIZE) : null,
  };
}
