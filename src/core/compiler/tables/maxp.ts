/** The glyph count and TrueType's memory needs. OpenType: "maxp — Maximum Profile". */
import { encodeWords, splitFixed, splitUint32 } from '../binary/words';

const CFF_VERSION = 0x00005000;

export function writeCffMaxpTable(glyphCount: number): Uint8Array {
  return encodeWords([...splitUint32(CFF_VERSION), glyphCount]);
}

export function writeTrueTypeMaxpTable(
  glyphCount: number,
  maxPointCount: number,
  maxContourCount: number,
): Uint8Array {
  return encodeWords([
    ...splitFixed(1),
    glyphCount,
    maxPointCount,
    maxContourCount,
    0, // maxCompositePoints
    0, // maxCompositeContours
    1, // maxZones
    ...Array<number>(8).fill(0), // limits for instructions and components
  ]);
}
