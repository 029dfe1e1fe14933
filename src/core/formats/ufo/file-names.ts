/** File names that are valid and distinct on every disk, after the UFO 3 naming convention. */

const ILLEGAL_CHARACTER = /[\0-\x1F\x7F"*+/:<>?[\\\]|()]|^\./g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|clock\$|com\d|lpt\d)$/i;
/** At up to 3 UTF-8 bytes per code unit, this leaves room in the 255 bytes of a file name. */
const MAX_STEM_LENGTH = 80;

/** Returns a function that turns each text into a new file name, without an extension. */
export function createFileNamer(): (text: string) => string {
  const usedNames = new Set<string>();
  return (text) => {
    const stem = text
      .replace(ILLEGAL_CHARACTER, '_')
      .slice(0, MAX_STEM_LENGTH)
      .replace(/[\uD800-\uDBFF]$/, '')
      .split('.')
      .map((part) => (WINDOWS_DEVICE_NAME.test(part) ? `_${part}` : part))
      .join('.');
    let name = stem;
    for (let number = 2; usedNames.has(name.toLowerCase()); number++) name = `${stem}${number}`;
    usedNames.add(name.toLowerCase());
    return name;
  };
}

/** `A` and `a` would be one file on most disks, so each capital is followed by an underscore. */
export function markCapitals(glyphName: string): string {
  return glyphName.replace(/[A-Z]/g, '$&_');
}
