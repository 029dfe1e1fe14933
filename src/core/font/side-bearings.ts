import { getCategory } from '../characters/properties';
import { clamp } from '../runtime/clamp';
import { completeTask, type Task } from '../runtime/task';
import { putGlyphs, updateGlyph } from './glyph-edits';
import { getGlyph } from './glyph-lookup';
import { translateGlyph } from './glyph-transform';
import { findBaseGlyphId, resolveGlyph } from './resolve-glyph';
import type { ResolvedGlyph } from './resolved-types';
import type { Component, Font, Glyph, GlyphId } from './types';

export interface SideBearings {
  readonly left: number;
  readonly right: number;
}

export const NO_SIDE_BEARING_CHANGE: SideBearings = { left: 0, right: 0 };

/** Returns whole units, or `null` for a glyph without an outline. */
export function measureSideBearings({ bounds, advanceWidth }: ResolvedGlyph): SideBearings | null {
  if (!bounds) return null;
  return { left: Math.round(bounds.xMin) || 0, right: Math.round(advanceWidth - bounds.xMax) || 0 };
}

export function getSideBearings(font: Font, glyphId: GlyphId): SideBearings | null {
  return measureSideBearings(resolveGlyph(font, glyphId));
}

/** The component that the glyph shares its position and advance with, as in an imported `Aacute`. */
function findAlignedComponentId(font: Font, glyph: Glyph): GlyphId | null {
  const aligned = glyph.components.find(({ glyphId, transform: [a, b, c, d, e] }) => {
    if (a !== 1 || b !== 0 || c !== 0 || d !== 1 || e !== 0 || !font.glyphs[glyphId]) return false;
    const base = resolveGlyph(font, glyphId);
    return !base.isMark && base.advanceWidth === glyph.advanceWidth;
  });
  return glyph.isMark || !aligned ? null : aligned.glyphId;
}

/** Derived punctuation, such as a curly quote or a dash, has the side bearings of its source. */
function findPunctuationSourceId(font: Font, glyphId: GlyphId): GlyphId | null {
  const { construction } = resolveGlyph(font, glyphId);
  const source = construction?.kind === 'derived' ? construction.sources[0] : undefined;
  return source?.codePoint && getCategory(source.codePoint) === 'punctuation' ? source.id : null;
}

function findParentId(font: Font, glyphId: GlyphId): GlyphId | null {
  const glyph = font.glyphs[glyphId];
  if (!glyph) return null;
  return (
    findAlignedComponentId(font, glyph) ??
    findBaseGlyphId(font, glyphId) ??
    findPunctuationSourceId(font, glyphId)
  );
}

/** Lists the glyph, the glyph whose side bearings it follows, that glyph's parent, and so on. */
function listSpacingAncestors(font: Font, glyphId: GlyphId): GlyphId[] {
  const glyphIds = [glyphId];
  let parentId = findParentId(font, glyphId);
  while (parentId !== null && !glyphIds.includes(parentId)) {
    glyphIds.push(parentId);
    parentId = findParentId(font, parentId);
  }
  return glyphIds;
}

/** The glyph whose side bearings `glyphId` follows, such as e for é; otherwise `glyphId` itself. */
export function findSpacingSourceId(font: Font, glyphId: GlyphId): GlyphId {
  return listSpacingAncestors(font, glyphId).pop() ?? glyphId;
}

/** The glyph that an edit of the side bearings of `glyphId` changes. Only a built one redirects. */
export function findSideBearingOwnerId(font: Font, glyphId: GlyphId): GlyphId | null {
  if (!font.glyphs[glyphId]) return null;
  const isBuilt = (id: GlyphId) => resolveGlyph(font, id).status === 'built';
  return listSpacingAncestors(font, glyphId).find((id) => !isBuilt(id)) ?? null;
}

