import type { Font, FontInfo, FontMetrics } from './types';
import { validateMetric } from './validation';

/** Units per em is not among them, because `changeUnitsPerEm` scales the whole font. */
export type VerticalMetricKey = Exclude<keyof FontMetrics, 'unitsPerEm'>;
export type VerticalMetricChanges = Partial<Record<VerticalMetricKey, number>>;

export function updateFontInfo(font: Font, changes: Partial<FontInfo>): Font {
  return { ...font, info: { ...font.info, ...changes } };
}

/** Applies each change that is valid, alone or together with the others, and ignores the rest. */
export function applyValidMetrics(font: Font, changes: VerticalMetricChanges): Font {
  const keys = Object.keys(changes) as VerticalMetricKey[];
  let metrics = font.metrics;
  // The ascender and the x-height limit each other, so one may become valid in the second pass.
  for (const key of [...keys, ...keys]) {
    const candidate = { ...metrics, [key]: changes[key] };
    if (candidate[key] !== metrics[key] && !validateMetric(candidate, key)) metrics = candidate;
  }
  return metrics === font.metrics ? font : { ...font, metrics };
}
