import { createLayer } from '../../font/create-glyph';
import type { Color, Layer } from '../../font/types';
import { doBoundsOverlap } from '../../geometry/bounds';
import { transformOutline } from '../../geometry/transform';
import type { Transform } from '../../geometry/types';
import type { Artwork, ArtworkShape } from './types';

interface ShapeStack {
  readonly color: Color | null;
  readonly shapes: ArtworkShape[];
}

/** The topmost stack of the shape's color that it can join without passing under another color. */
function findStack(stacks: readonly ShapeStack[], shape: ArtworkShape): ShapeStack | undefined {
  const blockingStack = [...stacks]
    .reverse()
    .find(
      ({ color, shapes }) =>
        color === shape.color || shapes.some(({ bounds }) => doBoundsOverlap(bounds, shape.bounds)),
    );
  return blockingStack?.color === shape.color ? blockingStack : undefined;
}

/** One layer per color, and more where colors interleave. IDs count up from `firstLayerId`. */
export function createArtworkLayers(
  artwork: Artwork,
  transform: Transform,
  firstLayerId: number,
): Layer[] {
  const paintedShapes = artwork.shapes
    .map((shape, index) => ({ shape, index }))
    .sort(
      (first, second) =>
        first.shape.paintIndex - second.shape.paintIndex || first.index - second.index,
    );
  const stacks: ShapeStack[] = [];
  for (const { shape } of paintedShapes) {
    const stack = findStack(stacks, shape);
    if (stack) stack.shapes.push(shape);
    else stacks.push({ color: shape.color, shapes: [shape] });
  }
  return stacks.map(({ color, shapes }, index) => ({
    ...createLayer(firstLayerId + index),
    color,
    shapes: shapes.map(({ contours }) => ({ contours: transformOutline(contours, transform) })),
  }));
}
