/** Caches a character property. Normalization and Unicode patterns are slow on Hermes. */
export function memoizeByCodePoint<Value>(
  compute: (codePoint: number) => Value,
): (codePoint: number) => Value {
  const cache = new Map<number, Value>();
  return (codePoint) => {
    if (!cache.has(codePoint)) cache.set(codePoint, compute(codePoint));
    return cache.get(codePoint) as Value;
  };
}
