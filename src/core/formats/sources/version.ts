/** Formats the two version numbers of a source as the model does: 2 and 3 give `2.003`. */
export function formatVersion(major = 1, minor = 0): string {
  const clamp = (value: number, max: number) => Math.min(Math.max(Math.round(value), 0), max);
  return `${clamp(major, 999)}.${String(clamp(minor, 999)).padStart(3, '0')}`;
}
