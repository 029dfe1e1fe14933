/** Reads one master's layer of every glyph. */
import { scaleProgress, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { addNote, type ImportNotes } from '../sources/import-notes';
import { isCombiningGlyph } from '../sources/name-parts';
import {
  createDictionary,
  getDictionary,
  getString,
  listDictionaries,
  listStrings,
  requireNumber,
  SAVE_AGAIN_ADVICE,
  type Dictionary,
} from '../sources/plist-values';
import type { SourceGlyph } from '../sources/types';
import type { GlyphsDocument } from './document';
import { createAnchorResolver } from './inherit-anchors';
import { readLayer } from './read-layer';

/** The two differ when a master links its metrics to another one. */
interface MasterIds {
  readonly outlines: unknown;
  readonly metrics: unknown;
}

const EDITOR_DATA_KEY = /^(color|note|tags|userData|metric[A-Z]\w*|\w+MetricsKey)$/;

/** Format 3 writes decimal numbers, and format 2 hexadecimal ones joined by commas. */
function readCodePoints(glyph: Dictionary, name: string, formatVersion: number): number[] {
  const texts = getString(glyph.unicode)?.split(',') ?? listStrings(glyph.unicode);
  const pattern = formatVersion === 2 ? /^\s*[0-9a-f]{1,8}$/i : /^\d{1,8}$/;
  if (!texts.every((text) => pattern.test(text))) {
    throw new UserError(`Glyph “${name}” has an invalid Unicode value`, SAVE_AGAIN_ADVICE);
  }
  return texts.map((text) => parseInt(text, formatVersion === 2 ? 16 : 10));
}

function noteExtraLayer(layer: Dictionary, glyphName: string, notes: ImportNotes): void {
  const attributes = getDictionary(layer.attr);
  const name = getString(layer.name) ?? '';
  if ('colorPalette' in attributes || 'color' in attributes || /^Color\b/.test(name)) {
    addNote(notes, 'colorLayers', glyphName);
  } else if ('axisRules' in attributes || 'coordinates' in attributes || /[[\]{]/.test(name)) {
    addNote(notes, 'layers', 'alternate and intermediate layers');
  } else {
    addNote(notes, 'layers', 'extra glyph layers');
  }
}

/** Glyphs stores a category only where the user overrides the one that the name implies. */
function readIsMark({ category, subCategory }: Dictionary): boolean | undefined {
  if (category !== undefined && category !== 'Mark') return false;
  if (subCategory === 'Nonspacing') return true;
  return subCategory === 'Spacing' ? false : undefined;
}

function* readStoredGlyphs(
  { glyphs, formatVersion }: GlyphsDocument,
  masterIds: MasterIds,
  notes: ImportNotes,
): Task<Map<string, SourceGlyph>> {
  const glyphsByName = new Map<string, SourceGlyph>();
  for (const glyph of glyphs) {
    const name = getString(glyph.glyphname);
    if (name === undefined || glyphsByName.has(name)) {
      const message = name ? `Two glyphs are named “${name}”` : 'A glyph has no name';
      throw new UserError(message, SAVE_AGAIN_ADVICE);
    }
    const layers = listDictionaries(glyph.layers);
    const masterLayer = layers.find(({ layerId }) => layerId === masterIds.outlines);
    const metricsLayer = layers.find(({ layerId }) => layerId === masterIds.metrics) ?? masterLayer;
    if (!masterLayer) addNote(notes, 'missingLayers', name);
    for (const layer of layers) {
      const isExtra = layer !== masterLayer && layer.associatedMasterId === masterIds.outlines;
      if (isExtra) noteExtraLayer(layer, name, notes);
    }
    if (Object.keys(glyph).some((key) => EDITOR_DATA_KEY.test(key))) addNote(notes, 'editorData');
    glyphsByName.set(name, {
      name,
      productionName: getString(glyph.production),
      codePoints: readCodePoints(glyph, name, formatVersion),
      isExported: glyph.export !== '0',
      isMark: readIsMark(glyph),
      advanceWidth: requireNumber(metricsLayer?.width ?? 0, `Glyph “${name}”`),
      ...readLayer(masterLayer ?? createDictionary(), name, notes),
    });
    yield glyphsByName.size / glyphs.length;
  }
  return glyphsByName;
}

/** Also does what Glyphs does on export: composites inherit anchors, and marks lose their width. */
export function* readMasterGlyphs(
  document: GlyphsDocument,
  masterIds: MasterIds,
  notes: ImportNotes,
): Task<SourceGlyph[]> {
  const glyphsByName = yield* scaleProgress(readStoredGlyphs(document, masterIds, notes), 0, 0.9);
  for (const glyph of glyphsByName.values()) {
    const isMark = glyph.isMark ?? isCombiningGlyph(glyph, glyphsByName);
    glyphsByName.set(glyph.name, {
      ...glyph,
      isMark,
      advanceWidth: isMark ? 0 : glyph.advanceWidth,
    });
    yield 0.9;
  }
  const resolveAnchors = createAnchorResolver(glyphsByName);
  const glyphs: SourceGlyph[] = [];
  for (const glyph of glyphsByName.values()) {
    glyphs.push({ ...glyph, anchors: resolveAnchors(glyph) });
    yield 0.9 + (0.1 * glyphs.length) / glyphsByName.size;
  }
  return glyphs;
}
