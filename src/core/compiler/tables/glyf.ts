/** TrueType outlines and their offsets. OpenType: "glyf — Glyph Data", "loca — Index to Location". */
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

/** Appends the delta's bytes and returns its flag bits. */
function pushDelta(bytes: number[], delta: number, short: number, sameOrPositive: number): number {
  if (delta === 0) return sameOrPositive;
  if (delta < -255 || delta > 255) {
    bytes.push((delta >> 8) & 255, delta & 255);
    return 0;
  }
  bytes.push(delta < 0 ? -delta : delta);
  return delta < 0 ? short : short | sameOrPositive;
}

export function encodeGlyph({ points, contourEndIndices, bounds }: QuadraticOutline): Uint8Array {
  if (!bounds) return new Uint8Array(0);
  const flagBytes: number[] = [];
  const xBytes: number[] = [];
  const yBytes: number[] = [];
  let previousX = 0;
  let previousY = 0;
  let previousFlag = -1;
  let repeatCount = 0;
  for (let index = 0; index < points.length; index++) {
    const { x, y, isOnCurve } = points[index]!;
    const flag =
      (isOnCurve ? ON_CURVE : 0) |
      pushDelta(xBytes, x - previousX, X_SHORT, X_SAME_OR_POSITIVE) |
      pushDelta(yBytes, y - previousY, Y_SHORT, Y_SAME_OR_POSITIVE);
    repeatCount = flag === previousFlag && repeatCount < MAX_REPEAT_COUNT ? repeatCount + 1 : 0;
    if (repeatCount < 2) {
      flagBytes.push(flag);
    } else {
      flagBytes[flagBytes.length - 2] = flag | REPEAT;
      flagBytes[flagBytes.length - 1] = repeatCount;
    }
    previousX = x;
    previousY = y;
    previousFlag = flag;
  }
  const { xMin, yMin, xMax, yMax } = bounds;
  const instructionLength = 0;
  const header = [contourEndIndices.length, xMin, yMin, xMax, yMax];
  const headerBytes = encodeWords([...header, ...contourEndIndices, instructionLength]);
  return concatenateBytes([headerBytes, flagBytes, xBytes, yBytes]);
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
