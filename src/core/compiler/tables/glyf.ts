/** TrueType outlines and their offsets. OpenType: "glyf — Glyph Data", "loca — Index to Location". */
import type { Bounds } from '../../geometry/types';
import { concatenateBytes, listOffsets } from '../binary/bytes';
import { encodeWords, MAX_UINT16, splitUint32 } from '../binary/words';
import type { QuadraticOutline } from '../outlines/quadratic-outline';

const ON_CURVE = 0x01;
const X_SHORT = 0x02;
const Y_SHORT = 0x04;
const REPEAT = 0x08;
const X_SAME_OR_POSITIVE = 0x10;
const Y_SAME_OR_POSITIVE = 0x20;
const MAX_REPEAT_COUNT = 255;
/** A flag and two 16-bit deltas. */
const MAX_POINT_BYTE_COUNT = 5;

/**
 * Writes one coordinate of every point at `start`, adds its bits to `flags`, and returns the end.
 * `short` and `sameOrPositive` are that axis's flag bits.
 */
function writeCoordinates(
  bytes: Uint8Array,
  start: number,
  flags: Uint8Array,
  coordinates: readonly number[],
  short: number,
  sameOrPositive: number,
): number {
  const pointCount = flags.length;
  let end = start;
  let previous = 0;
  for (let index = 0; index < pointCount; index++) {
    const delta = coordinates[index]! - previous;
    previous += delta;
    if (delta === 0) {
      flags[index]! |= sameOrPositive;
    } else if (delta >= -255 && delta <= 255) {
      flags[index]! |= delta < 0 ? short : short | sameOrPositive;
      bytes[end++] = delta < 0 ? -delta : delta;
    } else {
      bytes[end++] = delta >> 8;
      bytes[end++] = delta;
    }
  }
  return end;
}

/** Adds the on-curve bits and writes the flags at `start`, with runs shortened. Returns the end. */
function writeFlags(
  bytes: Uint8Array,
  start: number,
  flags: Uint8Array,
  isOnCurve: readonly boolean[],
): number {
  const pointCount = flags.length;
  let end = start;
  let previousFlag = -1;
  let repeatCount = 0;
  for (let index = 0; index < pointCount; index++) {
    const flag = isOnCurve[index] ? flags[index]! | ON_CURVE : flags[index]!;
    repeatCount = flag === previousFlag && repeatCount < MAX_REPEAT_COUNT ? repeatCount + 1 : 0;
    previousFlag = flag;
    if (repeatCount < 2) {
      bytes[end++] = flag;
    } else {
      bytes[end - 2] = flag | REPEAT;
      bytes[end - 1] = repeatCount;
    }
  }
  return end;
}

export function encodeGlyph(outline: QuadraticOutline, bounds: Bounds | null): Uint8Array {
  if (!bounds) return new Uint8Array(0);
  const { xs, ys, pointCount, contourEndIndices } = outline;
  const instructionLength = 0;
  const header = encodeWords(
    [contourEndIndices.length, bounds.xMin, bounds.yMin, bounds.xMax, bounds.yMax].concat(
      contourEndIndices,
      instructionLength,
    ),
  );
  const bytes = new Uint8Array(header.length + MAX_POINT_BYTE_COUNT * pointCount);
  bytes.set(header);
  // The coordinates decide the flags, which precede them, so they move up once those are written.
  const flags = new Uint8Array(pointCount);
  const xStart = header.length + pointCount;
  const yStart = writeCoordinates(bytes, xStart, flags, xs, X_SHORT, X_SAME_OR_POSITIVE);
  const yEnd = writeCoordinates(bytes, yStart, flags, ys, Y_SHORT, Y_SAME_OR_POSITIVE);
  const flagsEnd = writeFlags(bytes, header.length, flags, outline.isOnCurve);
  bytes.set(bytes.subarray(xStart, yEnd), flagsEnd);
  return bytes.subarray(0, flagsEnd + yEnd - xStart);
}

/** The short `loca` format stores offsets divided by 2. */
const GLYPH_ALIGNMENT = 2;

export function writeGlyfTables(glyphData: readonly Uint8Array[], forcesLongOffsets: boolean) {
  const offsets = listOffsets(glyphData, GLYPH_ALIGNMENT);
  const glyf = concatenateBytes(glyphData, GLYPH_ALIGNMENT);
  const hasLongOffsets = forcesLongOffsets || glyf.length > 2 * MAX_UINT16;
  const locaWords = hasLongOffsets
    ? offsets.flatMap(splitUint32)
    : offsets.map((offset) => offset / 2);
  return { glyf, loca: encodeWords(locaWords), hasLongOffsets };
}
