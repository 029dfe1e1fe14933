import { getBareCharacter } from '../../characters/normalization';
import { getScript } from '../../characters/properties';
import type { Outline } from '../../geometry/types';
import type { Anchors } from '../resolved-types';
import type { FontMetrics } from '../types';
import { getUnitScale } from '../units';
import { findMarkAnchorName } from './attachment';
import { computeKanaBaseAnchors, computeVoicingMarkAnchors } from './kana-anchors';
import { computeLatinBaseAnchors, computeLatinMarkAnchors } from './latin-anchors';
import { sampleOutline, type OutlineSamples } from './outline-samples';
import { createDotRemover, isSoftDotted } from './remove-parts';
import { computeThaiBaseAnchors, computeThaiMarkAnchors } from './thai-anchors';

function computeMarkAnchors(
  samples: OutlineSamples,
  codePoint: number | null,
  metrics: FontMetrics,
): Anchors {
  const { bounds } = samples;
  const drawnSide = bounds.yMin + bounds.yMax < 0 ? 'bottom' : 'top';
  const anchorName = (codePoint === null ? null : findMarkAnchorName(codePoint)) ?? drawnSide;
  if (anchorName === 'voicing') return computeVoicingMarkAnchors(bounds);
  return codePoint !== null && getScript(codePoint) === 'thai'
    ? computeThaiMarkAnchors(bounds, anchorName === 'top', getUnitScale(metrics))
    : computeLatinMarkAnchors(samples, anchorName, metrics);
}

/** `codePoint` is the character that the outline depicts, which selects the script's rules. */
export function computeDefaultAnchors(
  outline: Outline,
  codePoint: number | null,
  isMark: boolean,
  metrics: FontMetrics,
): Anchors {
  if (outline.length === 0) return {};
  const unitScale = getUnitScale(metrics);
  // An accent replaces the dot of i and j, so their anchors ignore it.
  const body = isSoftDotted(codePoint) ? createDotRemover(outline, metrics)(outline) : outline;
  const samples = sampleOutline(body, unitScale);
  if (isMark) return computeMarkAnchors(samples, codePoint, metrics);
  if (codePoint === null) return computeLatinBaseAnchors(samples, null, metrics);
  switch (getScript(codePoint)) {
    case 'thai':
      return computeThaiBaseAnchors(samples, codePoint, unitScale);
    case 'kana':
      return computeKanaBaseAnchors(samples, metrics);
    default:
      return computeLatinBaseAnchors(samples, getBareCharacter(codePoint), metrics);
  }
}
