import { strToU8 } from 'fflate';

import type { Font, Glyph, KerningKey, KerningRow } from '../../font/types';
import { splitIntoBatches } from '../../runtime/batches';
import type { Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { writeZip, type ZipFile } from '../zip';
import { FORMAT_VERSION, getPartName, MANIFEST_ENTRY_NAME } from './layout';
import { MAX_PROJECT_FILE_BYTE_COUNT, PROJECT_ZIP_LIMITS } from './limits';
import { packContour } from './packed-contour';

/** Each entry is serialized and parsed in one step, so these bound the length of a step. */
const GLYPHS_PER_PART = 6;
const KERNING_ROWS_PER_PART = 3;

function packGlyph(glyph: Glyph) {
  const layers = glyph.layers.map((layer) => ({
    ...layer,
    shapes: layer.shapes.map((shape) => ({ contours: shape.contours.map(packContour) })),
  }));
  return { ...glyph, layers };
}

function packKerningRow([leftKey, row]: [KerningKey, KerningRow]) {
  return Object.entries(row).map(([rightKey, { value, origin, isLocked }]) => {
    return [leftKey, rightKey, value, origin, isLocked];
  });
}

function splitStyle(font: Font) {
  const { familyId: _familyId, familyName: _familyName, glyphs, kerning, ...fields } = font;
  const glyphParts = splitIntoBatches(Object.values(glyphs), GLYPHS_PER_PART);
  const kerningParts = splitIntoBatches(Object.entries(kerning.pairs), KERNING_ROWS_PER_PART);
  const partCounts = { glyphs: glyphParts.length, kerning: kerningParts.length };
  const header = { ...fields, kerningClasses: kerning.classes, partCounts };
  return { header, glyphParts, kerningParts };
}

function createJsonFile(name: string, value: unknown): ZipFile {
  return { name, bytes: strToU8(JSON.stringify(value)) };
}

/** Writes `fonts`, the styles of one family, as a `.fontstudio` file. */
export function* writeProjectFile(fonts: readonly Font[]): Task<Uint8Array> {
  const [firstFont] = fonts;
  if (!firstFont) throw new Error('fonts must hold at least one style, received none');
  const family = { id: firstFont.familyId, name: firstFont.familyName };
  const styles = fonts.map(splitStyle);

  function* generateFiles(): Generator<ZipFile> {
    yield createJsonFile(MANIFEST_ENTRY_NAME, {
      formatVersion: FORMAT_VERSION,
      family,
      styles: styles.map((style) => style.header),
    });
    for (const [styleIndex, { glyphParts, kerningParts }] of styles.entries()) {
      for (const [index, glyphs] of glyphParts.entries()) {
        yield createJsonFile(getPartName(styleIndex, 'glyphs', index), glyphs.map(packGlyph));
      }
      for (const [index, rows] of kerningParts.entries()) {
        yield createJsonFile(
          getPartName(styleIndex, 'kerning', index),
          rows.flatMap(packKerningRow),
        );
      }
    }
  }

  const partCount = styles.reduce(
    (sum, style) => sum + style.glyphParts.length + style.kerningParts.length,
    0,
  );
  const bytes = yield* writeZip(generateFiles(), partCount + 1);
  // A backup that the reader refuses would be worse than none.
  if (bytes.length > MAX_PROJECT_FILE_BYTE_COUNT || partCount >= PROJECT_ZIP_LIMITS.maxEntryCount) {
    throw new UserError('This family is too large for one file', 'Share its styles one at a time.');
  }
  return bytes;
}
