import { addNote, type ImportNoteKind, type ImportNotes } from '../sources/import-notes';
import type { Dictionary } from '../sources/plist-values';

/** The keys of lib.plist that an import reads and an export writes. */
export const LIB_KEYS = {
  glyphOrder: 'public.glyphOrder',
  productionNames: 'public.postscriptNames',
  categories: 'public.openTypeCategories',
  skippedGlyphs: 'public.skipExportGlyphs',
} as const;

const KINDS_BY_PATTERN: readonly (readonly [RegExp, ImportNoteKind])[] = [
  [/hint|truetype\.instructions/i, 'hints'],
  [/colorLayer|colorPalettes/, 'colorLayers'],
  [/componentsSmartComponentValues/, 'smartComponents'],
  [/robofont\.layerData|Glyphs\.background$/, 'layers'],
];

/** Notes each key of a font's or a glyph's `lib` that is not among `importedKeys`. */
export function noteLibKeys(
  lib: Dictionary,
  importedKeys: readonly string[],
  notes: ImportNotes,
): void {
  for (const key of Object.keys(lib)) {
    if (importedKeys.includes(key)) continue;
    addNote(notes, KINDS_BY_PATTERN.find(([pattern]) => pattern.test(key))?.[1] ?? 'editorData');
  }
}
