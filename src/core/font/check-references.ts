import { listFeatureGlyphIds } from './feature-lookup';
import type { Font, GlyphId, KerningKey, KerningSide } from './types';

export const MAX_COMPONENT_DEPTH = 16;
/** Bounds the work of resolving one glyph: nested components multiply. */
export const MAX_EXPANDED_COMPONENT_COUNT = 1024;

export interface ReferenceProblem {
  readonly message: string;
  /** The glyphs that take part in the problem, whether they exist or not. */
  readonly glyphIds: readonly GlyphId[];
}

type ReportProblem = (message: string, ...glyphIds: GlyphId[]) => void;

function checkGlyphIdentities(font: Font, report: ReportProblem): void {
  const ownerIds = new Map<string | number, GlyphId>();
  for (const { id, name, codePoint, layers } of Object.values(font.glyphs)) {
    if (Number(id.slice(1)) >= font.nextGlyphNumber) {
      report(`nextGlyphNumber ${font.nextGlyphNumber} must exceed the number of ${id}`, id);
    }
    if (new Set(layers.map((layer) => layer.id)).size < layers.length) {
      report(`Layer IDs of ${id} must be unique`, id);
    }
    for (const key of codePoint === null ? [name] : [name, codePoint]) {
      const ownerId = ownerIds.get(key);
      if (ownerId) report(`${ownerId} and ${id} share the name or code point ${key}`, ownerId, id);
      ownerIds.set(key, id);
    }
  }
}

function checkComponents(font: Font, report: ReportProblem): void {
  const sizes = new Map<GlyphId, { depth: number; count: number }>();

  /** `path` lists the glyphs from the outermost composite down to the measured glyph. */
  function measureGlyph(glyphId: GlyphId, path: readonly GlyphId[]) {
    const knownSize = sizes.get(glyphId);
    if (knownSize) return knownSize;
    const size = { depth: 0, count: 0 };
    for (const { glyphId: componentId } of font.glyphs[glyphId]?.components ?? []) {
      if (!font.glyphs[componentId]) {
        report(
          `A component of ${glyphId} names the missing glyph ${componentId}`,
          glyphId,
          componentId,
        );
      } else if (path.includes(componentId) || path.length > MAX_COMPONENT_DEPTH) {
        report(`Components of ${glyphId} form a cycle or nest too deeply`, ...path);
      } else {
        const componentSize = measureGlyph(componentId, [...path, componentId]);
        size.depth = Math.max(size.depth, componentSize.depth + 1);
        size.count += componentSize.count + 1;
      }
    }
    if (size.depth > MAX_COMPONENT_DEPTH || size.count > MAX_EXPANDED_COMPONENT_COUNT) {
      report(`${glyphId} expands to ${size.count} components in ${size.depth} levels`, ...path);
    }
    sizes.set(glyphId, size);
    return size;
  }

  for (const { id, components } of Object.values(font.glyphs)) {
    if (components.length > 0) measureGlyph(id, [id]);
  }
}

function checkKerning({ glyphs, kerning }: Font, report: ReportProblem): void {
  const sidesByClassId = new Map<KerningKey, KerningSide>();
  const memberIds = { left: new Set<GlyphId>(), right: new Set<GlyphId>() };
  for (const { id, side, glyphIds } of kerning.classes) {
    if (sidesByClassId.has(id)) report(`Kerning class ID ${id} must be unique`);
    sidesByClassId.set(id, side);
    for (const glyphId of glyphIds) {
      if (!glyphs[glyphId]) report(`Class ${id} names the missing glyph ${glyphId}`, glyphId);
      if (memberIds[side].has(glyphId)) report(`${glyphId} is in two ${side} classes`, glyphId);
      memberIds[side].add(glyphId);
    }
  }

  function checkKey(key: KerningKey, side: KerningSide): void {
    if (glyphs[key] || sidesByClassId.get(key) === side) return;
    report(`The ${side} key ${key} of a kerning pair names no glyph and no ${side} class`, key);
  }

  for (const [leftKey, row] of Object.entries(kerning.pairs)) {
    checkKey(leftKey, 'left');
    for (const rightKey of Object.keys(row)) checkKey(rightKey, 'right');
  }
}

function checkFeatures({ glyphs, features }: Font, report: ReportProblem): void {
  const { alternates, stylisticSets } = features;
  for (const glyphId of listFeatureGlyphIds(features)) {
    if (!glyphs[glyphId]) report(`A feature names the missing glyph ${glyphId}`, glyphId);
  }
  if (new Set(alternates.map((list) => list.baseId)).size < alternates.length) {
    report('Each base glyph must have at most one alternate list');
  }
  if (new Set(stylisticSets.map((set) => set.number)).size < stylisticSets.length) {
    report('Stylistic set numbers must be unique');
  }
}

/** Lists each reference to something missing, each duplicate identity, and each component cycle. */
export function listReferenceProblems(font: Font): ReferenceProblem[] {
  const problems: ReferenceProblem[] = [];
  const report: ReportProblem = (message, ...glyphIds) => problems.push({ message, glyphIds });
  checkGlyphIdentities(font, report);
  checkComponents(font, report);
  checkKerning(font, report);
  checkFeatures(font, report);
  return problems;
}
