import { createFont, type NewFontOptions } from '../../font/create-font';
import { makeUniqueGlyphName } from '../../font/glyph-names';
import type { Font } from '../../font/types';
import { scaleProgress, type Task } from '../../runtime/task';
import { pasteArtworks } from './paste-artworks';
import { estimatePlacement } from './placement';
import { readSvg } from './read-svg';
import type { Artwork } from './types';

function nameUnnamedArtworks(artworks: readonly Artwork[]): Artwork[] {
  const usedNames = new Set(artworks.flatMap(({ target }) => target?.name ?? []));
  const unnamedCount = artworks.filter(({ target }) => !target).length;
  let number = 0;
  return artworks.map((artwork) => {
    if (artwork.target) return artwork;
    number += 1;
    // Leading zeros keep the grid, which sorts by name, in reading order.
    const digits = String(number).padStart(String(unnamedCount).length, '0');
    const name = makeUniqueGlyphName(`outline${digits}`, usedNames);
    return { ...artwork, target: { name, codePoint: null, kind: 'base' } };
  });
}

/**
 * Creates a font from the drawings of an SVG document, without asking the user anything. Unnamed
 * drawings become the glyphs `outline1`, `outline2` and so on. Throws a `UserError` like `readSvg`.
 */
export function* createFontFromSvg(text: string, options: NewFontOptions): Task<Font> {
  const font = createFont(options);
  const svgImport = yield* scaleProgress(readSvg(text, font), 0, 0.7);
  const artworks = nameUnnamedArtworks(svgImport.artworks);
  const placement = estimatePlacement(artworks, font.metrics);
  return yield* scaleProgress(pasteArtworks(font, artworks, placement, {}), 0.7, 1);
}
