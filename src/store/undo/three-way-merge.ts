/**
 * Three-way merges of plain data. Each returns `current` with the change from `base` to `target`
 * applied wherever `current` still equals `base`, and `current` itself when nothing applies.
 */

/** Absorbs the rounding error of moving an outline and moving it back. */
const NUMBER_TOLERANCE = 1e-6;

type PlainRecord<Value> = Readonly<Record<string, Value>>;

/** `undefined` stands for an absent entry. */
export type MergeEntry<Value> = (
  base: Value | undefined,
  target: Value | undefined,
  current: Value | undefined,
  key: string,
) => Value | undefined;

export function isEquivalent(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first === 'number' && typeof second === 'number') {
    return Math.abs(first - second) <= NUMBER_TOLERANCE;
  }
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isEquivalent(Reflect.get(first, key), Reflect.get(second, key)))
  );
}

export function mergeValue<Value>(base: Value, target: Value, current: Value): Value {
  return !isEquivalent(base, target) && isEquivalent(base, current) ? target : current;
}

export function mergeRecord<Value>(
  base: PlainRecord<Value>,
  target: PlainRecord<Value>,
  current: PlainRecord<Value>,
  mergeEntry: MergeEntry<Value> = mergeValue,
): PlainRecord<Value> {
  if (base === target) return current;
  let merged: Record<string, Value> | undefined;
  for (const key of Object.keys({ ...base, ...target })) {
    if (base[key] === target[key]) continue;
    const value = mergeEntry(base[key], target[key], current[key], key);
    if (value === current[key]) continue;
    merged ??= { ...current };
    if (value === undefined) delete merged[key];
    else merged[key] = value;
  }
  return merged ?? current;
}

/** Merges each of `fields` as one value. */
export function mergeFields<Value extends object>(
  base: Value,
  target: Value,
  current: Value,
  fields: readonly (keyof Value)[],
): Value {
  return fields.reduce(
    (merged, field) =>
      setField(merged, field, mergeValue(base[field], target[field], current[field])),
    current,
  );
}

/** Returns `object` itself when its `field` already is `value`. */
export function setField<Value extends object, Field extends keyof Value>(
  object: Value,
  field: Field,
  value: Value[Field],
): Value {
  return object[field] === value ? object : { ...object, [field]: value };
}

/** Merges the items by key. A restored item returns to its index in `target`. */
export function mergeList<Item>(
  base: readonly Item[],
  target: readonly Item[],
  current: readonly Item[],
  getKey: (item: Item) => string,
  mergeEntry?: MergeEntry<Item>,
): readonly Item[] {
  if (base === target) return current;
  const indexByKey = (items: readonly Item[]) =>
    Object.fromEntries(items.map((item) => [getKey(item), item]));
  const items = mergeRecord(indexByKey(base), indexByKey(target), indexByKey(current), mergeEntry);

  const targetKeys = target.map(getKey);
  const keys = mergeValue(base.map(getKey), targetKeys, current.map(getKey));
  const orderedKeys = [...new Set([...keys, ...current.map(getKey)])];
  const knownKeys = new Set(orderedKeys);
  targetKeys.forEach((key, index) => {
    if (!knownKeys.has(key)) orderedKeys.splice(index, 0, key);
  });

  const merged = orderedKeys.flatMap<Item>((key) => (items[key] === undefined ? [] : [items[key]]));
  const isUnchanged =
    merged.length === current.length && merged.every((item, index) => item === current[index]);
  return isUnchanged ? current : merged;
}
