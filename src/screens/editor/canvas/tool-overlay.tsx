/** What each tool draws over the ink, in font units. */
import { Path } from 'react-native-skia';

import type { Layer, Shape } from '@/core/font/types';
import { createPolygonContour } from '@/core/geometry/segments';
import { formatSvgPath } from '@/core/geometry/svg-path';
import type { Point } from '@/core/geometry/types';
import {
  listNodes,
  locateNodes,
  type ContourNode,
  type NodeAddress,
} from '@/core/tools/contour-nodes';
import { getFrameBounds, listFrameHandles } from '@/core/tools/selection-frame';
import {
  getSelectionBounds,
  listSelectedShapes,
  type ShapeSelection,
} from '@/core/tools/shape-edits';
import type { Snap } from '@/core/tools/types';

import {
  formatBoundsPath,
  formatOutlinePath,
  Hairline,
  Markers,
  type SceneProps,
} from './drawing-primitives';
import { LINE_EXTENT_EMS } from './guide-lines';

interface ShapesProps extends SceneProps {
  readonly shapes: readonly Shape[];
}

function formatLine(start: Point, end: Point): string {
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

export function ShapeEdges({
  viewport,
  colors,
  shapes,
  width = 1.25,
}: ShapesProps & { readonly width?: number }) {
  return shapes.map(({ contours }, index) => (
    <Hairline
      key={index}
      viewport={viewport}
      path={formatOutlinePath(contours)}
      isDashed={contours.every(({ closed }) => !closed)}
      color={colors.accent}
      width={width}
    />
  ));
}

/** Open contours are dashed in the warning color, because they are not exported. */
export function OpenContours({
  viewport,
  colors,
  layers,
}: SceneProps & { readonly layers: readonly Layer[] }) {
  const contours = layers
    .filter(({ isVisible }) => isVisible)
    .flatMap(({ shapes }) => shapes.flatMap((shape) => shape.contours))
    .filter(({ closed }) => !closed);
  if (contours.length === 0) return null;
  const ends = contours.flatMap(({ points }) => [points[0]!, points[points.length - 1]!]);
  const color = colors.warning;
  return (
    <>
      <Hairline
        viewport={viewport}
        path={formatSvgPath(contours)}
        color={color}
        width={1.5}
        isDashed
      />
      <Markers
        viewport={viewport}
        points={ends}
        shape="round"
        size={7}
        fill={color}
        border={color}
      />
    </>
  );
}

interface NodeMarkersProps extends SceneProps {
  readonly nodes: readonly ContourNode[];
  readonly isSelected?: boolean;
}

/** Smooth nodes are round and corners are square. */
function NodeMarkers({ viewport, colors, nodes, isSelected }: NodeMarkersProps) {
  const fill = isSelected ? colors.accent : colors.surface;
  const border = isSelected ? colors.textPrimary : colors.accent;
  const size = isSelected ? 15 : 10;
  const smoothNodes = nodes.filter(({ isSmooth }) => isSmooth);
  const corners = nodes.filter(({ isSmooth }) => !isSmooth);
  return (
    <>
      <Markers
        viewport={viewport}
        fill={fill}
        border={border}
        points={smoothNodes}
        shape="round"
        size={size}
      />
      <Markers
        viewport={viewport}
        fill={fill}
        border={border}
        points={corners}
        shape="square"
        size={size - 1}
      />
    </>
  );
}

export function SelectedNodes({ viewport, colors, nodes }: NodeMarkersProps) {
  const handles = nodes.flatMap((node) =>
    [node.handleIn, node.handleOut].flatMap((handle) => (handle ? [{ node, handle }] : [])),
  );
  const color = colors.textPrimary;
  return (
    <>
      {handles.length > 0 && (
        <Hairline
          viewport={viewport}
          path={handles.map(({ node, handle }) => formatLine(node, handle)).join('')}
          color={color}
          opacity={0.6}
        />
      )}
      <Markers
        viewport={viewport}
        points={handles.map(({ handle }) => handle)}
        shape="round"
        size={10}
        fill={color}
        border={colors.surface}
      />
      <NodeMarkers viewport={viewport} colors={colors} nodes={nodes} isSelected />
    </>
  );
}

export function Nodes({
  shapes,
  selection,
  ...scene
}: ShapesProps & { readonly selection: readonly NodeAddress[] }) {
  const nodes = shapes.flatMap(({ contours }) => contours.flatMap(listNodes));
  return (
    <>
      <NodeMarkers {...scene} nodes={nodes} />
      <SelectedNodes {...scene} nodes={locateNodes(shapes, selection).map(({ node }) => node)} />
    </>
  );
}

interface SelectionFrameProps extends ShapesProps {
  readonly selection: ShapeSelection;
  readonly zoom: number;
}

export function SelectionFrame({ viewport, colors, shapes, selection, zoom }: SelectionFrameProps) {
  const bounds = getSelectionBounds(shapes, selection);
  if (!bounds) return null;
  const frame = getFrameBounds(bounds, zoom);
  const handles = listFrameHandles(bounds, zoom);
  const rotationHandle = handles.find(({ type }) => type === 'rotate')!.position;
  const scaleHandles = handles.filter(({ type }) => type === 'scale');
  const stem = formatLine(rotationHandle, { x: rotationHandle.x, y: frame.yMax });
  const { accent, surface } = colors;
  const selectedShapes = listSelectedShapes(shapes, selection);
  return (
    <>
      {selectedShapes.map(({ contours }, index) => (
        <Path
          key={index}
          path={formatOutlinePath(contours.filter(({ closed }) => closed))}
          color={accent}
          opacity={0.55}
        />
      ))}
      <ShapeEdges viewport={viewport} colors={colors} shapes={selectedShapes} width={2} />
      <Hairline viewport={viewport} path={formatBoundsPath(frame) + stem} color={accent} />
      <Markers
        viewport={viewport}
        points={scaleHandles.map(({ position }) => position)}
        shape="square"
        size={10}
        fill={surface}
        border={accent}
      />
      <Markers
        viewport={viewport}
        points={[rotationHandle]}
        shape="round"
        size={16}
        fill={accent}
        border={surface}
      />
    </>
  );
}

export function Lasso({
  viewport,
  colors,
  points,
}: SceneProps & { readonly points: readonly Point[] }) {
  const path = formatSvgPath([createPolygonContour(points)]);
  return (
    <>
      <Path path={path} color={colors.accent} opacity={0.1} />
      <Hairline viewport={viewport} path={path} color={colors.accent} width={1.5} isDashed />
    </>
  );
}

interface SnapLinesProps extends SceneProps {
  readonly snap: Snap;
  readonly unitsPerEm: number;
}

export function SnapLines({ viewport, colors, snap, unitsPerEm }: SnapLinesProps) {
  const extent = LINE_EXTENT_EMS * unitsPerEm;
  const vertical = snap.x === null ? '' : `M${snap.x} ${-extent}V${extent}`;
  const horizontal = snap.y === null ? '' : `M${-extent} ${snap.y}H${extent}`;
  const path = vertical + horizontal;
  return path ? <Hairline viewport={viewport} path={path} color={colors.negative} /> : null;
}
