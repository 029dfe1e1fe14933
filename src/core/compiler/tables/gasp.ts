/**
 * Asks Windows to smooth the unhinted outlines at every size. OpenType: "gasp — Grid-fitting and
 * Scan-conversion Procedure Table".
 */
import { encodeWords, MAX_UINT16 } from '../binary/words';

const GRAYSCALE = 0x2;
const SYMMETRIC_SMOOTHING = 0x8;

export function writeGaspTable(): Uint8Array {
  const version = 1;
  const rangeCount = 1;
  return encodeWords([version, rangeCount, MAX_UINT16, GRAYSCALE | SYMMETRIC_SMOOTHING]);
}
