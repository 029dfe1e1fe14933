/**
 * The Optical method, which evens out the white area between letters. docs/spacing.md describes it
 * and how its constants were fitted. A ratio is a multiple of the target gap.
 */
import { KO_KAI } from '../characters/thai';
import { getThaiConsonantHeight } from '../font/composition/guides';
import { resolveCharacter } from '../font/resolve-glyph';
import type { Font, FontMetrics, KerningSide } from '../font/types';
import { getUnitScale } from '../font/units';
import type { Outline } from '../geometry/types';
import { memoizeByIdentity } from '../runtime/memoize';
import { createKerningProfile, getPolygons, limitSlope, measureBandSpaces } from './bands';
import { measureSlant } from './slant';
import type { CharacterTraits, KerningProfile, SpacedGlyph, SpacingMethod } from './types';

const ZONE_BAND_COUNT = 32;
/** Units per 1000 em: keeps the zone of a hyphen or a dot from degenerating. */
const MIN_ZONE_HEIGHT = 64;
/** White deeper inside a letter than this does not read as space between letters. */
const MAX_DEPTH_RATIO = 1.75;
/** The share of the white inside a letter's edge that replaces side bearing. */
const DEPTH_WEIGHT = 0.8;
const UPPERCASE_GAP_RATIO = 1.15;
/** How far an ascender or a tail may extend past the advance, so that unkerned text stays clear. */
const MAX_OVERHANG_RATIO = 0.75;

const KERNING_BANDS_PER_CAP_HEIGHT = 16;
/** The kerning bands span this many cap heights below and above the baseline. */
const KERNING_RANGE = { below: 1.5, above: 2.5 };
/** Pairs with a wider gap are tightened. Two straight stems have exactly this gap. */
const MAX_GAP_RATIO = 2;
/** Pairs with a narrower gap are loosened to it. */
const MIN_GAP_RATIO = 0.375;
/** Units per 1000 em: a smaller value is invisible and only adds a pair. */
const MIN_KERNING_MAGNITUDE = 5;

/** One side of a glyph in its zone. */
interface SideProfile {
  /** The space between the advance and the outermost edge in the zone. */
  readonly space: number;
  /** Per band, the distance from that edge to the outline. */
  readonly depths: readonly number[];
  readonly bandHeight: number;
}

/** Outlives an edit, so that kerning one new glyph does not measure all the others again. */
const lastKerningProfiles = new WeakMap<
  Outline,
  { metrics: FontMetrics; shear: number; profile: KerningProfile }
>();

function computeWhiteDepth({ depths, bandHeight }: SideProfile, maxDepth: number): number {
  if (maxDepth === 0) return 0;
  let sum = 0;
  for (const depth of limitSlope(depths, bandHeight)) {
    // The power 0.75 weights shallow white more. `Math.sqrt` is exact on every engine; `**` is not.
    const root = depth < maxDepth ? Math.sqrt(depth / maxDepth) : 1;
    sum += root * Math.sqrt(root);
  }
  return (maxDepth * sum) / depths.length;
}

/** The height of the zone that starts at the baseline, or `null` for the glyph's own extent. */
function getZoneHeight(font: Font, { category, script }: CharacterTraits): number | null {
  if (script === 'thai' && category === 'caselessLetter') {
    const height = resolveCharacter(font, KO_KAI).bounds?.yMax ?? 0;
    return height > 0 ? height : getThaiConsonantHeight(font.metrics);
  }
  if (category === 'lowercase') return font.metrics.xHeight;
  return category === 'uppercase' || category === 'digit' ? font.metrics.capHeight : null;
}

