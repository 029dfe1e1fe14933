/** The Classic method: eight bands from the baseline to the cap height. See docs/spacing.md. */
import type { Font } from '../font/types';
import { getUnitScale } from '../font/units';
import { memoizeByIdentity } from '../runtime/memoize';
import {
  computeMean,
  createKerningProfile,
  getPolygons,
  measureBandSpaces,
  NO_SLANT,
} from './bands';
import type { SpacedGlyph, SpacingMethod } from './types';

const BAND_COUNT = 8;

function computeChange(spaces: readonly number[], sideBearing: number, targetGap: number): number {
  const edgeDistances = spaces.filter(Number.isFinite).map((space) => space - sideBearing);
  const meanEdgeDistance = edgeDistances.length === 0 ? 0 : computeMean(edgeDistances);
  return targetGap - meanEdgeDistance / 2 - sideBearing;
}

export function createClassicMethod({ metrics }: Font): SpacingMethod {
  const unitScale = getUnitScale(metrics);
  const grid = { yMin: 0, bandHeight: metrics.capHeight / BAND_COUNT, bandCount: BAND_COUNT };
  const getSpaces = memoizeByIdentity(({ outline, advanceWidth }: SpacedGlyph) =>
    measureBandSpaces(getPolygons(outline, unitScale), advanceWidth, grid, NO_SLANT),
  );
  return {
    computeSideBearingChange(glyph, { targetGap }) {
      const { left, right } = getSpaces(glyph);
      return {
        left: computeChange(left, glyph.bounds.xMin, targetGap * unitScale),
        right: computeChange(right, glyph.advanceWidth - glyph.bounds.xMax, targetGap * unitScale),
      };
    },
    measureKerningProfile: memoizeByIdentity((glyph: SpacedGlyph) =>
      createKerningProfile(getSpaces(glyph), glyph.advanceWidth),
    ),
    computeKerning: (gap, _smallerAdvanceWidth, { targetGap, kerningStrength }) =>
      -kerningStrength * (gap - targetGap * unitScale),
  };
}
