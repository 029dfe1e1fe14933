/** In Glyphs, a composite has the anchors of its components without storing them. */
import { MAX_COMPONENT_DEPTH } from '../../font/check-references';
import { transformPoint } from '../../geometry/transform';
import type { SourceAnchor, SourceGlyph } from '../sources/types';

/** Far above real glyphs; numbering doubles the anchors at each level of nesting. */
const MAX_ANCHOR_COUNT = 64;

function isAttaching(anchors: readonly SourceAnchor[]): boolean {
  return anchors.some(({ name }) => name.startsWith('_'));
}

/** Whether `componentAnchors` has every attaching anchor of `ownAnchors`. */
function doesAttachLike(
  ownAnchors: readonly SourceAnchor[],
  componentAnchors: readonly SourceAnchor[],
): boolean {
  return ownAnchors.every(
    ({ name }) => !name.startsWith('_') || componentAnchors.some((anchor) => anchor.name === name),
  );
}

/** An attached mark replaces the anchor that it occupies, so that the next mark stacks on it. */
function stackMark(
  anchorsByName: Map<string, SourceAnchor>,
  markAnchors: readonly SourceAnchor[],
  chosenName: string | undefined,
): void {
  for (const anchor of markAnchors) {
    const isStacking = markAnchors.some(({ name }) => name === `_${anchor.name}`);
    const name = chosenName ?? anchor.name;
    const isOccupied = name === anchor.name || name.startsWith(`${anchor.name}_`);
    if (isStacking && isOccupied && anchorsByName.has(name))
      anchorsByName.set(name, { ...anchor, name });
  }
}

/**
 * `parts` holds the anchors of each component, in the composite's coordinates. A name that several
 * bases have is numbered, as in a ligature. A mark that is built from marks takes the anchors
 * of the first, unless it attaches elsewhere, as a dieresis that was moved below the letter does.
 */
function combineAnchors(glyph: SourceGlyph, parts: SourceAnchor[][]): SourceAnchor[] {
  const own = glyph.anchors;
  const bases = parts.filter((part) => !isAttaching(part));
  const marks = parts.filter(isAttaching);
  if (glyph.isMark && bases.length === 0 && marks[0] && doesAttachLike(own, marks[0])) {
    bases.push(marks.shift()!);
  }

  const candidates = bases.flat().slice(0, MAX_ANCHOR_COUNT);
  const inherited = new Map<string, SourceAnchor>();
  for (const anchor of candidates) {
    if (own.some(({ name }) => name.startsWith(anchor.name))) continue;
    const namesakes = candidates.filter(({ name }) => name === anchor.name);
    const suffix = namesakes.length > 1 ? `_${namesakes.indexOf(anchor) + 1}` : '';
    inherited.set(anchor.name + suffix, { ...anchor, name: anchor.name + suffix });
  }
  for (const mark of marks) {
    stackMark(inherited, mark, glyph.components[parts.indexOf(mark)]!.anchorName);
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
