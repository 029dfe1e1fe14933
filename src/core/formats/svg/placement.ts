/** Maps root coordinates to font units: one scale for the paste, and one baseline per row. */
import { parseProductionName } from '../../characters/production-names';
import type { FontMetrics } from '../../font/types';
import type { Transform } from '../../geometry/types';
import { getHeight, getWidth } from './extents';
import { getLetterExtent } from './letter-extents';
import { getWeightedMedian, type WeightedValue } from './median';
import type { Artwork } from './types';

/** A drawing extends at most this many ems from its origin. */
const MAX_EXTENT_IN_EMS = 8;
/** The difference of two coordinates must fit OpenType's signed 16-bit integers. */
const MAX_EXTENT_IN_UNITS = 16_000;

export interface Placement {
  /** Font units per root unit. */
  readonly scale: number;
  /** The baseline's y in root coordinates, by row index. */
  readonly baselines: readonly number[];
}

/** The user's correction of an estimated placement. */
export interface PlacementAdjustment {
  readonly sizeFactor: number;
  /** Font units by which each row moves up, by row index. */
  readonly rowShifts: Readonly<Record<number, number>>;
}

export const NO_ADJUSTMENT: PlacementAdjustment = { sizeFactor: 1, rowShifts: {} };

/** An alternate such as `a.alt` has the proportions of its base. */
export function getArtworkCodePoint({ target }: Artwork): number | null {
  return target && (target.codePoint ?? parseProductionName(target.name.split('.')[0]!));
}

/** Takes the medians that fit the drawings to the guides. `artworks` must not be empty. */
export function estimatePlacement(artworks: readonly Artwork[], metrics: FontMetrics): Placement {
  const samples = artworks.map((artwork) => ({
    ...artwork,
    extent: getLetterExtent(getArtworkCodePoint(artwork), metrics),
  }));
  const scale = getWeightedMedian(
    samples.map(({ bounds, extent }) => ({
      value: (extent.top - extent.bottom) / getHeight(bounds),
      weight: extent.heightWeight,
    })),
  );
  const rows: WeightedValue[][] = [];
  for (const { bounds, extent, rowIndex } of samples) {
    rows[rowIndex] ??= [];
    rows[rowIndex].push({
      value: bounds.yMax + extent.bottom / scale,
      weight: extent.bottomWeight,
    });
  }
  return { scale, baselines: rows.map(getWeightedMedian) };
}

export function adjustPlacement(placement: Placement, adjustment: PlacementAdjustment): Placement {
  const scale = placement.scale * adjustment.sizeFactor;
  const baselines = placement.baselines.map(
    (baseline, rowIndex) => baseline + (adjustment.rowShifts[rowIndex] ?? 0) / scale,
  );
  return { scale, baselines };
}

/** Flips y and puts the left edge at x = 0. A drawing too large for a font is scaled down. */
export function getArtworkTransform(
  { bounds, rowIndex }: Artwork,
  placement: Placement,
  metrics: FontMetrics,
): Transform {
  const baseline = placement.baselines[rowIndex] ?? bounds.yMax;
  const extent = Math.max(getWidth(bounds), baseline - bounds.yMin, bounds.yMax - baseline);
  const maxExtent = Math.min(MAX_EXTENT_IN_EMS * metrics.unitsPerEm, MAX_EXTENT_IN_UNITS);
  const scale = Math.min(placement.scale, maxExtent / extent);
  return [scale, 0, 0, -scale, -bounds.xMin * scale, baseline * scale];
}
