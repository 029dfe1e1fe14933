/**
 * Removes frame and artboard rectangles, and recolors the remaining paints as if they lay on white,
 * so that white letters on a dark frame read like black letters on a page.
 */
import type { Color } from '../../font/types';
import type { Bounds } from '../../geometry/types';
import { BLACK, isBlack, isDark, isLightGray, isWhite, WHITE } from './colors';
import { containsBounds } from './extents';
import { isRectangle } from './paints';
import { listPaints } from './scene';
import type { Paint, Scene, SceneNode } from './types';

/** Allows for a frame's border, whose path is inset by half its width. */
const FRAME_TOLERANCE = 0.02;

type NameTest = (name: string | null) => boolean;

function coversBounds(paint: Paint, bounds: Bounds | null | undefined): boolean {
  return !!bounds && containsBounds(paint.bounds, bounds, FRAME_TOLERANCE);
}

function coversClip(paint: Paint): boolean {
  const clipPaints = paint.clips[paint.clips.length - 1]?.paints;
  return clipPaints?.length === 1 && coversBounds(paint, clipPaints[0]?.bounds);
}

/** Whether the first child of `parent`, whose first paint is `paint`, lies behind its siblings. */
function isGroupBackground(paint: Paint, parent: SceneNode, isGlyphName: NameTest): boolean {
  const siblings = parent.children.slice(1);
  const siblingPaints = siblings.flatMap(listPaints);
  if (paint.stroke || siblings.length === 0) return false;
  if (coversClip(paint) && parent.children[0]!.name === null) return true;
  if (!siblingPaints.every(({ bounds }) => containsBounds(paint.bounds, bounds))) return false;
  // Inside a letter, a colored rectangle is more likely a stem with a decoration.
  if (isGlyphName(parent.name)) {
    return isLightGray(paint.color) && siblingPaints.some(({ color }) => isBlack(color));
  }
  const hasDarkDrawing = !isDark(paint.color) && siblingPaints.some(({ color }) => isDark(color));
  return hasDarkDrawing || siblings.some(({ name }) => isGlyphName(name));
}

function recolorPaint(paint: Paint, backgroundColor: Color): Paint {
  if (paint.color === backgroundColor) return { ...paint, color: WHITE };
  return isWhite(paint.color) && isDark(backgroundColor) ? { ...paint, color: BLACK } : paint;
}

export function removeBackgrounds({ root, viewBox }: Scene, isGlyphName: NameTest): SceneNode {
  const paintCount = listPaints(root).length;
  let documentColor = WHITE;

  function filterChildren(parent: SceneNode, isInGlyph: boolean, frameColor?: Color): SceneNode {
    const children = parent.children.flatMap((node, index): SceneNode[] => {
      const [paint] = node.paints;
      if (!paint) return [filterChildren(node, isInGlyph || isGlyphName(node.name), frameColor)];

      const backgroundColor = frameColor ?? documentColor;
      if (isRectangle(paint) && !isGlyphName(node.name) && node.paints.length < paintCount) {
        const fillColor = node.paints.find(({ stroke }) => !stroke)?.color;
        if (!isInGlyph && coversBounds(paint, viewBox)) {
          documentColor = fillColor ?? documentColor;
          return [];
        }
        const isLightDrawing = isInGlyph && isDark(backgroundColor) && !coversClip(paint);
        if (index === 0 && !isLightDrawing && isGroupBackground(paint, parent, isGlyphName)) {
          frameColor = fillColor;
          return [];
        }
      }
      return [{ ...node, paints: node.paints.map((item) => recolorPaint(item, backgroundColor)) }];
    });
    return { ...parent, children };
  }

  return filterChildren(root, false);
}
