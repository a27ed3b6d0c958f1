export function getLast<Item>(items: readonly Item[]): Item {
  return items[items.length - 1];
}

/** Returns 0 for an empty list. Unlike `Math.max(...values)`, it accepts any number of values. */
export function getMax(values: readonly number[]): number {
  return values.length === 0 ? 0 : values.reduce((max, value) => (value > max ? value : max));
}

/** Returns 0 for an empty list. */
export function getMin(values: readonly number[]): number {
  return values.length === 0 ? 0 : values.reduce((min, value) => (value < min ? value : min));
}

export function getSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Equivalent to `lists.flat()`, which is several times slower. Each list is an argument, so keep to a few thousand. */
export function flatten<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return new Array<Item>().concat(...lists);
}

function isAscending(values: readonly number[]): boolean {
  for (let index = 1; index < values.length; index += 1) if (values[index] <= values[index - 1]) return false;
  return true;
}

export function sortUnique(values: readonly number[]): number[] {
  if (isAscending(values)) return [...values];
  return [...new Set(values)].sort((first, second) => first - second);
}

/** Returns the difference between each value and the previous one. */
export function getIntervals(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

/** Returns the largest difference between neighbours of the ascending `values`, or 0 if there are fewer than two. */
export function getMaxInterval(values: readonly number[]): number {
  let max = 0;
  for (let index = 1; index < values.length; index += 1) max = Math.max(max, values[index] - values[index - 1]);
  return max;
}

/** The inverse of `getIntervals`. */
export function accumulateOffsets(intervals: readonly number[], start: number = 0): number[] {
  const offsets = [start];
  for (const interval of intervals) offsets.push(getLast(offsets) + interval);
  return offsets;
}

/** Returns the integers from `first` to `last` inclusive. */
export function listIntegers(first: number, last: number, step: number = 1): number[] {
  const integers: number[] = [];
  for (let value = first; value <= last; value += step) integers.push(value);
  return integers;
}

/** Returns every `step`th item from the first, and the last. */
export function selectEveryNth<Item>(items: readonly Item[], step: number): Item[] {
  return items.filter((_, index) => index % step === 0 || index === items.length - 1);
}

export interface Run<Item> {
  items: Item[];
  firstIndex: number;
  lastIndex: number;
}

/** Returns each maximal run of consecutive items that satisfy `isIncluded`. */
export function findRuns<Item>(items: readonly Item[], isIncluded: (item: Item) => boolean): Run<Item>[] {
  const runs: Run<Item>[] = [];
  let firstIndex = 0;
  for (let index = 0; index <= items.length; index += 1) {
    if (index < items.length && isIncluded(items[index])) continue;
    if (index > firstIndex) runs.push({ items: items.slice(firstIndex, index), firstIndex, lastIndex: index - 1 });
    firstIndex = index + 1;
  }
  return runs;
}

/** Divides `length` into the fewest integer intervals of at most `maxInterval`. All but the last are equal. */
export function divideEvenly(length: number, maxInterval: number): number[] {
  const count = Math.ceil(length / maxInterval);
  const intervals = new Array<number>(count).fill(Math.ceil(length / count));
  intervals[count - 1] = length - intervals[0] * (count - 1);
  return intervals;
}

/** Returns how many of the ascending `values` are at most `target`. */
export function countAtMost(values: readonly number[], target: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] <= target) low = middle + 1;
    else high = middle;
  }
  return low;
}