/** The change that reaches `glyphId`: its own, or that of the nearest glyph that it follows. */
export function getInheritedChange(
  font: Font,
  glyphId: GlyphId,
  changes: ReadonlyMap<GlyphId, SideBearings>,
): SideBearings {
  const changedId = listSpacingAncestors(font, glyphId).find((id) => changes.has(id));
  return (changedId && changes.get(changedId)) || NO_SIDE_BEARING_CHANGE;
}

/** Cancels the effect on `component` of its base glyph moving right by `shift`. */
function compensateComponent(component: Component, shift: number): Component {
  if (shift === 0) return component;
  const [a, b, c, d, e, f] = component.transform;
  return { ...component, transform: [a, b, c, d, e - a * shift, f - b * shift] };
}

function moveGlyph(font: Font, glyph: Glyph, changes: ReadonlyMap<GlyphId, SideBearings>): Glyph {
  const hasDependentParts = glyph.components.length > 0 || Object.keys(glyph.anchors).length > 0;
  if (!hasDependentParts && !changes.has(glyph.id)) return glyph;
  const { left, right } = getInheritedChange(font, glyph.id, changes);
  const shifts = glyph.components.map(
    ({ glyphId }) => getInheritedChange(font, glyphId, changes).left,
  );
  if (left === 0 && right === 0 && shifts.every((shift) => shift === 0)) return glyph;
  const movedGlyph = translateGlyph(glyph, left, 0);
  return {
    ...movedGlyph,
    advanceWidth: Math.max(0, glyph.advanceWidth + left + right),
    components: movedGlyph.components.map((component, index) =>
      compensateComponent(component, shifts[index] ?? 0),
    ),
  };
}

/**
 * Adds `changes` to the side bearings. Anchors move with their outline, and glyphs that follow a
 * changed glyph move with it. Any other glyph that has it as a component keeps its appearance.
 */
export function* moveSideBearings(
  font: Font,
  changes: ReadonlyMap<GlyphId, SideBearings>,
): Task<Font> {
  const glyphs = Object.values(font.glyphs);
  const movedGlyphs: Glyph[] = [];
  for (const glyph of glyphs) {
    movedGlyphs.push(moveGlyph(font, glyph, changes));
    yield movedGlyphs.length / glyphs.length;
  }
  return putGlyphs(font, movedGlyphs);
}

/** Rounds `change`, and limits it so that `advanceWidth` stays in 0..4 em. */
export function limitSideBearingChange(
  font: Font,
  advanceWidth: number,
  change: Partial<SideBearings>,
): SideBearings {
  const maxAdvanceWidth = Math.max(getMaxAdvanceWidth(font), advanceWidth);
  const limit = (delta: number, width: number) =>
    clamp(delta, -width, maxAdvanceWidth - width) || 0;
  const left = Math.round(change.left ?? 0);
  const right = Math.round(change.right ?? 0);
  if (right === 0) return { left: limit(left, advanceWidth), right: 0 };
  return { left, right: limit(right, advanceWidth + left) };
}

/** The `hmtx` table stores at most 32,767 units in the fields that derive from the advance. */
function getMaxAdvanceWidth({ metrics }: Font): number {
  return Math.min(4 * metrics.unitsPerEm, 0x7fff);
}

/** Adds `change` to the given sides, which automatic spacing of a new drawing then leaves alone. */
export function adjustSideBearings(
  font: Font,
  glyphId: GlyphId,
  change: Partial<SideBearings>,
): Font {
  const ownerId = findSideBearingOwnerId(font, glyphId);
  if (ownerId === null) return font;
  const limitedChange = limitSideBearingChange(font, getGlyph(font, ownerId).advanceWidth, change);
  if (limitedChange.left === 0 && limitedChange.right === 0) return font;
  const movedFont = completeTask(moveSideBearings(font, new Map([[ownerId, limitedChange]])));
  return updateGlyph(movedFont, ownerId, (glyph) => ({
    ...glyph,
    leftSideBearingMode: limitedChange.left === 0 ? glyph.leftSideBearingMode : 'manual',
    rightSideBearingMode: limitedChange.right === 0 ? glyph.rightSideBearingMode : 'manual',
  }));
}
