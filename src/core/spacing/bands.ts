/** Measures the left and right edges of an outline in horizontal bands. */
import { flattenContour } from '../geometry/flatten';
import type { Outline, Point } from '../geometry/types';
import { memoizeByIdentity } from '../runtime/memoize';
import type { KerningProfile } from './types';

/** Units per 1000 em. Side bearings are whole units, so a finer polygon changes nothing. */
const FLATTENING_TOLERANCE = 0.5;

export interface BandGrid {
  readonly yMin: number;
  readonly bandHeight: number;
  readonly bandCount: number;
}

/** Measuring replaces x with `x - shear * (y - pivotY)`, which makes slanted stems upright. */
export interface Slant {
  readonly shear: number;
  readonly pivotY: number;
}

export const NO_SLANT: Slant = { shear: 0, pivotY: 0 };

export type Polygon = readonly Point[];

/** Per band, the distance to the outline from each end of the advance; `Infinity` when empty. */
export interface BandSpaces {
  readonly left: number[];
  readonly right: number[];
}

const getPolygonCache = memoizeByIdentity<Outline, Map<number, Polygon[]>>(() => new Map());

export function getPolygons(outline: Outline, unitScale: number): readonly Polygon[] {
  const cache = getPolygonCache(outline);
  const polygons =
    cache.get(unitScale) ??
    outline.map((contour) => flattenContour(contour, FLATTENING_TOLERANCE * unitScale));
  cache.set(unitScale, polygons);
  return polygons;
}

/**
 * A band's edge is the outermost outline point inside the band. Outline that only touches the
 * boundary of a band does not count for it.
 */
export function measureBandSpaces(
  polygons: readonly Polygon[],
  advanceWidth: number,
  { yMin, bandHeight, bandCount }: BandGrid,
  { shear, pivotY }: Slant,
): BandSpaces {
  const left = new Array<number>(bandCount).fill(Infinity);
  const right = new Array<number>(bandCount).fill(Infinity);
  for (const polygon of polygons) {
    for (let index = 0; index < polygon.length; index++) {
      const start = polygon[index === 0 ? polygon.length - 1 : index - 1]!;
      const end = polygon[index]!;
      // The adjoining edges cover the ends of a horizontal edge.
      if (start.y === end.y) continue;
      const lower = start.y < end.y ? start : end;
      const upper = start.y < end.y ? end : start;
      // Heights are in bands from here on.
      const lowerY = (lower.y - yMin) / bandHeight;
      const upperY = (upper.y - yMin) / bandHeight;
      const lowerX = lower.x - shear * (lower.y - pivotY);
      const slope = (upper.x - shear * (upper.y - pivotY) - lowerX) / (upperY - lowerY);
      const endBand = upperY < bandCount ? upperY : bandCount;
      for (let band = lowerY > 0 ? Math.floor(lowerY) : 0; band < endBand; band++) {
        const entryX = band > lowerY ? lowerX + slope * (band - lowerY) : lowerX;
        const exitX = lowerX + slope * ((band + 1 < upperY ? band + 1 : upperY) - lowerY);
        const leftSpace = slope > 0 ? entryX : exitX;
        const rightSpace = advanceWidth - (slope > 0 ? exitX : entryX);
        if (leftSpace < left[band]!) left[band] = leftSpace;
        if (rightSpace < right[band]!) right[band] = rightSpace;
      }
    }
  }
  return { left, right };
}

/** Limits how fast `values` grow: each becomes the minimum of `values[j] + |i - j| * step`. */
export function limitSlope(values: readonly number[], step: number): number[] {
  const limited = values.slice();
  for (let index = 1; index < limited.length; index++) {
    const limit = limited[index - 1]! + step;
    if (limit < limited[index]!) limited[index] = limit;
  }
  for (let index = limited.length - 2; index >= 0; index--) {
    const limit = limited[index + 1]! + step;
    if (limit < limited[index]!) limited[index] = limit;
  }
  return limited;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function createKerningProfile(spaces: BandSpaces, advanceWidth: number): KerningProfile {
  const isOccupied = spaces.left.map(Number.isFinite);
  return {
    advanceWidth,
    firstBand: Math.max(isOccupied.indexOf(true), 0),
    lastBand: isOccupied.lastIndexOf(true),
    leftSpaces: spaces.left,
    rightSpaces: spaces.right,
  };
}

/** The smallest distance between two adjacent glyphs; `Infinity` when they share no band. */
export function measureGap(first: KerningProfile, second: KerningProfile): number {
  if (first.lastBand < second.firstBand || second.lastBand < first.firstBand) return Infinity;
  const { rightSpaces } = first;
  const { leftSpaces, lastBand } = second;
  let gap = Infinity;
  for (let band = second.firstBand; band <= lastBand; band++) {
    const bandGap = rightSpaces[band]! + leftSpaces[band]!;
    if (bandGap < gap) gap = bandGap;
  }
  return gap;
}
