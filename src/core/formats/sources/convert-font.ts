import { CHARACTER_SETS } from '../../characters/character-sets';
import { CHARACTER_SET_IDS, type CharacterSetId } from '../../characters/types';
import { createFont, DEFAULT_METRICS } from '../../font/create-font';
import { inferWeightClass, REGULAR_WEIGHT_CLASS } from '../../font/style-names';
import type { Features, Font, FontMetrics, Glyph, GlyphId, GlyphKind } from '../../font/types';
import { MAX_UNITS_PER_EM, MIN_UNITS_PER_EM } from '../../font/validation';
import { clamp } from '../../runtime/clamp';
import { scaleProgress, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { MAX_FONT_GLYPH_COUNT } from '../limits';
import { convertFeatures } from './convert-features';
import { convertGlyphs } from './convert-glyphs';
import { convertKerning } from './convert-kerning';
import { addNote, type ImportNotes } from './import-notes';
import { MAX_COORDINATE, RESERVED_KEYS } from './limits';
import type { SourceFont, SourceMaster } from './types';

export type ProjectIdentity = Pick<Font, 'id' | 'familyId' | 'createdAt'>;

const MAX_ITALIC_ANGLE = 45;

function convertMetrics(metrics: SourceFont['metrics'], notes: ImportNotes): FontMetrics {
  const unitsPerEm = Math.round(metrics.unitsPerEm ?? DEFAULT_METRICS.unitsPerEm);
  if (unitsPerEm < MIN_UNITS_PER_EM || unitsPerEm > MAX_UNITS_PER_EM) {
    throw new UserError(
      `This font has ${unitsPerEm} units per em`,
      `Change that to a value from ${MIN_UNITS_PER_EM} to ${MAX_UNITS_PER_EM} and retry.`,
    );
  }
  const convert = (key: keyof FontMetrics, label: string, min: number, max: number) => {
    const value = metrics[key] ?? (DEFAULT_METRICS[key] * unitsPerEm) / DEFAULT_METRICS.unitsPerEm;
    const result = clamp(Math.round(value), min, max) + 0;
    if (metrics[key] !== undefined && result !== value) addNote(notes, 'adjustedValues', label);
    return result;
  };
  const ascender = convert('ascender', 'ascender', 2, MAX_COORDINATE);
  return {
    unitsPerEm,
    ascender,
    descender: convert('descender', 'descender', -MAX_COORDINATE, 0),
    xHeight: convert('xHeight', 'x-height', 1, ascender - 1),
    capHeight: convert('capHeight', 'cap height', 1, MAX_COORDINATE),
    lineGap: convert('lineGap', 'line gap', 0, MAX_COORDINATE),
  };
}

/** Editors write 400 by default, also for a style named Heavy. */
function chooseWeightClass(weightClass: number | undefined, styleName: string): number {
  const isStated = weightClass !== undefined && weightClass !== REGULAR_WEIGHT_CLASS;
  return isStated && weightClass >= 1 && weightClass <= 1000
    ? Math.round(weightClass)
    : inferWeightClass(styleName);
}

/** The sets for which the font has more than half of the characters that Latin lacks. */
function detectCharacterSets(glyphs: readonly Glyph[]): CharacterSetId[] {
  const present = new Set(glyphs.map((glyph) => glyph.codePoint));
  const latin = new Set(CHARACTER_SETS.latin.codePoints);
  return CHARACTER_SET_IDS.filter((id) => {
    const own = CHARACTER_SETS[id].codePoints.filter((one) => id === 'latin' || !latin.has(one));
    return own.filter((codePoint) => present.has(codePoint)).length > own.length / 2;
  });
}

function indexGlyphKinds(features: Features): Map<GlyphId, GlyphKind> {
  const kinds = new Map<GlyphId, GlyphKind>();
  const alternateIds = [
    ...features.alternates.flatMap((list) => list.alternateIds),
    ...features.stylisticSets.flatMap((set) => Object.values(set.substitutions)),
  ];
  for (const glyphId of alternateIds) kinds.set(glyphId, 'alternate');
  for (const { glyphId } of features.ligatures) kinds.set(glyphId, 'ligature');
  return kinds;
}

function checkMaster({ fileName, glyphCount, source }: SourceMaster): void {
  if (glyphCount > MAX_FONT_GLYPH_COUNT) {
    throw new UserError(`${fileName} has more glyphs than a font can hold`);
  }
  const reservedAxis = source?.designspace.axes.find(({ name }) => RESERVED_KEYS.includes(name));
  if (reservedAxis) {
    throw new UserError(`An axis is named “${reservedAxis.name}”`, 'Rename that axis and retry.');
  }
}

/** Reads one master into the model, and adds what it leaves out or changes to `notes`. */
export function* importMaster(
  master: SourceMaster,
  identity: ProjectIdentity,
  notes: ImportNotes,
): Task<Font> {
  checkMaster(master);
  const source = yield* scaleProgress(master.readFont(notes), 0, 0.8);
  const metrics = convertMetrics(source.metrics, notes);
  const byName = yield* scaleProgress(convertGlyphs(source.glyphs, notes), 0.8, 0.92);
  const kerning = yield* scaleProgress(convertKerning(source, byName, notes), 0.92, 0.96);
  const features = yield* scaleProgress(
    convertFeatures(source.featureCode, byName, notes),
    0.96,
    1,
  );

  const kinds = indexGlyphKinds(features);
  const glyphs: Record<GlyphId, Glyph> = {};
  for (const glyph of byName.values()) {
    const kind = glyph.codePoint === null ? kinds.get(glyph.id) : undefined;
    glyphs[glyph.id] = kind ? { ...glyph, kind } : glyph;
  }
  const italicAngle = clamp(source.italicAngle, -MAX_ITALIC_ANGLE, MAX_ITALIC_ANGLE);
  if (italicAngle !== source.italicAngle) addNote(notes, 'adjustedValues', 'italic angle');

  const { familyName, styleName } = master;
  const { id, familyId, createdAt: timestamp } = identity;
  return {
    ...createFont({ id, familyName, styleName, characterSets: [], timestamp, metrics }),
    familyId,
    weightClass: chooseWeightClass(source.weightClass, styleName),
    italicAngle: italicAngle + 0,
    characterSets: detectCharacterSets(Object.values(glyphs)),
    info: source.info,
    glyphs,
    kerning,
    features,
    nextGlyphNumber: byName.size + 1,
    ...(master.source && { source: master.source }),
  };
}
