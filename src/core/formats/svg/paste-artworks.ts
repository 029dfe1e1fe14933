/** The edit that puts drawings into their glyphs. */
import { getScript } from '../../characters/properties';
import { createGlyph, type GlyphDefinition } from '../../font/create-glyph';
import { addGlyphs, putGlyphs } from '../../font/glyph-edits';
import { hasDrawing } from '../../font/glyph-lookup';
import { resolveGlyph } from '../../font/resolve-glyph';
import { moveSideBearings, type SideBearings } from '../../font/side-bearings';
import type { Font, Glyph, GlyphId } from '../../font/types';
import { getUnitScale } from '../../font/units';
import { getBoundsCenter } from '../../geometry/bounds';
import { composeTransforms, createTranslation } from '../../geometry/transform';
import { scaleProgress, type Task } from '../../runtime/task';
import { computeAutoSpaceChange } from '../../spacing/auto-space';
import { createArtworkLayers } from './artwork-layers';
import { getWidth } from './extents';
import { getArtworkCodePoint, getArtworkTransform, type Placement } from './placement';
import { findTargetGlyph } from './targets';
import type { Artwork } from './types';
import { registerVariant } from './variant-features';

/** Units per 1000 em, for glyphs that automatic spacing leaves alone. */
const DEFAULT_SIDE_BEARING = 50;

export type ConflictResolution = 'replace' | 'addLayer';

/** By the ID of each glyph that has a drawing. A glyph without an entry gets a layer added. */
export type ConflictResolutions = Readonly<Record<GlyphId, ConflictResolution>>;

export type TargetedArtwork = Artwork & { readonly target: GlyphDefinition };

export interface Conflict {
  readonly glyph: Glyph;
  readonly artwork: TargetedArtwork;
}

/** The drawings that a paste uses: the first for each target. */
export function listPastedArtworks(artworks: readonly Artwork[]): TargetedArtwork[] {
  return artworks.filter(
    (artwork): artwork is TargetedArtwork => artwork.target !== null && !artwork.isDuplicate,
  );
}

export function listConflicts(font: Font, artworks: readonly Artwork[]): Conflict[] {
  return listPastedArtworks(artworks).flatMap((artwork) => {
    const glyph = findTargetGlyph(font, artwork.target);
    return glyph && hasDrawing(glyph) ? [{ glyph, artwork }] : [];
  });
}

function positionLayers(font: Font, artwork: Artwork, placement: Placement) {
  const transform = getArtworkTransform(artwork, placement, font.metrics);
  const width = getWidth(artwork.bounds) * transform[0];
  const createLayers = (centerX: number, firstLayerId: number) => {
    const centering = createTranslation(centerX - width / 2, 0);
    return createArtworkLayers(artwork, composeTransforms(transform, centering), firstLayerId);
  };
  return { width, createLayers };
}

function replaceDrawing(font: Font, glyph: Glyph, artwork: Artwork, placement: Placement): Glyph {
  const { width, createLayers } = positionLayers(font, artwork, placement);
  const codePoint = getArtworkCodePoint(artwork);
  const advanceWidth =
    codePoint !== null && getScript(codePoint) === 'kana'
      ? font.metrics.unitsPerEm
      : Math.round(width + 2 * DEFAULT_SIDE_BEARING * getUnitScale(font.metrics));
  const layers = createLayers(advanceWidth / 2, 1);
  const emptyGlyph = createGlyph(glyph.id, glyph, font.metrics);
  return { ...glyph, ...emptyGlyph, isMark: glyph.isMark, advanceWidth, layers };
}

/** Centers the new layers over the existing drawing, which keeps its position and its advance. */
function addLayers(font: Font, glyph: Glyph, artwork: Artwork, placement: Placement): Glyph {
  const { bounds } = resolveGlyph(font, glyph.id);
  const centerX = bounds ? getBoundsCenter(bounds).x : glyph.advanceWidth / 2;
  const firstLayerId = Math.max(...glyph.layers.map((layer) => layer.id)) + 1;
  const layers = positionLayers(font, artwork, placement).createLayers(centerX, firstLayerId);
  return { ...glyph, layers: [...glyph.layers, ...layers] };
}

/** Measures all glyphs in the same font, so that its slant is estimated only once. */
function* spaceGlyphs(font: Font, glyphs: readonly Glyph[]): Task<Font> {
  const changes = new Map<GlyphId, SideBearings>();
  for (const [index, { id }] of glyphs.entries()) {
    yield index / glyphs.length;
    changes.set(id, computeAutoSpaceChange(font, id, font.settings.autoSpacing));
  }
  return yield* scaleProgress(moveSideBearings(font, changes), 1, 1);
}

export function* pasteArtworks(
  originalFont: Font,
  artworks: readonly Artwork[],
  placement: Placement,
  resolutions: ConflictResolutions,
): Task<Font> {
  const pastedArtworks = listPastedArtworks(artworks);
  const newTargets = pastedArtworks
    .map(({ target }) => target)
    .filter((target) => !findTargetGlyph(originalFont, target));
  const addition = addGlyphs(originalFont, newTargets);
  const font = addition.glyphs.reduce(registerVariant, addition.font);

  const replacedGlyphs: Glyph[] = [];
  const extendedGlyphs: Glyph[] = [];
  for (const [index, artwork] of pastedArtworks.entries()) {
    yield index / pastedArtworks.length / 2;
    const glyph = findTargetGlyph(font, artwork.target)!;
    if (hasDrawing(glyph) && resolutions[glyph.id] !== 'replace') {
      extendedGlyphs.push(addLayers(font, glyph, artwork, placement));
    } else {
      replacedGlyphs.push(replaceDrawing(font, glyph, artwork, placement));
    }
  }

  const pastedFont = putGlyphs(font, [...replacedGlyphs, ...extendedGlyphs]);
  return yield* scaleProgress(spaceGlyphs(pastedFont, replacedGlyphs), 0.5, 1);
}