export function createOpticalMethod(font: Font): SpacingMethod {
  const unitScale = getUnitScale(font.metrics);
  const slant = measureSlant(font);
  const kerningGrid = {
    yMin: -KERNING_RANGE.below * font.metrics.capHeight,
    bandHeight: font.metrics.capHeight / KERNING_BANDS_PER_CAP_HEIGHT,
    bandCount: (KERNING_RANGE.below + KERNING_RANGE.above) * KERNING_BANDS_PER_CAP_HEIGHT,
  };

  function measureZone(glyph: SpacedGlyph, yMin: number, height: number, bandCount: number) {
    const grid = { yMin, bandHeight: height / bandCount, bandCount };
    const polygons = getPolygons(glyph.outline, unitScale);
    return measureBandSpaces(polygons, glyph.advanceWidth, grid, slant);
  }

  function measureSide(glyph: SpacedGlyph, side: KerningSide): SideProfile {
    const { yMin, yMax } = glyph.bounds;
    const zoneHeight = getZoneHeight(font, glyph.traits[side]);
    let height = zoneHeight ?? 0;
    let spaces = zoneHeight ? measureZone(glyph, 0, height, ZONE_BAND_COUNT)[side] : [];
    if (!spaces.some(Number.isFinite)) {
      height = Math.max(yMax - yMin, MIN_ZONE_HEIGHT * unitScale);
      spaces = measureZone(glyph, yMin, height, ZONE_BAND_COUNT)[side].filter(Number.isFinite);
    }
    const space = Math.min(...spaces);
    const depths = spaces.map((bandSpace) => bandSpace - space);
    return { space, depths, bandHeight: height / ZONE_BAND_COUNT };
  }

  const measureGlyph = memoizeByIdentity((glyph: SpacedGlyph) => ({
    left: measureSide(glyph, 'left'),
    right: measureSide(glyph, 'right'),
    outermost: measureZone(glyph, glyph.bounds.yMin, glyph.bounds.yMax - glyph.bounds.yMin, 1),
  }));

  function computeChange(glyph: SpacedGlyph, side: KerningSide, targetGap: number): number {
    const { [side]: profile, outermost } = measureGlyph(glyph);
    const gapRatio = glyph.traits[side].category === 'uppercase' ? UPPERCASE_GAP_RATIO : 1;
    const whiteDepth = computeWhiteDepth(profile, MAX_DEPTH_RATIO * targetGap);
    return Math.max(
      gapRatio * targetGap - DEPTH_WEIGHT * whiteDepth - profile.space,
      -MAX_OVERHANG_RATIO * targetGap - outermost[side][0]!,
    );
  }

  return {
    computeSideBearingChange: (glyph, { targetGap }) => ({
      left: computeChange(glyph, 'left', targetGap * unitScale),
      right: computeChange(glyph, 'right', targetGap * unitScale),
    }),

    measureKerningProfile({ outline, advanceWidth }) {
      const last = lastKerningProfiles.get(outline);
      const isCurrent =
        last?.metrics === font.metrics &&
        last.shear === slant.shear &&
        last.profile.advanceWidth === advanceWidth;
      if (isCurrent) return last.profile;
      const polygons = getPolygons(outline, unitScale);
      const spaces = measureBandSpaces(polygons, advanceWidth, kerningGrid, slant);
      // With the slope limited, one loop over equal bands also finds the diagonal distances.
      const right = limitSlope(spaces.right, kerningGrid.bandHeight);
      const profile = createKerningProfile({ left: spaces.left, right }, advanceWidth);
      lastKerningProfiles.set(outline, { metrics: font.metrics, shear: slant.shear, profile });
      return profile;
    },

    computeKerning(gap, smallerAdvanceWidth, settings) {
      const targetGap = settings.targetGap * unitScale;
      const excess = gap - MAX_GAP_RATIO * targetGap;
      const shortfall = MIN_GAP_RATIO * targetGap - gap;
      if (excess <= 0 && shortfall <= 0) return 0;
      const value =
        excess > 0
          ? -Math.min(settings.kerningStrength * excess, smallerAdvanceWidth / 2)
          : shortfall;
      return Math.abs(value) < MIN_KERNING_MAGNITUDE * unitScale ? 0 : value;
    },
  };
}
