import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { resolveCharacter } from '@/core/font/resolve-glyph';
import { readSvg } from '@/core/formats/svg/read-svg';
import { uniteOutlines } from '@/core/geometry/booleans';
import { formatSvgPath } from '@/core/geometry/svg-path';
import { transformOutline } from '@/core/geometry/transform';
import { completeTask } from '@/core/runtime/task';

import { createTestFont } from './fonts';

const LATIN_FONT = createTestFont();
/** The test documents draw letters about 70 units high, where a font has 700. */
const UNIT_SCALE = 0.1;

export function readSvgFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/svg', fileName), 'utf8');
}

export function wrapInSvg(content, attributes = 'viewBox="0 0 1000 400"') {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
}

export function formatRectangle(attributes, x = 10, y = 10, width = 40, height = 50) {
  return `<rect ${attributes} x="${x}" y="${y}" width="${width}" height="${height}"/>`;
}

export function readArtworks(text, font = LATIN_FONT) {
  return completeTask(readSvg(text, font)).artworks;
}

/** The contours of the painted region. */
export function uniteArtwork({ shapes }) {
  return uniteOutlines(
    shapes.map((shape) => shape.contours),
    UNIT_SCALE,
  );
}

/** The glyph name, contour count and rounded bounds of each drawing, in reading order. */
export function summarizeSvg(text) {
  return readArtworks(text).map((artwork) => {
    const { xMin, yMin, xMax, yMax } = artwork.bounds;
    return {
      name: artwork.target?.name ?? null,
      contourCount: uniteArtwork(artwork).length,
      bounds: [xMin, yMin, xMax, yMax].map((value) => Math.round(value) + 0),
    };
  });
}

/** Sets `lines` in `font` as one unnamed path per line, as a vector app outlines text. */
export function formatOutlinedText(font, lines) {
  const paths = lines.map((line, lineIndex) => {
    const outline = [...line].flatMap((character, index) => {
      const glyph = resolveCharacter(font, character.codePointAt(0));
      return transformOutline(glyph.outline, [0.1, 0, 0, -0.1, index * 100, 100 + lineIndex * 140]);
    });
    return `<path d="${formatSvgPath(outline)}"/>`;
  });
  return wrapInSvg(paths.join(''));
}
