/**
 * Caches the results of `create` by its primitive arguments, without eviction.
 * Meant for Intl formatters, which are slow to construct and few in number.
 */
export function memoize<Arguments extends (string | number)[], Result>(
  create: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...parameters) => {
    const key = parameters.join('|');
    const result = results.get(key) ?? create(...parameters);
    results.set(key, result);
    return result;
  };
}
