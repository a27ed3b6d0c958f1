/** Caches for values derived from records. Records are never mutated, so arguments are compared by identity. */

interface CacheEntry<Result> {
  args: readonly unknown[];
  result: Result;
}

function areArgsIdentical(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((arg, index) => arg === second[index]);
}

/** Caches the result for the most recent arguments, so that several components share it. */
export function memoizeLast<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let entry: CacheEntry<Result> | undefined;
  return (...args) => {
    if (!entry || !areArgsIdentical(entry.args, args)) entry = { args, result: compute(...args) };
    return entry.result;
  };
}

/** Caches the most recent result for each `record`, so that rebuilding a list computes only its changed rows. */
export function memoizePerRecord<Value extends object, Args extends unknown[], Result>(
  compute: (record: Value, ...args: Args) => Result,
): (record: Value, ...args: Args) => Result {
  const entries = new WeakMap<Value, CacheEntry<Result>>();
  return (record, ...args) => {
    const entry = entries.get(record);
    if (entry && areArgsIdentical(entry.args, args)) return entry.result;
    const result = compute(record, ...args);
    entries.set(record, { args, result });
    return result;
  };
}
