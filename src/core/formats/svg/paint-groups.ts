/** Divides a scene's paints among glyphs, by the names of its elements. */
import type { GlyphDefinition } from '../../font/create-glyph';
import type { Font } from '../../font/types';
import { doBoundsOverlap } from '../../geometry/bounds';
import { removeBackgrounds } from './backgrounds';
import { BLACK, isWhite } from './colors';
import { getEnclosingBounds } from './extents';
import { createComplexityError, MAX_ARTWORK_COUNT } from './limits';
import { listPaints } from './scene';
import { defineUnmatchedTarget, findTarget } from './targets';
import type { IndexedPaint, Paint, Scene, SceneNode } from './types';

export interface PaintGroup {
  /** `null` for the group of all paints without a name. */
  readonly target: GlyphDefinition | null;
  /** False for a name that matches no glyph and no character. */
  readonly isMatch: boolean;
  readonly paints: readonly IndexedPaint[];
}

function collectGroups(font: Font, root: SceneNode) {
  const namedGroups: PaintGroup[] = [];
  const unnamedPaints: IndexedPaint[] = [];
  let paintCount = 0;

  function indexPaints(node: SceneNode, partIndex = paintCount): IndexedPaint[] {
    return listPaints(node).map((paint) => ({ ...paint, partIndex, paintIndex: paintCount++ }));
  }
  function hasMatchingDescendant({ children }: SceneNode): boolean {
    return children.some((child) => findTarget(font, child.name) || hasMatchingDescendant(child));
  }
  function visitNode(node: SceneNode, parentPartIndex?: number): void {
    const match = findTarget(font, node.name);
    if (node.name !== null && (match || !hasMatchingDescendant(node))) {
      const target = match ?? defineUnmatchedTarget(font, node.name);
      namedGroups.push({ target, isMatch: match !== null, paints: indexPaints(node) });
    } else if (node.children.length === 0) {
      unnamedPaints.push(...indexPaints(node, parentPartIndex));
    } else {
      const isPart = node !== root && node.children.every(({ children }) => children.length === 0);
      const partIndex = isPart ? paintCount : undefined;
      for (const child of node.children) visitNode(child, partIndex);
    }
  }

  visitNode(root);
  if (namedGroups.length > MAX_ARTWORK_COUNT) throw createComplexityError();
  return { namedGroups, unnamedPaints };
}

function areAllWhite(paints: readonly Paint[]): boolean {
  return paints.every(({ color }) => isWhite(color));
}

/** White with nothing to erase is a drawing made for a dark page. */
function invertIfWhite(paints: readonly IndexedPaint[]): readonly IndexedPaint[] {
  return areAllWhite(paints) ? paints.map((paint) => ({ ...paint, color: BLACK })) : paints;
}

/**
 * An element whose name matches a glyph takes its subtree. Any other named element creates a glyph
 * unless a descendant matches. A white shape outside these also joins each drawing below it.
 */
export function groupPaints(font: Font, scene: Scene): PaintGroup[] {
  const root = removeBackgrounds(scene, (name) => findTarget(font, name) !== null);
  const { namedGroups, unnamedPaints } = collectGroups(font, root);
  const darkPaints = listPaints(root).filter(({ color }) => !isWhite(color));

  const isCounter = ({ isMatch, paints }: PaintGroup) =>
    !isMatch &&
    areAllWhite(paints) &&
    darkPaints.some(({ bounds }) => doBoundsOverlap(bounds, getEnclosingBounds(paints)));
  const loosePaints = namedGroups
    .filter(isCounter)
    .flatMap((group) => group.paints)
    .concat(unnamedPaints)
    .sort((first, second) => first.paintIndex - second.paintIndex);
  const counters = darkPaints.length > 0 ? loosePaints.filter(({ color }) => isWhite(color)) : [];

  const groups = namedGroups
    .filter((group) => !isCounter(group))
    .map(({ target, isMatch, paints }): PaintGroup => {
      const bounds = getEnclosingBounds(paints);
      const laterCounters = counters.filter(
        (counter) =>
          counter.paintIndex > paints[0]!.paintIndex && doBoundsOverlap(counter.bounds, bounds),
      );
      return { target, isMatch, paints: [...invertIfWhite(paints), ...laterCounters] };
    });
  const paints = darkPaints.length > 0 ? loosePaints : invertIfWhite(loosePaints);
  return [...groups, { target: null, isMatch: false, paints }];
}
