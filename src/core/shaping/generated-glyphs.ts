/** Glyphs that the exported font needs and the project does not hold. Each is kept by its sources. */
import { buildComposite } from '../font/composition/build-composite';
import { computeDefaultAnchors } from '../font/composition/default-anchors';
import { createDotlessGlyph } from '../font/composition/derive-letters';
import {
  createOutlineGeometry,
  createResolvedGlyph,
  deriveSubstituteGeometry,
} from '../font/composition/glyph-geometry';
import { replaceAnchors } from '../font/composition/imported-anchors';
import { createTailRemover } from '../font/composition/remove-parts';
import { findBaseGlyph, resolveGlyph } from '../font/resolve-glyph';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Font, FontMetrics, GlyphId } from '../font/types';
import { createPolygonContour, reverseContour } from '../geometry/segments';
import { createScaling, transformOutline, transformPoint } from '../geometry/transform';
import { memoizeByIdentity } from '../runtime/memoize';
import { mapValues } from '../runtime/records';

export const NOTDEF_ID = '.notdef';

/** Fractions of the em. */
const NOTDEF_ADVANCE = 0.56;
const NOTDEF_HEIGHT = 0.7;
const NOTDEF_SIDE_BEARING = 0.07;
const NOTDEF_STROKE_WIDTH = 0.05;

const NARROW_VOWEL_SCALE = 0.8;

/** A hollow box. */
export const getNotdefGlyph = memoizeByIdentity(({ unitsPerEm }: FontMetrics) => {
  const createBox = (inset: number) => {
    const left = (NOTDEF_SIDE_BEARING + inset) * unitsPerEm;
    const right = NOTDEF_ADVANCE * unitsPerEm - left;
    const bottom = inset * unitsPerEm;
    const top = (NOTDEF_HEIGHT - inset) * unitsPerEm;
    return createPolygonContour([
      { x: left, y: bottom },
      { x: right, y: bottom },
      { x: right, y: top },
      { x: left, y: top },
    ]);
  };
  const outline = [createBox(0), reverseContour(createBox(NOTDEF_STROKE_WIDTH))];
  const identity = { id: NOTDEF_ID, name: '.notdef', codePoint: null, isMark: false };
  return createResolvedGlyph(
    identity,
    'built',
    createOutlineGeometry(outline, NOTDEF_ADVANCE * unitsPerEm),
  );
});

/** Windows paints glyph 1 over color glyphs, so the space is exported without any drawing. */
export const getBlankSpace = memoizeByIdentity((space: ResolvedGlyph) =>
  createResolvedGlyph(space, 'empty', createOutlineGeometry([], Math.max(1, space.advanceWidth))),
);

/** A resolved glyph belongs to one set of metrics, so `letter` alone identifies the result. */
function memoizeLetterForm(create: (letter: ResolvedGlyph, metrics: FontMetrics) => ResolvedGlyph) {
  const forms = new WeakMap<ResolvedGlyph, ResolvedGlyph>();
  return (letter: ResolvedGlyph, metrics: FontMetrics): ResolvedGlyph => {
    if (!forms.has(letter)) forms.set(letter, create(letter, metrics));
    return forms.get(letter)!;
  };
}

export const getDotlessForm = memoizeLetterForm(createDotlessGlyph);

export const getTaillessForm = memoizeLetterForm((consonant, metrics) => {
  const { id, name, codePoint, outline } = consonant;
  const geometry = deriveSubstituteGeometry(consonant, createTailRemover(outline, metrics));
  const identity = {
    id: `${id}.tailless`,
    name: `${name}.tailless`,
    generatedFromId: id,
    codePoint: null,
    isMark: false,
  };
  return createResolvedGlyph(identity, 'built', {
    ...geometry,
    getAnchors: () => {
      const { bottom } = computeDefaultAnchors(geometry.getOutline(), codePoint, false, metrics);
      return replaceAnchors(consonant.anchors, bottom ? { bottom } : {});
    },
  });
});

/** Beside an ascender, a vowel of full width would reach the marks of the preceding consonant. */
export const getNarrowForm = memoizeByIdentity((vowel: ResolvedGlyph) => {
  const scaling = createScaling(NARROW_VOWEL_SCALE, 1, vowel.anchors._top);
  const identity = {
    id: `${vowel.id}.narrow`,
    name: `${vowel.name}.narrow`,
    generatedFromId: vowel.id,
    codePoint: null,
    isMark: true,
  };
  return createResolvedGlyph(identity, 'built', {
    ...deriveSubstituteGeometry(vowel, (outline) => transformOutline(outline, scaling)),
    getAnchors: () => mapValues(vowel.anchors, (anchor) => transformPoint(anchor, scaling)),
  });
});

const getCompositeVariants = memoizeByIdentity(
  (_composite: ResolvedGlyph) => new WeakMap<ResolvedGlyph, ResolvedGlyph>(),
);

/** Repeats the steps that built `composite`, on an alternate of its base. */
function rebuildOnAlternate(
  font: Font,
  composite: ResolvedGlyph,
  alternate: ResolvedGlyph,
): ResolvedGlyph {
  const { construction } = composite;
  if (!construction || findBaseGlyph(composite) === composite) return alternate;
  // The only derived glyphs that keep their source's spacing and take marks are dotless letters.
  if (construction.kind === 'derived') return getDotlessForm(alternate, font.metrics);
  const variants = getCompositeVariants(composite);
  if (!variants.has(alternate)) {
    const suffix = alternate.name.slice(alternate.name.indexOf('.') + 1);
    const identity = {
      id: `${composite.id}.${alternate.id}`,
      name: `${composite.name}.${suffix}`,
      generatedFromId: composite.id,
      codePoint: null,
      isMark: false,
    };
    const base = rebuildOnAlternate(font, construction.base, alternate);
    const mark = construction.parts[construction.parts.length - 1]!.glyph;
    const markOffsets = font.glyphs[composite.id]?.markOffsets ?? {};
    variants.set(
      alternate,
      createResolvedGlyph(identity, 'built', buildComposite(base, mark, markOffsets, font.metrics)),
    );
  }
  return variants.get(alternate)!;
}

/** The composite with the same marks on an alternate of its base: é on `e.alt1`. */
export function getCompositeVariant(
  font: Font,
  compositeId: GlyphId,
  alternateId: GlyphId,
): ResolvedGlyph {
  return rebuildOnAlternate(font, resolveGlyph(font, compositeId), resolveGlyph(font, alternateId));
}
