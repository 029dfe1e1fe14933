/**
 * A source may put its anchors at any height, provided that its bases and marks agree, and may
 * leave some glyphs without. So an imported `top` does not replace the default one: it is added as
 * `top.imported`, which takes precedence only where the other glyph has it too.
 */
import type { Anchors } from '../resolved-types';
import type { Glyph } from '../types';
import { isDefaultAnchorName } from './attachment';

function getImportedAnchorName(name: string): string {
  return isDefaultAnchorName(name) ? `${name}.imported` : name;
}

/** The glyph's stored anchors, by the names that they have in the resolved glyph. */
export function resolveStoredAnchors({ anchors, source }: Glyph): Anchors {
  if (!source) return anchors;
  return Object.fromEntries(
    Object.entries(anchors).map(([name, point]) => [
      source.addedAnchorNames?.includes(name) ? name : getImportedAnchorName(name),
      point,
    ]),
  );
}

/** Records that the anchor `name` is the user's, unless the glyph already stores it. */
export function markAnchorAsAdded(glyph: Glyph, name: string): Glyph {
  const { anchors, source } = glyph;
  if (!source || anchors[name] || source.addedAnchorNames?.includes(name)) return glyph;
  const addedAnchorNames = [...(source.addedAnchorNames ?? []), name];
  return { ...glyph, source: { ...source, addedAnchorNames } };
}

/** Sets each of `replacements`, and removes the imported anchors that would override them. */
export function replaceAnchors(anchors: Anchors, replacements: Anchors): Anchors {
  const result = { ...anchors };
  for (const name of Object.keys(replacements)) delete result[getImportedAnchorName(name)];
  return { ...result, ...replacements };
}
