import { createRandom, pickItem } from '../../../test/support/random';
import { CIRCLE_PATH, createShape, listNodePositions } from '../../../test/support/tools';
import { getOutlineArea } from '../geometry/area';
import { getCrossProduct, getDirection } from '../geometry/points';
import { listSegments } from '../geometry/segments';
import { formatSvgPath } from '../geometry/svg-path';
import { findNode, joinNodes, listAllNodes, listNodes } from './contour-nodes';
import { deleteNodes, insertNode, simplifyShapes } from './node-count';
import { moveHandle, moveNodes, setNodesSmooth } from './node-movement';

const SQUARE = createShape('M100 100H500V500H100Z');
const CIRCLE = createShape(CIRCLE_PATH, { isSmooth: true });
/** Node 1 joins a line to a curve. */
const HOOK = createShape('M0 0L100 0C150 0 200 50 200 100', { isSmooth: true });

function getAddress(nodeIndex) {
  return { shapeIndex: 0, contourIndex: 0, nodeIndex };
}

function measureKink(from, node, to) {
  return Math.abs(getCrossProduct(getDirection(from, node), getDirection(node, to)));
}

it.each([SQUARE, CIRCLE, HOOK])('converts contour %# to nodes and back unchanged', (shape) => {
  const [contour] = shape.contours;
  expect(joinNodes(listNodes(contour), contour.closed)).toEqual(contour);
});

describe('deleteNodes', () => {
  it('restores the curve when an added node is deleted', () => {
    const shapes = deleteNodes(insertNode([CIRCLE], getAddress(0), 0.3), [getAddress(1)]);
    const { handleOut } = findNode(shapes, getAddress(0));
    expect(handleOut.x).toBeCloseTo(500);
    expect(Math.abs(handleOut.y - 410.46)).toBeLessThan(2);
  });

  it('keeps the area of a circle within 3% when its first node is deleted', () => {
    const [shape] = deleteNodes([CIRCLE], [getAddress(0)]);
    const ratio = getOutlineArea(shape.contours) / getOutlineArea(CIRCLE.contours);
    expect(Math.abs(ratio - 1)).toBeLessThan(0.03);
  });

  it('joins two lines with a line', () => {
    const [shape] = deleteNodes([SQUARE], [getAddress(2)]);
    expect(formatSvgPath(shape.contours)).toBe('M100 100L500 100L100 500Z');
  });

  it('shortens an open contour at its end', () => {
    expect(formatSvgPath(deleteNodes([HOOK], [getAddress(2)])[0].contours)).toBe('M0 0L100 0');
  });

  it('removes a shape that no longer encloses an area', () => {
    expect(deleteNodes([SQUARE], [getAddress(0), getAddress(1)])).toEqual([]);
  });
});

describe('smooth nodes', () => {
  it('gives a corner between two lines collinear handles', () => {
    const node = findNode(setNodesSmooth([SQUARE], [getAddress(1)], true), getAddress(1));
    expect(measureKink(node.handleIn, node, node.handleOut)).toBeCloseTo(0);
  });

  it('keeps the shape when a node becomes a corner', () => {
    const [shape] = setNodesSmooth([CIRCLE], [getAddress(1)], false);
    expect(formatSvgPath(shape.contours)).toBe(formatSvgPath(CIRCLE.contours));
    expect(findNode([shape], getAddress(1)).isSmooth).toBe(false);
  });

  it('keeps a handle on the adjoining line', () => {
    const shapes = moveHandle([HOOK], getAddress(1), 'handleOut', { x: 180, y: 40 });
    expect(findNode(shapes, getAddress(1)).handleOut).toMatchObject({ x: 180, y: 0 });
  });

  it('turns a handle when the far end of the adjoining line moves', () => {
    const shapes = moveNodes([HOOK], [getAddress(0)], { x: 0, y: -60 });
    const node = findNode(shapes, getAddress(1));
    expect(measureKink({ x: 0, y: -60 }, node, node.handleOut)).toBeCloseTo(0);
  });
});

describe('simplifyShapes', () => {
  it('removes redundant nodes', () => {
    const shapes = [3, 2, 1, 0].reduce(
      (current, nodeIndex) => insertNode(current, getAddress(nodeIndex), 0.4),
      [CIRCLE],
    );
    expect(listNodePositions(simplifyShapes(shapes, [], 1))).toHaveLength(4);
  });

  it('returns the same shapes when no node can go', () => {
    const shapes = [SQUARE];
    expect(simplifyShapes(shapes, [], 1)).toBe(shapes);
  });
});

it('keeps contours well-formed and finite through seeded edit sequences', () => {
  const random = createRandom(7);
  const pickPoint = () => ({
    x: Math.round(random() * 4) * 100,
    y: Math.round(random() * 4) * 100,
  });
  const edits = [
    (shapes, address) => moveNodes(shapes, [address], pickPoint()),
    (shapes, address) => moveHandle(shapes, address, 'handleOut', pickPoint()),
    (shapes, address) => setNodesSmooth(shapes, [address], random() < 0.7),
    (shapes, address) => insertNode(shapes, address, random()),
    (shapes, address) => deleteNodes(shapes, [address]),
    (shapes, address) => simplifyShapes(shapes, [address], 1),
  ];
  for (let caseIndex = 0; caseIndex < 60; caseIndex++) {
    let shapes = [SQUARE, CIRCLE, HOOK];
    for (let step = 0; step < 20 && shapes.length > 0; step++) {
      shapes = pickItem(random, edits)(shapes, pickItem(random, listAllNodes(shapes)).address);
    }
    for (const contour of shapes.flatMap(({ contours }) => contours)) {
      const types = contour.points.map(({ type }) => (type === 'on' ? 'n' : 'h')).join('');
      expect(types).toMatch(contour.closed ? /^(n(hh)?)+$/ : /^(n(hh)?)*n$/);
      expect(JSON.stringify(listSegments(contour))).not.toContain('null');
    }
  }
});
