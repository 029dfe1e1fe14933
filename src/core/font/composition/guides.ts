import { getScript } from '../../characters/properties';
import type { Bounds } from '../../geometry/types';
import type { Font, FontMetrics, Glyph } from '../types';
import { findBaseCodePoint } from './base-character';

/** Fractions of the em. The kana frame is the usual ideographic em box. */
const KANA_FRAME_BOTTOM = -0.12;
const KANA_FRAME_MARGIN = 0.08;
const THAI_MARK_HEIGHT = 0.24;

export interface GuideLine {
  readonly id:
    | 'ascender'
    | 'capHeight'
    | 'xHeight'
    | 'baseline'
    | 'descender'
    | 'upperVowels'
    | 'consonantHeight'
    | 'lowerVowels';
  readonly label: string;
  readonly y: number;
}

export interface KanaFrame {
  /** The em square. */
  readonly outer: Bounds;
  /** The square that a full-size kana fills. */
  readonly inner: Bounds;
}

export interface Guides {
  /** Top to bottom. */
  readonly lines: readonly GuideLine[];
  /** Set for kana, whose advance is fixed at one em. */
  readonly frame: KanaFrame | null;
}

/** Thai consonants stand a little above the Latin x-height. */
export function getThaiConsonantHeight({ xHeight, capHeight }: FontMetrics): number {
  return Math.round(xHeight + (capHeight - xHeight) / 4);
}

export function getKanaFrame({ unitsPerEm }: FontMetrics): KanaFrame {
  const bottom = Math.round(KANA_FRAME_BOTTOM * unitsPerEm);
  const createSquare = (margin: number): Bounds => ({
    xMin: margin,
    yMin: bottom + margin,
    xMax: unitsPerEm - margin,
    yMax: bottom + unitsPerEm - margin,
  });
  return {
    outer: createSquare(0),
    inner: createSquare(Math.round(KANA_FRAME_MARGIN * unitsPerEm)),
  };
}

const BASELINE: GuideLine = { id: 'baseline', label: 'Baseline', y: 0 };

function listLatinLines(metrics: FontMetrics): GuideLine[] {
  return [
    { id: 'ascender', label: 'Ascender', y: metrics.ascender },
    { id: 'capHeight', label: 'Cap height', y: metrics.capHeight },
    { id: 'xHeight', label: 'x-height', y: metrics.xHeight },
    BASELINE,
    { id: 'descender', label: 'Descender', y: metrics.descender },
  ];
}

function listThaiLines(metrics: FontMetrics): GuideLine[] {
  const consonantHeight = getThaiConsonantHeight(metrics);
  const markHeight = Math.round(THAI_MARK_HEIGHT * metrics.unitsPerEm);
  return [
    { id: 'upperVowels', label: 'Upper marks', y: consonantHeight + markHeight },
    { id: 'consonantHeight', label: 'Consonant height', y: consonantHeight },
    BASELINE,
    { id: 'lowerVowels', label: 'Lower vowels', y: -markHeight },
  ];
}

/** The guides of the glyph's script. An alternate has those of its base. */
export function getGuides(font: Font, glyph: Glyph): Guides {
  const codePoint = findBaseCodePoint(font, glyph);
  const script = codePoint === null ? 'latin' : getScript(codePoint);
  if (script === 'kana') return { lines: [BASELINE], frame: getKanaFrame(font.metrics) };
  const listLines = script === 'thai' ? listThaiLines : listLatinLines;
  return { lines: listLines(font.metrics), frame: null };
}
