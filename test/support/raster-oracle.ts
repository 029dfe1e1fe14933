/**
 * A scanline filler and a distance index for checking geometry. They share no code with
 * src/core/geometry: this file reads contour points itself.
 */

const CELL_SIZE = 8;

/** Each segment as an array of its 2 or 4 points. */
export function readSegments(outline) {
  return outline
    .filter((contour) => contour.closed)
    .flatMap(({ points }) =>
      points.flatMap((point, index) => {
        if (point.type !== 'on') return [];
        const pointCount = points[(index + 1) % points.length].type === 'on' ? 2 : 4;
        const getPoint = (_, offset) => points[(index + offset) % points.length];
        return [Array.from({ length: pointCount }, getPoint)];
      }),
    );
}

export function evaluateBezier(points, t) {
  const weights =
    points.length === 2
      ? [1 - t, t]
      : [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
  let x = 0;
  let y = 0;
  for (let index = 0; index < points.length; index++) {
    x += weights[index] * points[index].x;
    y += weights[index] * points[index].y;
  }
  return { x, y };
}

/** Chords within about 0.005 units of the segment. */
export function traceSegment(points) {
  const [p0, p1, p2, p3] = points;
  const measureBend = (a, b, c) => Math.hypot(a.x - 2 * b.x + c.x, a.y - 2 * b.y + c.y);
  const bend = p2 ? Math.max(measureBend(p0, p1, p2), measureBend(p1, p2, p3)) : 0;
  const stepCount = Math.max(1, Math.ceil(12 * Math.sqrt(bend)));
  const edges = [];
  for (let step = 1, start = p0; step <= stepCount; step++) {
    const end = step === stepCount ? points.at(-1) : evaluateBezier(points, step / stepCount);
    edges.push({ start, end });
    start = end;
  }
  return edges;
}

export function traceOutline(outline) {
  return readSegments(outline).flatMap(traceSegment);
}

export function measureEdgeDistance({ start, end }, point) {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const t = Math.min(1, Math.max(0, projection / (deltaX ** 2 + deltaY ** 2 || 1)));
  return Math.sqrt((start.x + t * deltaX - point.x) ** 2 + (start.y + t * deltaY - point.y) ** 2);
}

/** Returns a function that gives a point's distance to the nearest edge, capped at 1 unit. */
export function indexEdges(edges) {
  const cells = new Map();
  const getCell = (coordinate) => Math.floor(coordinate / CELL_SIZE);
  const getKey = (column, row) => column * 4096 + row;
  for (const edge of edges) {
    const { start, end } = edge;
    const lastColumn = getCell(Math.max(start.x, end.x) + 1);
    const lastRow = getCell(Math.max(start.y, end.y) + 1);
    for (let column = getCell(Math.min(start.x, end.x) - 1); column <= lastColumn; column++) {
      for (let row = getCell(Math.min(start.y, end.y) - 1); row <= lastRow; row++) {
        const key = getKey(column, row);
        if (!cells.has(key)) cells.set(key, []);
        cells.get(key).push(edge);
      }
    }
  }
  return (point) =>
    (cells.get(getKey(getCell(point.x), getCell(point.y))) ?? []).reduce(
      (distance, edge) => Math.min(distance, measureEdgeDistance(edge, point)),
      1,
    );
}

/** Calls `visitSpan(startX, endX, y, windings)` for each span of each scanline, 2 units apart. */
export function scanEdgeLists(edgeLists, visitSpan) {
  const getScanlineY = (row) => 2 * row + 0.6180339;
  const rows = new Map();
  edgeLists.forEach((edges, listIndex) => {
    for (const { start, end } of edges) {
      const [yMin, yMax] = start.y < end.y ? [start.y, end.y] : [end.y, start.y];
      for (let row = Math.floor(yMin / 2) - 1; getScanlineY(row) < yMax; row++) {
        const y = getScanlineY(row);
        if (y < yMin) continue;
        const x = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
        if (!rows.has(row)) rows.set(row, []);
        rows.get(row).push({ x, listIndex, change: end.y < start.y ? 1 : -1 });
      }
    }
  });
  for (const [row, crossings] of rows) {
    crossings.sort((first, second) => first.x - second.x);
    const windings = edgeLists.map(() => 0);
    for (let index = 0; index < crossings.length - 1; index++) {
      const { x, listIndex, change } = crossings[index];
      windings[listIndex] += change;
      visitSpan(x, crossings[index + 1].x, getScanlineY(row), windings);
    }
  }
}

/**
 * How far `result` is from the area that `isFilled(operandWindings)` describes, capped at 1 unit:
 * the largest distance to an operand's edge from a wrongly filled point or from the result's edge.
 * A winding number other than 0 and 1, as in an overlap or a reversed contour, is wrongly filled.
 */
export function measureDeviation(result, operands, isFilled) {
  const resultEdges = traceOutline(result);
  const operandEdges = operands.map(traceOutline);
  const measureDistance = indexEdges(operandEdges.flat());
  let deviation = 0;
  const includePoint = (point) => (deviation = Math.max(deviation, measureDistance(point)));
  scanEdgeLists([resultEdges, ...operandEdges], (startX, endX, y, [winding, ...windings]) => {
    if (winding === (isFilled(windings) ? 1 : 0)) return;
    for (const t of [0.25, 0.5, 0.75]) includePoint({ x: startX + t * (endX - startX), y });
  });
  for (const { start, end } of resultEdges) {
    includePoint(start);
    includePoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
  }
  return deviation;
}

/** The segments of `source` that stay a unit clear of `others` and that `result` has altered. */
export function listAlteredSegments(result, source, others) {
  const formatSegment = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ');
  const resultKeys = new Set(
    readSegments(result).flatMap((points) => [points, points.toReversed()].map(formatSegment)),
  );
  const measureToResult = indexEdges(traceOutline(result));
  const measureToOthers = indexEdges(others.flatMap(traceOutline));
  const isClear = ({ start, end }) => {
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)) || 1;
    for (let step = 0; step <= stepCount; step++) {
      if (measureToOthers(evaluateBezier([start, end], step / stepCount)) < 1) return false;
    }
    return true;
  };
  return readSegments(source).filter(
    (points) =>
      !resultKeys.has(formatSegment(points)) &&
      measureToResult(evaluateBezier(points, 0.5)) < 0.5 &&
      traceSegment(points).every(isClear),
  );
}
