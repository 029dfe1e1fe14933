/**
 * Turns a stored glyph into what is shown and exported. Each result is kept with the values that it
 * read from the font, and is returned again while they are unchanged. An edit therefore gives new
 * objects only to the edited glyph and to the glyphs that are built from it.
 */
import { KO_KAI } from '../characters/thai';
import { memoizeByIdentity } from '../runtime/memoize';
import { findBaseCodePoint } from './composition/base-character';
import { computeDefaultAnchors } from './composition/default-anchors';
import { createDottedCircle } from './composition/derive-dotted-circle';
import { createDrawnGeometry, type ResolvedComponent } from './composition/drawn-geometry';
import { createResolvedGlyph, type GlyphGeometry } from './composition/glyph-geometry';
import { getImplicitGlyph } from './composition/implicit-glyphs';
import { resolveStoredAnchors } from './composition/imported-anchors';
import { DOTTED_CIRCLE, isCharacterDrawn } from './composition/missing-parts';
import { listRecipes } from './composition/recipes';
import { findGlyphByCodePoint, getGlyph } from './glyph-lookup';
import type { ResolvedGlyph } from './resolved-types';
import type { Font, FontMetrics, Glyph, GlyphId } from './types';
import { getUnitScale } from './units';

/** Reads a value from the font and records it as a dependency. */
type ReadFont = <Value>(select: (font: Font) => Value) => Value;

interface Resolution {
  readonly glyph: ResolvedGlyph;
  readonly metrics: FontMetrics;
  readonly dependencies: readonly { select: (font: Font) => unknown; value: unknown }[];
}

/** Resolved glyphs by ID; `null` while a glyph is being resolved, which ends a component cycle. */
type FontResolutions = Map<GlyphId, ResolvedGlyph | null>;

const lastResolutions = new WeakMap<Glyph, Resolution>();
const getFontResolutions = memoizeByIdentity((_font: Font): FontResolutions => new Map());

function findCharacterResolution(font: Font, codePoint: number): ResolvedGlyph | null {
  const glyph = findGlyphByCodePoint(font, codePoint) ?? getImplicitGlyph(codePoint, font.metrics);
  return findResolution(font, glyph);
}

function readComponents(glyph: Glyph, read: ReadFont): ResolvedComponent[] {
  return glyph.components.flatMap(({ glyphId, transform }) => {
    const component = read((font) => {
      const target = font.glyphs[glyphId];
      return target && findResolution(font, target);
    });
    return component ? [{ glyph: component, transform }] : [];
  });
}

function buildFromParts(glyph: Glyph, metrics: FontMetrics, read: ReadFont): GlyphGeometry | null {
  if (glyph.codePoint === null) return null;
  if (glyph.codePoint === DOTTED_CIRCLE) {
    return createDottedCircle(
      metrics,
      read((font) => findGlyphByCodePoint(font, KO_KAI) !== undefined),
    );
  }
  for (const { partCodePoints, requiresDrawnSource, build } of listRecipes(glyph.codePoint)) {
    if (requiresDrawnSource && !read((font) => isCharacterDrawn(font, partCodePoints[0]!)))
      continue;
    const parts = partCodePoints.map((part) =>
      read((font) => {
        const resolved = findCharacterResolution(font, part);
        return resolved?.bounds ? resolved : null;
      }),
    );
    if (!parts.every((part) => part !== null)) continue;
    const geometry = build(parts, metrics, glyph);
    if (geometry.bounds) return geometry;
  }
  return null;
}

function computeResolvedGlyph(glyph: Glyph, metrics: FontMetrics, read: ReadFont): ResolvedGlyph {
  const drawing = createDrawnGeometry(glyph, readComponents(glyph, read), getUnitScale(metrics));
  const built = drawing.bounds ? null : buildFromParts(glyph, metrics, read);
  const geometry = built ?? drawing;
  const codePoint = glyph.codePoint ?? read((font) => findBaseCodePoint(font, glyph));
  const status = built ? 'built' : drawing.bounds ? 'drawn' : 'empty';
  const resolved: ResolvedGlyph = createResolvedGlyph(glyph, status, {
    ...geometry,
    getAnchors: () => ({
      ...(geometry.getAnchors?.() ??
        computeDefaultAnchors(resolved.outline, codePoint, glyph.isMark, metrics)),
      ...resolveStoredAnchors(glyph),
    }),
  });
  return resolved;
}

function isCurrent(resolution: Resolution, font: Font): boolean {
  return (
    resolution.metrics === font.metrics &&
    resolution.dependencies.every(({ select, value }) => select(font) === value)
  );
}

function updateResolution(font: Font, glyph: Glyph): ResolvedGlyph {
  const last = lastResolutions.get(glyph);
  if (last && isCurrent(last, font)) return last.glyph;
  const dependencies: Resolution['dependencies'][number][] = [];
  const resolved = computeResolvedGlyph(glyph, font.metrics, (select) => {
    const value = select(font);
    dependencies.push({ select, value });
    return value;
  });
  lastResolutions.set(glyph, { glyph: resolved, metrics: font.metrics, dependencies });
  return resolved;
}

/** Returns `null` for a glyph that is part of itself. */
function findResolution(font: Font, glyph: Glyph): ResolvedGlyph | null {
  const resolutions = getFontResolutions(font);
  const known = resolutions.get(glyph.id);
  if (known !== undefined) return known;
  resolutions.set(glyph.id, null);
  try {
    const resolved = updateResolution(font, glyph);
    resolutions.set(glyph.id, resolved);
    return resolved;
  } catch (error) {
    resolutions.delete(glyph.id);
    throw error;
  }
}

export function resolveGlyph(font: Font, glyphId: GlyphId): ResolvedGlyph {
  return findResolution(font, getGlyph(font, glyphId))!;
}

/** Also resolves a character that the font has no glyph for; that result's ID is not in the font. */
export function resolveCharacter(font: Font, codePoint: number): ResolvedGlyph {
  return findCharacterResolution(font, codePoint)!;
}

/** The glyph whose origin and advance `glyph` takes: e for é, i for í, and otherwise itself. */
export function findBaseGlyph(glyph: ResolvedGlyph): ResolvedGlyph {
  const { construction } = glyph;
  if (construction?.kind === 'composite') return findBaseGlyph(construction.parts[0]!.glyph);
  return construction?.sharesSpacing ? findBaseGlyph(construction.sources[0]!) : glyph;
}

/** The drawn glyph that spaces a built one; `null` when it has a width of its own, as — does. */
export function findBaseGlyphId(font: Font, glyphId: GlyphId): GlyphId | null {
  const base = findBaseGlyph(resolveGlyph(font, glyphId));
  return base.id !== glyphId && base.status === 'drawn' ? base.id : null;
}
