/** First drafts of letters that Unicode does not decompose, such as ø and æ, for the user to refine. */
import { listCodePoints } from '../../characters/code-points';
import { strokePath } from '../../geometry/stroke-path';
import { createTranslation } from '../../geometry/transform';
import type { Point } from '../../geometry/types';
import { updateGlyph } from '../glyph-edits';
import { getGlyph } from '../glyph-lookup';
import { resolveCharacter } from '../resolve-glyph';
import type { ResolvedGlyph } from '../resolved-types';
import { createShapes } from '../shapes';
import type { Font, FontMetrics, GlyphId } from '../types';
import { getUnitScale } from '../units';
import { appendPlacedGlyphs } from './decompose';
import { interpolateHeight, measureRegion, sampleOutline } from './outline-samples';
import { measureStrokeWidth } from '../../geometry/stroke-width';

type Bar = readonly [start: Point, end: Point];
type ListBars = (letter: ResolvedGlyph, metrics: FontMetrics) => Bar[];

interface Starter {
  readonly letters: string;
  /** `joined` letters share a stem, and `overlaid` ones share their origin. */
  readonly arrangement?: 'joined' | 'overlaid';
  /** Straight strokes that are added to the first letter. */
  readonly listBars?: ListBars;
}

/** Units per 1000 em: how far a bar sticks out of its letter, and the band in which a stem is found. */
const BAR_OVERHANG = 80;
const STEM_BAND_HEIGHT = 30;

const listSlash: ListBars = ({ bounds }, metrics) => {
  const { xMin, yMin, xMax, yMax } = bounds!;
  const overhang = (BAR_OVERHANG / 2) * getUnitScale(metrics);
  return [
    [
      { x: xMin + overhang, y: yMin - overhang },
      { x: xMax - overhang, y: yMax + overhang },
    ],
  ];
};

const listVerticalBar: ListBars = ({ bounds }, metrics) => {
  const { xMin, yMin, xMax, yMax } = bounds!;
  const overhang = BAR_OVERHANG * getUnitScale(metrics);
  const x = xMin + 0.55 * (xMax - xMin);
  return [
    [
      { x, y: yMin - overhang },
      { x, y: yMax + overhang },
    ],
  ];
};

/** Bars across the leftmost stem at each fraction of the letter's height. */
function crossStem(heightFractions: readonly number[], rightReach: number, slope = 0): ListBars {
  return ({ outline, bounds }, metrics) => {
    const unitScale = getUnitScale(metrics);
    const samples = sampleOutline(outline, unitScale);
    const strokeWidth = measureStrokeWidth(outline, unitScale);
    return heightFractions.map((fraction) => {
      const y = interpolateHeight(bounds!, fraction);
      const stem = measureRegion(
        samples,
        (point) => Math.abs(point.y - y) <= STEM_BAND_HEIGHT * unitScale,
      );
      const left = -BAR_OVERHANG * unitScale - strokeWidth / 2;
      const right = rightReach * unitScale + strokeWidth / 2;
      const x = stem.xMin + strokeWidth / 2;
      return [
        { x: x + left, y: y + slope * left },
        { x: x + right, y: y + slope * right },
      ];
    });
  };
}

const listDongBars: ListBars = (letter, metrics) => {
  const { xMin, xMax, yMin } = letter.bounds!;
  const unitScale = getUnitScale(metrics);
  const y = yMin - BAR_OVERHANG * unitScale;
  const inset = measureStrokeWidth(letter.outline, unitScale) / 2;
  return [
    ...crossStem([0.84], BAR_OVERHANG)(letter, metrics),
    [
      { x: xMin + inset, y },
      { x: xMax - inset, y },
    ],
  ];
};

