/** W3C: "WOFF File Format 2.0", section 5.1, "Transformed glyf table format". */
import { alignUp, concatenateBytes } from '../binary/bytes';
import { encodeWords, splitUint32 } from '../binary/words';
import type { QuadraticOutline } from '../outlines/quadratic-outline';

const OFF_CURVE = 0x80;
const LONG_LOCA_FORMAT = 1;

/** One glyph's share of each stream. */
export interface TransformedGlyph {
  readonly contourCount: number;
  readonly pointCounts: readonly number[];
  readonly flags: Uint8Array;
  readonly coordinates: Uint8Array;
}

/** The variable-length 255UInt16 type. */
function encodePointCount(count: number): number[] {
  if (count < 253) return [count];
  if (count < 506) return [255, count - 253];
  return count < 762 ? [254, count - 506] : [253, count >> 8, count & 255];
}

/** Appends the bytes of the shortest triplet encoding, and returns its index in section 5.2. */
function pushTriplet(bytes: number[], dx: number, dy: number): number {
  const x = dx < 0 ? -dx : dx;
  const y = dy < 0 ? -dy : dy;
  const xSign = dx < 0 ? 0 : 1;
  const ySign = dy < 0 ? 0 : 1;
  const signs = xSign + 2 * ySign;
  if (x === 0 && y < 1280) {
    bytes.push(y & 255);
    return 2 * (y >> 8) + ySign;
  }
  if (y === 0 && x < 1280) {
    bytes.push(x & 255);
    return 10 + 2 * (x >> 8) + xSign;
  }
  if (x <= 64 && y <= 64) {
    bytes.push((((x - 1) & 15) << 4) | ((y - 1) & 15));
    return 20 + 16 * ((x - 1) >> 4) + 4 * ((y - 1) >> 4) + signs;
  }
  if (x <= 768 && y <= 768) {
    bytes.push((x - 1) & 255, (y - 1) & 255);
    return 84 + 12 * ((x - 1) >> 8) + 4 * ((y - 1) >> 8) + signs;
  }
  if (x < 4096 && y < 4096) {
    bytes.push(x >> 4, ((x & 15) << 4) | (y >> 8), y & 255);
    return 120 + signs;
  }
  bytes.push(x >> 8, x & 255, y >> 8, y & 255);
  return 124 + signs;
}

export function transformGlyph(outline: QuadraticOutline): TransformedGlyph {
  const { xs, ys, isOnCurve, pointCount, contourEndIndices } = outline;
  const flags = new Uint8Array(pointCount);
  const coordinates: number[] = [];
  for (let index = 0; index < pointCount; index++) {
    const dx = xs[index]! - (index > 0 ? xs[index - 1]! : 0);
    const dy = ys[index]! - (index > 0 ? ys[index - 1]! : 0);
    flags[index] = pushTriplet(coordinates, dx, dy) | (isOnCurve[index] ? 0 : OFF_CURVE);
  }
  const instructionLength = 0;
  if (pointCount > 0) coordinates.push(instructionLength);
  const pointCounts = contourEndIndices.flatMap((endIndex, index) =>
    encodePointCount(endIndex - (contourEndIndices[index - 1] ?? -1)),
  );
  const contourCount = contourEndIndices.length;
  return { contourCount, pointCounts, flags, coordinates: new Uint8Array(coordinates) };
}

/** The decoder computes every bounding box, so the bitmap of explicit ones is all zeros. */
export function writeTransformedGlyf(glyphs: readonly TransformedGlyph[]): Uint8Array {
  const streams = [
    encodeWords(glyphs.map((glyph) => glyph.contourCount)),
    glyphs.flatMap((glyph) => glyph.pointCounts),
    concatenateBytes(glyphs.map((glyph) => glyph.flags)),
    concatenateBytes(glyphs.map((glyph) => glyph.coordinates)),
    [], // composite glyphs
    new Uint8Array(alignUp(glyphs.length, 32) / 8),
    [], // instructions
  ];
  const streamLengths = streams.flatMap((stream) => splitUint32(stream.length));
  const header = encodeWords([0, 0, glyphs.length, LONG_LOCA_FORMAT, ...streamLengths]);
  return concatenateBytes([header, ...streams]);
}
