/** Type 2 charstrings (Adobe Technical Note 5177), without hints or subroutines. */
import type { ContourPoint, Outline } from '../../geometry/types';

const MAX_OPERAND_COUNT = 48;
/** Two operands of three bytes, and an operator. */
const MAX_POINT_BYTE_COUNT = 7;
const MAX_ONE_BYTE_MAGNITUDE = 107;
const ONE_BYTE_BIAS = 139;

const NO_OPERATOR = 0;
const VMOVETO = 4;
const RLINETO = 5;
const HLINETO = 6;
const VLINETO = 7;
const RRCURVETO = 8;
const ENDCHAR = 14;
const RMOVETO = 21;
const HMOVETO = 22;
const VVCURVETO = 26;
const HHCURVETO = 27;
const VHCURVETO = 30;
const HVCURVETO = 31;

/** Consecutive segments share one operator where their forms allow it. */
interface CharstringWriter {
  readonly bytes: Uint8Array;
  byteCount: number;
  /** The operator that follows the operands written so far. */
  pendingOperator: number;
  operandCount: number;
  /** The operator of a segment that can join the pending one. */
  joinableOperator: number;
}

/**
 * Writes an integer in -32768..32767, in the encoding that charstrings and DICTs share. Returns
 * the offset after it.
 */
export function writeInteger(bytes: Uint8Array | number[], offset: number, value: number): number {
  const magnitude = value < 0 ? -value : value;
  if (magnitude <= MAX_ONE_BYTE_MAGNITUDE) {
    bytes[offset] = value + ONE_BYTE_BIAS;
    return offset + 1;
  }
  if (magnitude <= 1131) {
    bytes[offset] = ((magnitude - 108) >> 8) + (value < 0 ? 251 : 247);
    bytes[offset + 1] = (magnitude - 108) & 255;
    return offset + 2;
  }
  bytes[offset] = 28;
  bytes[offset + 1] = (value >> 8) & 255;
  bytes[offset + 2] = value & 255;
  return offset + 3;
}

function writeSegment(
  writer: CharstringWriter,
  operator: number,
  nextOperator: number,
  operands: readonly number[],
): void {
  const { bytes } = writer;
  let offset = writer.byteCount;
  const operandCount = operands.length;
  const isFull = writer.operandCount + operandCount > MAX_OPERAND_COUNT;
  if (operator !== writer.joinableOperator || isFull) {
    if (writer.pendingOperator !== NO_OPERATOR) bytes[offset++] = writer.pendingOperator;
    writer.pendingOperator = operator;
    writer.operandCount = 0;
  }
  for (let index = 0; index < operandCount; index++) {
    const value = operands[index]!;
    // Most operands take one byte, and a call costs more than writing it.
    const isOneByte = value >= -MAX_ONE_BYTE_MAGNITUDE && value <= MAX_ONE_BYTE_MAGNITUDE;
    if (isOneByte) bytes[offset++] = value + ONE_BYTE_BIAS;
    else offset = writeInteger(bytes, offset, value);
  }
  writer.byteCount = offset;
  writer.operandCount += operandCount;
  writer.joinableOperator = nextOperator;
}

function writeMove(writer: CharstringWriter, dx: number, dy: number): void {
  if (dy === 0) writeSegment(writer, HMOVETO, NO_OPERATOR, [dx]);
  else if (dx === 0) writeSegment(writer, VMOVETO, NO_OPERATOR, [dy]);
  else writeSegment(writer, RMOVETO, NO_OPERATOR, [dx, dy]);
}

function writeLine(writer: CharstringWriter, dx: number, dy: number): void {
  if (dy === 0) writeSegment(writer, HLINETO, VLINETO, [dx]);
  else if (dx === 0) writeSegment(writer, VLINETO, HLINETO, [dy]);
  else writeSegment(writer, RLINETO, RLINETO, [dx, dy]);
}

/** Picks the operator that omits the zeros of horizontal and vertical end tangents. */
function writeCubic(
  writer: CharstringWriter,
  start: ContourPoint,
  control1: ContourPoint,
  control2: ContourPoint,
  end: ContourPoint,
): void {
  const dx1 = control1.x - start.x;
  const dy1 = control1.y - start.y;
  const dx2 = control2.x - control1.x;
  const dy2 = control2.y - control1.y;
  const dx3 = end.x - control2.x;
  const dy3 = end.y - control2.y;
  if (dy1 === 0) {
    if (dx3 === 0) writeSegment(writer, HVCURVETO, VHCURVETO, [dx1, dx2, dy2, dy3]);
    else if (dy3 === 0) writeSegment(writer, HHCURVETO, HHCURVETO, [dx1, dx2, dy2, dx3]);
    else writeSegment(writer, HVCURVETO, NO_OPERATOR, [dx1, dx2, dy2, dy3, dx3]);
  } else if (dx1 === 0) {
    if (dy3 === 0) writeSegment(writer, VHCURVETO, HVCURVETO, [dy1, dx2, dy2, dx3]);
    else if (dx3 === 0) writeSegment(writer, VVCURVETO, VVCURVETO, [dy1, dx2, dy2, dy3]);
    else writeSegment(writer, VHCURVETO, NO_OPERATOR, [dy1, dx2, dy2, dx3, dy3]);
  } else if (dy3 === 0 || dx3 === 0) {
    // The extra leading operand is allowed only on an operator's first segment.
    writer.joinableOperator = NO_OPERATOR;
    if (dy3 === 0) writeSegment(writer, HHCURVETO, HHCURVETO, [dy1, dx1, dx2, dy2, dx3]);
    else writeSegment(writer, VVCURVETO, VVCURVETO, [dx1, dy1, dx2, dy2, dy3]);
  } else {
    writeSegment(writer, RRCURVETO, RRCURVETO, [dx1, dy1, dx2, dy2, dx3, dy3]);
  }
}

/** `outline` has integer coordinates, and `widthDelta` is the advance minus `nominalWidthX`. */
export function encodeCharstring(outline: Outline, widthDelta: number): Uint8Array {
  // Each contour's first point may be written twice, and one more stands for the width and the end.
  const pointCount = outline.reduce((sum, { points }) => sum + points.length + 1, 1);
  const bytes = new Uint8Array(MAX_POINT_BYTE_COUNT * pointCount);
  const writer: CharstringWriter = {
    bytes,
    byteCount: writeInteger(bytes, 0, widthDelta),
    pendingOperator: NO_OPERATOR,
    operandCount: 0,
    joinableOperator: NO_OPERATOR,
  };
  let current: ContourPoint = { x: 0, y: 0, type: 'on' };
  for (const { points } of outline) {
    const first = points[0]!;
    writeMove(writer, first.x - current.x, first.y - current.y);
    current = first;
    // A closing line is implied.
    for (let index = 1; index < points.length;) {
      const start = current;
      const next = points[index]!;
      if (next.type === 'on') {
        current = next;
        writeLine(writer, next.x - start.x, next.y - start.y);
        index += 1;
      } else {
        current = points[index + 2] ?? first;
        writeCubic(writer, start, next, points[index + 1]!, current);
        index += 3;
      }
    }
  }
  writeSegment(writer, ENDCHAR, NO_OPERATOR, []);
  bytes[writer.byteCount] = ENDCHAR;
  return bytes.subarray(0, writer.byteCount + 1);
}
