/** Groups unnamed shapes into letters, such as the stem and dot of "i" or the strokes of "A". */
import { combineOutlines, splitIntoShapes } from '../../geometry/booleans';
import { doBoundsOverlap } from '../../geometry/bounds';
import type { Bounds } from '../../geometry/types';
import type { Task } from '../../runtime/task';
import { getEnclosingBounds, getHeight, getHorizontalOverlap, getWidth } from './extents';
import { groupIntoRows } from './rows';
import type { ArtworkShape } from './types';

/** The fraction of the narrower cluster's width that lies over or under the other. */
const MIN_STACKING_RATIO = 0.5;
/** A wider element or group holds several letters. */
const MAX_LETTER_ASPECT_RATIO = 1.3;

export interface Cluster {
  readonly shapes: readonly ArtworkShape[];
  readonly bounds: Bounds;
}

export function createCluster(shapes: readonly ArtworkShape[]): Cluster {
  return { shapes, bounds: getEnclosingBounds(shapes) };
}

/** Keeps the shapes of an element or group together if they have the proportions of one letter. */
function clusterByPart(shapes: readonly ArtworkShape[]): Cluster[] {
  const shapesByPart = new Map<number, ArtworkShape[]>();
  for (const shape of shapes) {
    const partShapes = shapesByPart.get(shape.partIndex) ?? [];
    partShapes.push(shape);
    shapesByPart.set(shape.partIndex, partShapes);
  }
  return [...shapesByPart.values()].flatMap((partShapes) => {
    const part = createCluster(partShapes);
    const isLetter =
      shapesByPart.size > 1 &&
      getWidth(part.bounds) <= MAX_LETTER_ASPECT_RATIO * getHeight(part.bounds) &&
      groupIntoRows(partShapes).length === 1;
    return isLetter ? [part] : partShapes.map((shape) => createCluster([shape]));
  });
}

function areStacked({ bounds: first }: Cluster, { bounds: second }: Cluster): boolean {
  const narrowerWidth = Math.min(getWidth(first), getWidth(second));
  return getHorizontalOverlap(first, second) >= MIN_STACKING_RATIO * narrowerWidth;
}

/** Shapes of one paint are disjoint; others touch if their union is one shape. */
function doShapesTouch(first: ArtworkShape, second: ArtworkShape, unitScale: number): boolean {
  if (first.paintIndex === second.paintIndex) return false;
  if (!doBoundsOverlap(first.bounds, second.bounds)) return false;
  const union = combineOutlines(first.contours, second.contours, 'unite', unitScale);
  return splitIntoShapes(union).length === 1;
}

function areOneLetter(first: Cluster, second: Cluster, unitScale: number): boolean {
  return (
    areStacked(first, second) ||
    first.shapes.some((shape) =>
      second.shapes.some((other) => doShapesTouch(shape, other, unitScale)),
    )
  );
}

export function* clusterLetters(
  shapes: readonly ArtworkShape[],
  unitScale: number,
): Task<Cluster[]> {
  const rows: Cluster[][] = [];
  for (const row of groupIntoRows(clusterByPart(shapes))) {
    const letters: Cluster[] = [];
    for (let cluster of row) {
      yield 0;
      while (letters.length > 0 && areOneLetter(letters[letters.length - 1]!, cluster, unitScale)) {
        cluster = createCluster([...letters.pop()!.shapes, ...cluster.shapes]);
      }
      letters.push(cluster);
    }
    rows.push(letters);
  }
  return rows.flat();
}
