/** Letters without one of their parts, and Thai sara am in both directions. */
import { translateOutline } from '../../geometry/transform';
import type { Outline } from '../../geometry/types';
import type { ResolvedGlyph } from '../resolved-types';
import type { FontMetrics } from '../types';
import { getUnitScale } from '../units';
import { findAttachment } from './attachment';
import {
  createResolvedGlyph,
  deriveGeometry,
  deriveSubstituteGeometry,
  translateGeometry,
  ZERO_OFFSET,
  type GlyphGeometry,
} from './glyph-geometry';
import { mergeGeometry } from './merge-geometry';
import { createDotRemover, splitSaraAm } from './remove-parts';
import { STEM_INSET } from './thai-anchors';

/** Units per 1000 em. */
const THAI_SIDE_BEARING = 55;
const SARA_AA_LEFT_SIDE_BEARING = 30;

/** The letter's anchors already ignore its dot, so moving them in i also moves the accent of í. */
export function deriveDotless(letter: ResolvedGlyph, metrics: FontMetrics): GlyphGeometry {
  return {
    ...deriveSubstituteGeometry(letter, createDotRemover(letter.outline, metrics)),
    getAnchors: () => letter.anchors,
  };
}

/** The dotless form of a letter that has no character for it, such as an alternate of i. */
export function createDotlessGlyph(letter: ResolvedGlyph, metrics: FontMetrics): ResolvedGlyph {
  const identity = {
    id: `${letter.id}.dotless`,
    name: `${letter.name}.dotless`,
    codePoint: null,
    isMark: false,
  };
  return createResolvedGlyph(identity, 'built', deriveDotless(letter, metrics));
}

/** Nikhahit reaches back to where a preceding consonant as tall as sara aa has its anchor. */
export function deriveSaraAm(
  saraAa: ResolvedGlyph,
  nikhahit: ResolvedGlyph,
  metrics: FontMetrics,
): GlyphGeometry {
  const unitScale = getUnitScale(metrics);
  const top = {
    x: -Math.round((THAI_SIDE_BEARING + STEM_INSET) * unitScale),
    y: Math.round(saraAa.bounds!.yMax),
  };
  const offset = findAttachment({ top }, nikhahit.anchors)?.offset ?? ZERO_OFFSET;
  const parts = [translateGeometry(saraAa, ZERO_OFFSET), translateGeometry(nikhahit, offset)];
  return {
    ...mergeGeometry(parts, saraAa.advanceWidth, unitScale),
    construction: { kind: 'derived', sources: [saraAa, nikhahit], sharesSpacing: true },
  };
}

/** A drawn sara am may hold its ring inside its advance, so sara aa gets side bearings of its own. */
export function extractSaraAa(saraAm: ResolvedGlyph, metrics: FontMetrics): GlyphGeometry {
  const unitScale = getUnitScale(metrics);
  const { keepBody } = splitSaraAm(saraAm.outline, metrics);
  const { xMin, xMax } = deriveGeometry(saraAm, keepBody).bounds ?? saraAm.bounds!;
  const shift = SARA_AA_LEFT_SIDE_BEARING * unitScale - xMin;
  const extract = (outline: Outline) => translateOutline(keepBody(outline), shift, 0);
  return deriveGeometry(saraAm, extract, xMax + shift + THAI_SIDE_BEARING * unitScale);
}

export function extractNikhahit(saraAm: ResolvedGlyph, metrics: FontMetrics): GlyphGeometry {
  return deriveGeometry(saraAm, splitSaraAm(saraAm.outline, metrics).keepTop);
}
