import { mapValues } from '../runtime/records';
import { createClearedGlyph } from './glyph-edits';
import { findGlyphByCodePoint, findGlyphByName } from './glyph-lookup';
import { updateSettings } from './settings-edits';
import { inferWeightClass, isItalicStyleName } from './style-names';
import type { Font, Glyph, ProjectId } from './types';
import { MAX_NAME_LENGTH, validateStyleName } from './validation';

/** The slant of the editor's guides and of the `post` table in a new italic style. */
const DEFAULT_ITALIC_ANGLE = -12;

export type StyleIdentity = Pick<Font, 'styleName' | 'weightClass' | 'italicAngle'>;

/** Upright before italic within a weight, lighter weights first. */
export function compareStyles(first: StyleIdentity, second: StyleIdentity): number {
  return (
    first.weightClass - second.weightClass ||
    Math.abs(first.italicAngle) - Math.abs(second.italicAngle) ||
    (first.styleName < second.styleName ? -1 : 1)
  );
}

/** Names that differ only in case or spaces give the same PostScript name and file name. */
function normalizeName(name: string): string {
  return name.replace(/\s/g, '').toLowerCase();
}

export function isNameUsed(name: string, usedNames: readonly string[]): boolean {
  return usedNames.some((usedName) => normalizeName(usedName) === normalizeName(name));
}

/** Returns `name`, or the first of "name 2", "name 3" and so on that is not in `usedNames`. */
export function makeUniqueName(name: string, usedNames: readonly string[]): string {
  let candidate = name;
  for (let number = 2; isNameUsed(candidate, usedNames); number += 1) {
    const suffix = ` ${number}`;
    candidate =
      Array.from(name)
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('') + suffix;
  }
  return candidate;
}

/** Returns the message to show beside the field, or `null` for a valid name. */
export function validateLinkedStyleName(
  name: string,
  siblingNames: readonly string[],
): string | null {
  return isNameUsed(name, siblingNames)
    ? `This family already has a style named “${name.trim()}”.`
    : validateStyleName(name);
}

/** Finds the counterpart of another style's glyph. Glyph IDs need not agree between styles. */
export function findMatchingGlyph(
  font: Font,
  { name, codePoint }: Pick<Glyph, 'name' | 'codePoint'>,
): Glyph | undefined {
  return (
    (codePoint === null ? undefined : findGlyphByCodePoint(font, codePoint)) ??
    findGlyphByName(font, name)
  );
}

/** Makes `fonts` one new family of new projects, so that storing them overwrites nothing. */
export function assignNewIds(fonts: readonly Font[], createId: () => ProjectId): Font[] {
  const familyId = createId();
  const newIds = fonts.map(() => createId());
  return fonts.map((font, index) => {
    const backgroundIndex = fonts.findIndex(({ id }) => id === font.settings.backgroundStyleId);
    return updateSettings(
      { ...font, id: newIds[index] as ProjectId, familyId },
      { backgroundStyleId: newIds[backgroundIndex] ?? null },
    );
  });
}

/** Returns a copy of `font` as a new project of the same family. It is no designspace master. */
export function copyProject(font: Font, id: ProjectId, timestamp: number): Font {
  const { source: _source, ...fields } = font;
  return { ...fields, id, createdAt: timestamp, updatedAt: timestamp };
}

/** Sets the style name. The weight and the slant follow only when the new name implies others. */
export function nameStyle(font: Font, styleName: string): Font {
  const weightClass = inferWeightClass(styleName);
  const isItalic = isItalicStyleName(styleName);
  const italicAngle = isItalic ? font.italicAngle || DEFAULT_ITALIC_ANGLE : 0;
  return {
    ...font,
    styleName,
    ...(weightClass !== inferWeightClass(font.styleName) && { weightClass }),
    ...(isItalic !== isItalicStyleName(font.styleName) && { italicAngle }),
  };
}

/** Empties every glyph and drops the kerning. Glyph IDs, features and classes stay. */
export function clearDrawings(font: Font): Font {
  return {
    ...font,
    glyphs: mapValues(font.glyphs, (glyph) => createClearedGlyph(font, glyph)),
    kerning: {
      classes: font.kerning.classes.filter(({ origin }) => origin === 'manual'),
      pairs: {},
    },
    settings: { ...font.settings, quickDrawCodePoint: null },
  };
}
