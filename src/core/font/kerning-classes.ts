import { UserError } from '../runtime/user-error';
import { filterKerningPairs } from './kerning-edits';
import type { Font, GlyphId, Kerning, KerningClass, KerningClassId, KerningSide } from './types';

export const MAX_CLASS_NAME_LENGTH = 63;

export interface KerningClassDraft {
  /** `null` creates a class. */
  readonly id: KerningClassId | null;
  readonly name: string;
  readonly side: KerningSide;
  readonly glyphIds: readonly GlyphId[];
}

export interface KerningClassErrors {
  readonly name?: string;
  readonly glyphIds?: string;
}

export function getNextClassId(classes: readonly KerningClass[]): KerningClassId {
  const highestNumber = classes.reduce((number, { id }) => Math.max(number, +id.slice(1)), 0);
  return `@${highestNumber + 1}`;
}

function validateClassName(kerning: Kerning, draft: KerningClassDraft): string | undefined {
  const name = draft.name.trim();
  if (name === '') return 'Give the class a name.';
  if (name.length > MAX_CLASS_NAME_LENGTH) {
    return `Use at most ${MAX_CLASS_NAME_LENGTH} characters.`;
  }
  const isDuplicate = kerning.classes.some(
    (other) => other.id !== draft.id && other.side === draft.side && other.name === name,
  );
  return isDuplicate ? `Another ${draft.side} class has this name.` : undefined;
}

/** Returns the message for each invalid field. */
export function validateKerningClass(
  kerning: Kerning,
  draft: KerningClassDraft,
): KerningClassErrors {
  return {
    name: validateClassName(kerning, draft),
    glyphIds: draft.glyphIds.length === 0 ? 'Choose at least one glyph.' : undefined,
  };
}

/** Deletes the class and the pairs that refer to it. Exceptions between its glyphs stay. */
export function deleteKerningClass(font: Font, classId: KerningClassId): Font {
  const classes = font.kerning.classes.filter(({ id }) => id !== classId);
  const pairs = filterKerningPairs(
    font.kerning.pairs,
    (left, right) => left !== classId && right !== classId,
  );
  return { ...font, kerning: { classes, pairs } };
}

/**
 * Creates or replaces a class. Its glyphs leave the other classes of the same side, and a class
 * that loses its last glyph is deleted.
 */
export function saveKerningClass(font: Font, draft: KerningClassDraft): Font {
  const errors = validateKerningClass(font.kerning, draft);
  const message = errors.name ?? errors.glyphIds;
  if (message) throw new UserError(message);

  const memberIds = new Set(draft.glyphIds);
  const savedClass: KerningClass = {
    id: draft.id ?? getNextClassId(font.kerning.classes),
    name: draft.name.trim(),
    side: draft.side,
    glyphIds: [...memberIds],
    origin: 'manual',
  };
  const classes = font.kerning.classes.map((other) => {
    if (other.id === savedClass.id) return savedClass;
    if (other.side !== draft.side || !other.glyphIds.some((id) => memberIds.has(id))) return other;
    return { ...other, glyphIds: other.glyphIds.filter((id) => !memberIds.has(id)) };
  });
  if (!classes.includes(savedClass)) classes.push(savedClass);

  return classes
    .filter(({ glyphIds }) => glyphIds.length === 0)
    .reduce<Font>((result, { id }) => deleteKerningClass(result, id), {
      ...font,
      kerning: { ...font.kerning, classes },
    });
}
