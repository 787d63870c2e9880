/**
 * Remembers a result for as long as the object it came from lives. The notebook's cases and lists
 * never change in place, so screens can share what one of them has already worked out.
 */
export function memoised<Source extends object, Variant, Result>(
  derive: (source: Source, variant: Variant) => Result,
): (source: Source, variant: Variant) => Result {
  const bySource = new WeakMap<Source, Map<Variant, Result>>();
  return (source, variant) => {
    const results = bySource.get(source) ?? new Map<Variant, Result>();
    bySource.set(source, results);
    const result = results.get(variant) ?? derive(source, variant);
    results.set(variant, result);
    return result;
  };
}
