/** Edits that add and remove nodes while changing the shape as little as possible. */
import type { Shape } from '../font/types';
import { mergeSegments, simplifyContour } from '../geometry/fit-curves';
import { createContour, listSegments, splitSegment, type Segment } from '../geometry/segments';
import type { Contour } from '../geometry/types';
import {
  isSameContour,
  joinNodes,
  listNodes,
  mapContours,
  mapSelectedContours,
  type NodeAddress,
} from './contour-nodes';

/** Units per 1000 em: under half a pixel in text of 150 pixels. */
const SIMPLIFY_TOLERANCE = 3;

/** Splits the segment that starts at `address`. The new node has the next index. */
export function insertNode(
  shapes: readonly Shape[],
  address: NodeAddress,
  t: number,
): readonly Shape[] {
  return mapSelectedContours(shapes, [address], (contour) => {
    const segments = listSegments(contour);
    // No segment starts at the last node of an open contour.
    if (address.nodeIndex >= segments.length) return contour;
    const splitSegments = segments.flatMap((segment, index) => {
      if (index !== address.nodeIndex) return [segment];
      const [head, tail] = splitSegment(segment, t);
      const node = { ...head.end, smooth: segment.kind === 'cubic' };
      return [
        { ...head, end: node },
        { ...tail, start: node },
      ];
    });
    return createContour(splitSegments, contour.closed);
  });
}

function deleteContourNodes(contour: Contour, nodeIndices: ReadonlySet<number>): Contour | null {
  const nodes = listNodes(contour);
  const keptIndices = nodes.map((_, index) => index).filter((index) => !nodeIndices.has(index));
  if (keptIndices.length < 2) {
    const keptNodes = keptIndices.map((index) => nodes[index]!);
    return contour.closed || keptNodes.length === 0 ? null : joinNodes(keptNodes, false);
  }
  const segments = listSegments(contour);
  const twoLaps = [...segments, ...segments];
  const boundaries = contour.closed
    ? [...keptIndices, keptIndices[0]! + nodes.length]
    : keptIndices;
  const merged = boundaries.slice(1).map((endIndex, index): Segment => {
    const run = twoLaps.slice(boundaries[index], endIndex);
    return run.length === 1 ? run[0]! : mergeSegments(run);
  });
  const enclosesNoArea =
    contour.closed && merged.length === 2 && merged.every(({ kind }) => kind === 'line');
  return enclosesNoArea ? null : createContour(merged, contour.closed);
}

/** Fits one segment over each run of deleted nodes. A contour with too few nodes left is removed. */
export function deleteNodes(
  shapes: readonly Shape[],
  selection: readonly NodeAddress[],
): readonly Shape[] {
  return mapSelectedContours(shapes, selection, deleteContourNodes);
}

/** Simplifies the contours that have a selected node, or all of them when `selection` is empty. */
export function simplifyShapes(
  shapes: readonly Shape[],
  selection: readonly NodeAddress[],
  unitScale: number,
): readonly Shape[] {
  return mapContours(shapes, (contour, address) => {
    if (selection.length > 0 && !selection.some((node) => isSameContour(node, address))) {
      return contour;
    }
    const simplified = simplifyContour(contour, SIMPLIFY_TOLERANCE * unitScale);
    return listNodes(simplified).length < listNodes(contour).length ? simplified : contour;
  });
}
