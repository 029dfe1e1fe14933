/** Reads SVG text into one drawing per glyph. docs/svg-import.md describes the rules. */
import type { Font } from '../../font/types';
import { scaleProgress, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { readXmlInSteps, type XmlElement } from '../xml';
import { checkCrossings } from './crossings';
import { indexDocument } from './document';
import { clusterLetters, createCluster } from './letter-clusters';
import { createComplexityError, MAX_ARTWORK_COUNT, MAX_SHAPES_PER_GLYPH } from './limits';
import { groupPaints, type PaintGroup } from './paint-groups';
import { estimateUnitScale, paintShapes } from './painting';
import { groupIntoRows } from './rows';
import { readScene } from './scene';
import type { Artwork, SvgImport, UnsupportedContent } from './types';
import { getTagName } from './values';

/** A group with this many separate letters is a layer such as "Alphabet", not one new glyph. */
const MIN_ALPHABET_LETTER_COUNT = 10;

type UnorderedArtwork = Omit<Artwork, 'rowIndex'>;

/** Whether `text` has an `svg` start tag. The document may still be malformed. */
export function containsSvg(text: string): boolean {
  return /<(?:\w{1,20}:)?svg[\s>/]/.test(text);
}

function createNotSvgError(): UserError {
  return new UserError('This isn’t an SVG file', 'Export your letters as plain SVG, in UTF-8.');
}

function* readRoot(text: string): Task<XmlElement> {
  if (!containsSvg(text)) throw createNotSvgError();
  // Clipboard text from a C program can end with its NUL terminator.
  const source = text.endsWith('\0') ? text.slice(0, -1) : text;
  const root = yield* readXmlInSteps(source, 'This SVG');
  if (getTagName(root) !== 'svg') throw createNotSvgError();
  return root;
}

function createNoOutlinesError(unsupportedContent: readonly UnsupportedContent[]): UserError {
  if (unsupportedContent.includes('text')) {
    return new UserError(
      'This SVG has live text, not outlines',
      'Convert the text to outlines or curves in your vector app, then try again.',
    );
  }
  if (unsupportedContent.includes('image')) {
    return new UserError(
      'This SVG has a picture, not outlines',
      'Trace the picture in your vector app, then try again.',
    );
  }
  return new UserError('This SVG has no visible shapes', 'Give the letters a fill or a stroke.');
}

function* createArtworks(groups: readonly PaintGroup[]): Task<UnorderedArtwork[]> {
  const allPaints = groups.flatMap((group) => group.paints);
  const unitScale = estimateUnitScale(allPaints);
  const artworks: UnorderedArtwork[] = [];
  const usedNames = new Set<string>();
  let paintCount = 0;
  for (const { target, isMatch, paints } of groups) {
    const start = paintCount / allPaints.length;
    paintCount += paints.length;
    const end = paintCount / allPaints.length;
    const shapes = yield* scaleProgress(paintShapes(paints, unitScale), start, end);
    if (shapes.length === 0) continue;
    const letters = isMatch
      ? []
      : yield* scaleProgress(clusterLetters(shapes, unitScale), end, end);
    if (target && letters.length < MIN_ALPHABET_LETTER_COUNT) {
      artworks.push({ ...createCluster(shapes), target, isDuplicate: usedNames.has(target.name) });
      usedNames.add(target.name);
    } else {
      for (const letter of letters) artworks.push({ ...letter, target: null, isDuplicate: false });
    }
  }
  return artworks;
}

/** Throws a `UserError` if `text` is not SVG, exceeds a limit, or has no outlines. */
export function* readSvg(text: string, font: Font): Task<SvgImport> {
  const root = yield* scaleProgress(readRoot(text), 0, 0.1);
  const scene = yield* scaleProgress(readScene(indexDocument(root)), 0.1, 0.2);
  const groups = groupPaints(font, scene);
  yield* scaleProgress(checkCrossings(groups), 0.2, 0.3);
  const artworks = yield* scaleProgress(createArtworks(groups), 0.3, 1);
  const { unsupportedContent } = scene;
  if (artworks.length === 0) throw createNoOutlinesError(unsupportedContent);
  if (
    artworks.length > MAX_ARTWORK_COUNT ||
    artworks.some(({ shapes }) => shapes.length > MAX_SHAPES_PER_GLYPH)
  ) {
    throw createComplexityError();
  }
  const rows = groupIntoRows(artworks);
  return {
    artworks: rows.flatMap((row, rowIndex) => row.map((artwork) => ({ ...artwork, rowIndex }))),
    unsupportedContent,
  };
}
