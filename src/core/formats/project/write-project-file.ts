import { strToU8 } from 'fflate';
import * as v from 'valibot';

import type { Font, Glyph, KerningKey, KerningRow } from '../../font/types';
import { splitIntoBatches } from '../../runtime/batches';
import type { Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { writeZip, type ZipFile } from '../zip';
import { glyphSchema } from './glyph-schema';
import { FORMAT_VERSION, getPartName, MANIFEST_ENTRY_NAME } from './layout';
import { MAX_STYLE_COUNT, PROJECT_ZIP_LIMITS } from './limits';
import { packContour } from './packed-contour';

/** Each entry is serialized and parsed in one step, so these bound the length of a step. */
const GLYPHS_PER_PART = 6;
const KERNING_ROWS_PER_PART = 3;

function packGlyph(glyph: Glyph, styleName: string) {
  const layers = glyph.layers.map((layer) => ({
    ...layer,
    shapes: layer.shapes.map((shape) => ({ contours: shape.contours.map(packContour) })),
  }));
  const packedGlyph = { ...glyph, layers };
  if (v.is(glyphSchema, packedGlyph)) return packedGlyph;
  throw new UserError(
    `The glyph “${glyph.name}” of ${styleName} can’t be put in a project file`,
    'Make it smaller, or clear it and draw it again.',
  );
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

function refuseTooLarge(styleCount: number): never {
  throw styleCount > 1
    ? new UserError('This family is too large for one file', 'Share its styles one at a time.')
    : new UserError('This style is too large for one file', 'Simplify or delete some glyphs.');
}

/**
 * Writes `fonts`, the styles of one family, as a `.fontstudio` file. Throws a `UserError` rather
 * than write a backup that exceeds a limit of the reader.
 */
export function* writeProjectFile(fonts: readonly Font[]): Task<Uint8Array> {
  const [firstFont] = fonts;
  if (!firstFont) throw new Error('fonts must hold at least one style, received none');
  const family = { id: firstFont.familyId, name: firstFont.familyName };
  const styles = fonts.map(splitStyle);
  const { maxEntryCount, maxEntryByteCount, maxTotalByteCount } = PROJECT_ZIP_LIMITS;
  const entryCount = styles.reduce(
    (sum, style) => sum + style.glyphParts.length + style.kerningParts.length,
    1,
  );
  if (fonts.length > MAX_STYLE_COUNT || entryCount > maxEntryCount) refuseTooLarge(fonts.length);

  let totalByteCount = 0;
  function createJsonFile(name: string, value: unknown): ZipFile {
    const bytes = strToU8(JSON.stringify(value));
    totalByteCount += bytes.length;
    if (bytes.length > maxEntryByteCount || totalByteCount > maxTotalByteCount) {
      refuseTooLarge(fonts.length);
    }
    return { name, bytes };
  }

  function* generateFiles(): Generator<ZipFile> {
    yield createJsonFile(MANIFEST_ENTRY_NAME, {
      formatVersion: FORMAT_VERSION,
      family,
      styles: styles.map((style) => style.header),
    });
    for (const [styleIndex, { header, glyphParts, kerningParts }] of styles.entries()) {
      for (const [index, glyphs] of glyphParts.entries()) {
        yield createJsonFile(
          getPartName(styleIndex, 'glyphs', index),
          glyphs.map((glyph) => packGlyph(glyph, header.styleName)),
        );
      }
      for (const [index, rows] of kerningParts.entries()) {
        yield createJsonFile(
          getPartName(styleIndex, 'kerning', index),
          rows.flatMap(packKerningRow),
        );
      }
    }
  }

  const bytes = yield* writeZip(generateFiles(), entryCount);
  if (bytes.length > MAX_FILE_BYTE_COUNT) refuseTooLarge(fonts.length);
  return bytes;
}
