import type { FontMetrics } from './types';

/** Sizes, tolerances and clamps are stated for this many units per em. */
const REFERENCE_UNITS_PER_EM = 1000;

/** The factor that converts units per 1000 em to the font's units. */
export function getUnitScale(metrics: FontMetrics): number {
  return metrics.unitsPerEm / REFERENCE_UNITS_PER_EM;
}
