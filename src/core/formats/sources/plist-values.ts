/** Typed access to parsed property lists, XML or OpenStep. A value of another type counts as absent. */
import { UserError } from '../../runtime/user-error';

/** Has no prototype, so that keys such as `constructor` are ordinary keys. */
export type Dictionary = Readonly<Record<string, unknown>>;

export function createDictionary(): Record<string, unknown> {
  return Object.create(null) as Record<string, unknown>;
}

const EMPTY_DICTIONARY: Dictionary = createDictionary();
const EMPTY_ARRAY: readonly unknown[] = [];

function isDictionary(value: unknown): value is Dictionary {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function getDictionary(value: unknown): Dictionary {
  return isDictionary(value) ? value : EMPTY_DICTIONARY;
}

export function getArray(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : EMPTY_ARRAY;
}

export function listDictionaries(value: unknown): Dictionary[] {
  return getArray(value).filter(isDictionary);
}

/** An empty string counts as absent. */
export function getString(value: unknown): string | undefined {
  return typeof value === 'string' && value !== '' ? value : undefined;
}

export function listStrings(value: unknown): string[] {
  return getArray(value).filter((item) => typeof item === 'string');
}

/**
 * Returns `undefined` for an absent value. Throws a `UserError` that starts with `ownerLabel` for
 * any other value that is not a finite number or its text.
 */
export function getNumber(value: unknown, ownerLabel: string): number | undefined {
  return value === undefined ? undefined : requireNumber(value, ownerLabel);
}

export function requireNumber(value: unknown, ownerLabel: string): number {
  const number = typeof value === 'number' ? value : getString(value) ? Number(value) : NaN;
  // Adding 0 turns -0 into 0, which JSON cannot tell apart.
  if (Number.isFinite(number)) return number + 0;
  const found = getString(value) ? `“${String(value).slice(0, 20)}”` : 'nothing';
  throw new UserError(`${ownerLabel} has ${found} where a number belongs`, SAVE_AGAIN_ADVICE);
}

export const SAVE_AGAIN_ADVICE = 'Open it in the editor that made it, save it again and retry.';
