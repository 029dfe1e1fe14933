/** Defers `compute` until its result is first needed, and then keeps that result. */
export function computeOnce<Value>(compute: () => Value): () => Value {
  let result: { value: Value } | undefined;
  return () => {
    result ??= { value: compute() };
    return result.value;
  };
}
