/** Punctuation derived from other punctuation. Each result keeps its source's side bearings. */
import { getBoundsCenter } from '../../geometry/bounds';
import {
  composeTransforms,
  createScaling,
  createShear,
  createTranslation,
  transformOutline,
  translateOutline,
} from '../../geometry/transform';
import type { Outline, Transform } from '../../geometry/types';
import { clamp } from '../../runtime/clamp';
import type { ResolvedGlyph } from '../resolved-types';
import type { FontMetrics } from '../types';
import { getUnitScale } from '../units';
import { deriveGeometry, type GlyphGeometry } from './glyph-geometry';

/** dx / dy of a closing quote. An opening quote leans the other way. */
const QUOTE_SLOPE = 0.3;
/** The share of a low quote's height that lies above the baseline. */
const LOW_QUOTE_RISE = 0.45;
/** An ellipsis is spaced like three periods, but within these multiples of the period's width. */
const MIN_ELLIPSIS_PITCH = 1.5;
const MAX_ELLIPSIS_PITCH = 4;
/** Units per 1000 em. */
const SPACING_ACCENT_SIDE_BEARING = 60;

/** Applies `transform`, then restores the source's side bearings. */
function deriveTransformed(source: ResolvedGlyph, transform: Transform): GlyphGeometry {
  const before = source.bounds!;
  const after = deriveGeometry(source, (outline) => transformOutline(outline, transform)).bounds!;
  const aligned = composeTransforms(transform, createTranslation(before.xMin - after.xMin, 0));
  const widthChange = after.xMax - after.xMin - (before.xMax - before.xMin);
  const advanceWidth = source.advanceWidth + widthChange;
  return deriveGeometry(source, (outline) => transformOutline(outline, aligned), advanceWidth);
}

export function deriveQuote(
  source: ResolvedGlyph,
  form: 'opening' | 'closing' | 'low',
): GlyphGeometry {
  const bounds = source.bounds!;
  if (form === 'opening') {
    const halfTurn = createScaling(-1, -1, getBoundsCenter(bounds));
    return deriveTransformed(source, composeTransforms(halfTurn, createShear(-QUOTE_SLOPE)));
  }
  const drop = form === 'low' ? bounds.yMax - LOW_QUOTE_RISE * (bounds.yMax - bounds.yMin) : 0;
  return deriveTransformed(
    source,
    composeTransforms(createShear(QUOTE_SLOPE), createTranslation(0, -drop)),
  );
}

/** ¡ and ¿: a half turn, with the dot at the x-height. */
export function deriveInverted(source: ResolvedGlyph, metrics: FontMetrics): GlyphGeometry {
  const center = { x: 0, y: (source.bounds!.yMin + metrics.xHeight) / 2 };
  return deriveTransformed(source, createScaling(-1, -1, center));
}

/** Stretches the middle of the hyphen, so that its ends and its thickness stay as drawn. */
export function deriveDash(
  hyphen: ResolvedGlyph,
  minWidth: number,
  minRatio: number,
): GlyphGeometry {
  const { xMin, xMax, yMin, yMax } = hyphen.bounds!;
  const width = xMax - xMin;
  const extension = Math.round(Math.max(minWidth, width * minRatio) - width);
  const endLength = Math.min((yMax - yMin) / 2, width / 3);
  const stretchX = (x: number) =>
    x + extension * clamp((x - xMin - endLength) / (width - 2 * endLength), 0, 1);
  const stretch = (outline: Outline) =>
    outline.map(({ closed, points }) => ({
      closed,
      points: points.map((point) => ({ ...point, x: stretchX(point.x) })),
    }));
  return deriveGeometry(hyphen, stretch, hyphen.advanceWidth + extension);
}

export function deriveEllipsis(period: ResolvedGlyph): GlyphGeometry {
  const width = period.bounds!.xMax - period.bounds!.xMin;
  const pitch = Math.round(
    clamp(period.advanceWidth, MIN_ELLIPSIS_PITCH * width, MAX_ELLIPSIS_PITCH * width),
  );
  const repeat = (outline: Outline) =>
    [0, 1, 2].flatMap((index) => translateOutline(outline, index * pitch, 0));
  return deriveGeometry(period, repeat, period.advanceWidth + 2 * pitch);
}

/** The mark alone, where it would stand on a lowercase letter. */
export function deriveSpacingAccent(mark: ResolvedGlyph, metrics: FontMetrics): GlyphGeometry {
  const { xMin, xMax, yMin } = mark.bounds!;
  const sideBearing = SPACING_ACCENT_SIDE_BEARING * getUnitScale(metrics);
  const { _top, _cedilla, _ogonek } = mark.anchors;
  const rise = _top ? metrics.xHeight - _top.y : -((_cedilla ?? _ogonek)?.y ?? yMin);
  const move = (outline: Outline) => translateOutline(outline, sideBearing - xMin, rise);
  return deriveGeometry(mark, move, xMax - xMin + 2 * sideBearing);
}
