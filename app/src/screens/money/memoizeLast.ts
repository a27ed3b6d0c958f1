/** Caches the result for the most recent arguments, compared by identity, so that several components share it. */
export function memoizeLast<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let cache: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!cache || cache.args.some((arg, index) => arg !== args[index])) cache = { args, result: compute(...args) };
    return cache.result;
  };
}
