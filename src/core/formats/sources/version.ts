import { clamp } from '../../runtime/clamp';

/** Formats the two version numbers of a source as the model does: 2 and 3 give `2.003`. */
export function formatVersion(major = 1, minor = 0): string {
  const minorDigits = String(clamp(Math.round(minor), 0, 999)).padStart(3, '0');
  return `${clamp(Math.round(major), 0, 9999)}.${minorDigits}`;
}
