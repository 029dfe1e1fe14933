import type { CharacterSetId } from '../characters/types';
import { addCharacterSets } from './glyph-edits';
import { inferWeightClass } from './style-names';
import type { Font, FontMetrics, ProjectId, ProjectSettings } from './types';

export const DEFAULT_STYLE_NAME = 'Regular';

export const DEFAULT_METRICS: FontMetrics = {
  unitsPerEm: 1000,
  ascender: 800,
  descender: -200,
  xHeight: 500,
  capHeight: 700,
  lineGap: 0,
};

export const DEFAULT_SETTINGS: ProjectSettings = {
  brush: { size: 64, taper: 0, smoothing: 0.5 },
  isPencilSmoothed: true,
  eraserSize: 60,
  isSnappingEnabled: true,
  isTemplateVisible: true,
  backgroundStyleId: null,
  isPairOnlyLocked: false,
  autoSpacing: { method: 'optical', targetGap: 80, kerningStrength: 0.7 },
  quickDrawCodePoint: null,
  evensOutSizes: false,
};

export interface NewFontOptions {
  readonly id: ProjectId;
  readonly familyName: string;
  readonly styleName: string;
  readonly characterSets: readonly CharacterSetId[];
  /** Milliseconds since the Unix epoch. */
  readonly timestamp: number;
  readonly metrics?: FontMetrics;
}

/** Creates a font, in a family of its own, with an empty glyph for each character of its sets. */
export function createFont(options: NewFontOptions): Font {
  const font: Font = {
    id: options.id,
    familyId: options.id,
    familyName: options.familyName,
    styleName: options.styleName,
    weightClass: inferWeightClass(options.styleName),
    italicAngle: 0,
    createdAt: options.timestamp,
    updatedAt: options.timestamp,
    characterSets: [],
    sampleText: '',
    info: { version: '1.000', designer: '', copyright: '', license: '', licenseUrl: '' },
    metrics: options.metrics ?? DEFAULT_METRICS,
    glyphs: {},
    kerning: { classes: [], pairs: {} },
    features: { ligatures: [], alternates: [], stylisticSets: [], cyclesAlternates: false },
    settings: DEFAULT_SETTINGS,
    nextGlyphNumber: 1,
  };
  return addCharacterSets(font, options.characterSets);
}
