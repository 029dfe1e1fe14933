type ReadonlyRecord<Value> = Readonly<Record<string, Value>>;

export function mapValues<Value, Result>(
  record: ReadonlyRecord<Value>,
  mapValue: (value: Value, key: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

export function omitKey<Value>(record: ReadonlyRecord<Value>, key: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([candidate]) => candidate !== key));
}
