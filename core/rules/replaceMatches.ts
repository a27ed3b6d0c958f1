/** Puts `replacements` where the first match was, or at the end. */
export function replaceMatches<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
  replacements: Item[],
): Item[] {
  const kept = items.filter((item) => !isMatch(item));
  const index = items.some(isMatch) ? items.findIndex(isMatch) : kept.length;
  return [...kept.slice(0, index), ...replacements, ...kept.slice(index)];
}
