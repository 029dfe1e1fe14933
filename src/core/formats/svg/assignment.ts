/** Edits of the list of drawings, for naming those that the SVG leaves unnamed. */
import { listCodePoints } from '../../characters/code-points';
import type { Font } from '../../font/types';
import { createCluster } from './letter-clusters';
import { findCharacterTarget } from './targets';
import type { Artwork } from './types';

/** The typed characters, without white space. */
export function listTypedCodePoints(text: string): number[] {
  return listCodePoints(text.normalize('NFC').replace(/[\s\0-\x1F\x7F-\x9F]/g, ''));
}

/**
 * Gives the characters of `text` to the unnamed drawings in reading order. A character that a named
 * or an earlier drawing already has marks its drawing as a duplicate.
 */
export function assignCharacters(
  font: Font,
  artworks: readonly Artwork[],
  text: string,
): Artwork[] {
  const codePoints = listTypedCodePoints(text);
  const usedCodePoints = new Set(artworks.map(({ target }) => target?.codePoint));
  let unnamedCount = 0;
  return artworks.map((artwork) => {
    const codePoint = artwork.target ? undefined : codePoints[unnamedCount++];
    if (codePoint === undefined) return artwork;
    const isDuplicate = usedCodePoints.has(codePoint);
    usedCodePoints.add(codePoint);
    return { ...artwork, target: findCharacterTarget(font, codePoint), isDuplicate };
  });
}

/** Whether the drawing after `index` is unnamed and in the same row. */
export function canJoinWithNext(artworks: readonly Artwork[], index: number): boolean {
  const next = artworks[index + 1];
  return next?.target === null && next.rowIndex === artworks[index]?.rowIndex;
}

/** Makes one drawing of two, for a character with parts side by side, such as a quotation mark. */
export function joinWithNext(artworks: readonly Artwork[], index: number): Artwork[] {
  const shapes = artworks.slice(index, index + 2).flatMap((artwork) => artwork.shapes);
  const joined = { ...artworks[index]!, ...createCluster(shapes) };
  return [...artworks.slice(0, index), joined, ...artworks.slice(index + 2)];
}