const STARTERS: Readonly<Record<string, Starter>> = {
  ø: { letters: 'o', listBars: listSlash },
  Ø: { letters: 'O', listBars: listSlash },
  đ: { letters: 'd', listBars: crossStem([0.84], BAR_OVERHANG) },
  Đ: { letters: 'D', listBars: crossStem([0.5], 150) },
  Ð: { letters: 'D', listBars: crossStem([0.5], 150) },
  ħ: { letters: 'h', listBars: crossStem([0.84], 150) },
  ł: { letters: 'l', listBars: crossStem([0.55], BAR_OVERHANG, 0.6) },
  Ł: { letters: 'L', listBars: crossStem([0.5], 150, 0.6) },
  '₫': { letters: 'd', listBars: listDongBars },
  '€': { letters: 'C', listBars: crossStem([0.41, 0.59], 260) },
  '¥': { letters: 'Y', listBars: crossStem([0.22, 0.38], BAR_OVERHANG) },
  '¢': { letters: 'c', listBars: listVerticalBar },
  $: { letters: 'S', listBars: listVerticalBar },
  æ: { letters: 'ae', arrangement: 'joined' },
  Æ: { letters: 'AE', arrangement: 'joined' },
  œ: { letters: 'oe', arrangement: 'joined' },
  Œ: { letters: 'OE', arrangement: 'joined' },
  þ: { letters: 'pb', arrangement: 'overlaid' },
};

/** A bar is a little lighter than the letter's strokes. */
const BAR_WIDTH_RATIO = 0.9;

function findStarter(font: Font, glyphId: GlyphId): Starter | undefined {
  const { codePoint } = getGlyph(font, glyphId);
  return codePoint === null ? undefined : STARTERS[String.fromCodePoint(codePoint)];
}

/** The letters that `startFromParts` copies; empty when the glyph cannot start from parts. */
export function listStarterParts(font: Font, glyphId: GlyphId): number[] {
  return listCodePoints(findStarter(font, glyphId)?.letters ?? '');
}

/** The shift of `second` that lays its left stroke on the right stroke of `first` at mid-height. */
function findJoinOffset(first: ResolvedGlyph, second: ResolvedGlyph, unitScale: number): number {
  const measureMiddle = ({ outline, bounds }: ResolvedGlyph) =>
    measureRegion(
      sampleOutline(outline, unitScale),
      ({ y }) => y >= interpolateHeight(bounds!, 0.4) && y <= interpolateHeight(bounds!, 0.6),
    );
  return (
    measureMiddle(first).xMax -
    measureStrokeWidth(first.outline, unitScale) -
    measureMiddle(second).xMin
  );
}

/** Copies the letters of `listStarterParts`, which must all have an outline, into the glyph. */
export function startFromParts(font: Font, glyphId: GlyphId): Font {
  const letters = listStarterParts(font, glyphId).map((codePoint) =>
    resolveCharacter(font, codePoint),
  );
  if (letters.length === 0 || letters.some(({ bounds }) => !bounds)) {
    throw new Error(`glyphId must name a glyph whose starter parts are drawn, received ${glyphId}`);
  }
  const { arrangement, listBars } = findStarter(font, glyphId)!;
  const unitScale = getUnitScale(font.metrics);
  const [first, second] = letters as [ResolvedGlyph, ResolvedGlyph?];
  const secondX = !second
    ? 0
    : Math.round(
        arrangement === 'joined'
          ? findJoinOffset(first, second, unitScale)
          : first.bounds!.xMin - second.bounds!.xMin,
      );
  const placedGlyphs = letters.map((glyph, index) => ({
    glyph,
    transform: createTranslation(index * secondX, 0),
  }));

  const width = BAR_WIDTH_RATIO * measureStrokeWidth(first.outline, unitScale);
  const barShapes = (listBars?.(first, font.metrics) ?? []).flatMap((ends) => {
    const path = { closed: false, points: ends.map((end) => ({ ...end, type: 'on' as const })) };
    return createShapes(
      strokePath([path], { width, cap: 'round', join: 'round', miterLimit: 1 }, unitScale),
    );
  });
  return updateGlyph(font, glyphId, (glyph) => {
    const { layers } = appendPlacedGlyphs(glyph, placedGlyphs);
    const topLayer = layers[layers.length - 1]!;
    return {
      ...glyph,
      layers: [...layers.slice(0, -1), { ...topLayer, shapes: [...topLayer.shapes, ...barShapes] }],
      advanceWidth: Math.max(first.advanceWidth, secondX + (second?.advanceWidth ?? 0)),
    };
  });
}
