export interface WeightedValue {
  readonly value: number;
  readonly weight: number;
}

/** The lowest value at which the cumulative weight reaches half. `samples` must not be empty. */
export function getWeightedMedian(samples: readonly WeightedValue[]): number {
  const sorted = [...samples].sort(
    (first, second) => first.value - second.value || first.weight - second.weight,
  );
  let remainingWeight = sorted.reduce((sum, { weight }) => sum + weight, 0) / 2;
  for (const { value, weight } of sorted) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  throw new Error(`samples must have a positive total weight, received ${samples.length} samples`);
}
