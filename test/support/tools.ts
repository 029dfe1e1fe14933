import { DEFAULT_SETTINGS } from '@/core/font/create-font';
import { getOutlineBounds } from '@/core/geometry/bounds';
import { parseSvgPath } from '@/core/geometry/svg-path';
import { listAllNodes } from '@/core/tools/contour-nodes';
import { INITIAL_TOOL_STATES, reduceTool } from '@/core/tools/tool-states';

/** A counter-clockwise circle of radius 200 around (300, 300), with four smooth nodes. */
export const CIRCLE_PATH =
  'M500 300C500 410.46 410.46 500 300 500C189.54 500 100 410.46 100 300' +
  'C100 189.54 189.54 100 300 100C410.46 100 500 189.54 500 300Z';

export function createShape(pathData, { isSmooth = false } = {}) {
  const contours = parseSvgPath(pathData).map((contour) => ({
    ...contour,
    points: contour.points.map((point) =>
      isSmooth && point.type === 'on' ? { ...point, smooth: true } : point,
    ),
  }));
  return { contours };
}

export function getShapeBounds(shape) {
  return getOutlineBounds(shape.contours);
}

export function listNodePositions(shapes) {
  return listAllNodes(shapes).map(({ node }) => [node.x, node.y]);
}

/** Drives one tool with pointer events and applies its commits, at one screen point per unit. */
export function createToolDriver(tool, shapes = [], { settings = {}, ...contextChanges } = {}) {
  const driver = {
    shapes,
    states: INITIAL_TOOL_STATES,
    preview: undefined,
    commitCount: 0,
    send(type, x, y, pressure) {
      const result = reduceTool(
        tool,
        driver.states,
        { type, point: { x, y, pressure } },
        {
          shapes: driver.shapes,
          settings: { ...DEFAULT_SETTINGS, isSnappingEnabled: false, ...settings },
          unitScale: 1,
          zoom: 1,
          guideLines: { x: [0], y: [0, 700] },
          isSelectionAdditive: false,
          ...contextChanges,
        },
      );
      driver.states = result.state;
      driver.preview = result.preview;
      if (result.commit && result.commit !== driver.shapes) {
        driver.shapes = result.commit;
        driver.commitCount += 1;
      }
      return driver;
    },
    /** Puts the pointer down on the first of `points` and moves it through the others. */
    press(...points) {
      points.forEach((point, index) => driver.send(index === 0 ? 'down' : 'move', ...point));
      return driver;
    },
    drag: (...points) => driver.press(...points).send('up', ...points.at(-1)),
    tap: (x, y) => driver.drag([x, y]),
  };
  return driver;
}
