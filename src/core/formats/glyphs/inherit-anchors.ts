/** In Glyphs, a composite has the anchors of its components without storing them. */
import { MAX_COMPONENT_DEPTH } from '../../font/check-references';
import { transformPoint } from '../../geometry/transform';
import type { SourceAnchor, SourceGlyph } from '../sources/types';

/** Far above real glyphs; numbering doubles the anchors at each level of nesting. */
const MAX_ANCHOR_COUNT = 64;

function isAttaching(anchors: readonly SourceAnchor[]): boolean {
  return anchors.some(({ name }) => name.startsWith('_'));
}

/**
 * `parts` holds the anchors of each component, in the composite's coordinates. A name that several
 * bases have is numbered, as in a ligature. A mark moves the anchor that it is attached to.
 */
function combineAnchors(glyph: SourceGlyph, parts: SourceAnchor[][]): SourceAnchor[] {
  const own = glyph.anchors;
  const bases = parts.filter((part) => !isAttaching(part));
  const marks = parts.filter(isAttaching);
  if (glyph.isMark && bases.length === 0) bases.push(...marks.splice(0, 1));

  const candidates = bases.flat().slice(0, MAX_ANCHOR_COUNT);
  const inherited = new Map<string, SourceAnchor>();
  for (const anchor of candidates) {
    if (own.some(({ name }) => name.startsWith(anchor.name))) continue;
    const namesakes = candidates.filter(({ name }) => name === anchor.name);
    const suffix = namesakes.length > 1 ? `_${namesakes.indexOf(anchor) + 1}` : '';
    inherited.set(anchor.name + suffix, { ...anchor, name: anchor.name + suffix });
  }
  for (const mark of marks) {
    for (const anchor of mark) {
      const isStacking = mark.some(({ name }) => name === `_${anchor.name}`);
      if (isStacking && inherited.has(anchor.name)) inherited.set(anchor.name, anchor);
    }
  }
  return [...own, ...inherited.values()];
}

/** Returns a function that gives a glyph's own anchors followed by those that it inherits. */
export function createAnchorResolver(
  glyphsByName: ReadonlyMap<string, SourceGlyph>,
): (glyph: SourceGlyph) => readonly SourceAnchor[] {
  const resolved = new Map<SourceGlyph, readonly SourceAnchor[]>();

  function resolveAnchors(glyph: SourceGlyph | undefined, depth: number): readonly SourceAnchor[] {
    if (!glyph || depth > MAX_COMPONENT_DEPTH) return [];
    if (glyph.components.length === 0) return glyph.anchors;
    if (!resolved.has(glyph)) {
      // Ends a cycle of components, which the conversion refuses afterwards.
      resolved.set(glyph, []);
      const parts = glyph.components.map(({ baseName, transform }) =>
        resolveAnchors(glyphsByName.get(baseName), depth + 1)
          .slice(0, MAX_ANCHOR_COUNT)
          .map((anchor) => {
            const { x, y } = transformPoint(anchor, transform);
            return { name: anchor.name, x: x + 0, y: y + 0 };
          }),
      );
      resolved.set(glyph, combineAnchors(glyph, parts));
    }
    return resolved.get(glyph)!;
  }

  return (glyph) => resolveAnchors(glyph, 0);
}
