/** Global values. OpenType: "head — Font Header Table". */
import type { Font } from '../../font/types';
import type { Bounds } from '../../geometry/types';
import { encodeWords, splitFixed, splitUint32, type Words } from '../binary/words';
import type { FontNames } from '../font-names';

export const CHECKSUM_ADJUSTMENT_OFFSET = 8;

const MAGIC_NUMBER = 0x5f0f3cf5;
/** The baseline is at y = 0, and the left side bearing point at x = 0. */
const ORIGIN_FLAGS = 0x0003;
const LOSSLESSLY_TRANSFORMED_FLAG = 0x0800;
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const SMALLEST_READABLE_PIXEL_SIZE = 6;
const LEFT_TO_RIGHT_WITH_NEUTRALS = 2;

export interface HeadSource {
  readonly font: Font;
  readonly names: FontNames;
  readonly bounds: Bounds;
  readonly timestamp: number;
  readonly hasLongOffsets: boolean;
  /** Set in WOFF2, whose decoder rebuilds `glyf`. */
  readonly isTransformed: boolean;
}

function splitDate(timestamp: number): Words {
  const seconds = Math.floor(timestamp / 1000) + SECONDS_FROM_1904_TO_1970;
  return [...splitUint32(Math.floor(seconds / 2 ** 32)), ...splitUint32(seconds)];
}

export function writeHeadTable(source: HeadSource): Uint8Array {
  const { font, names, bounds } = source;
  return encodeWords([
    ...splitFixed(1),
    ...splitFixed(parseFloat(font.info.version)),
    ...splitUint32(0), // checksumAdjustment, which the container sets
    ...splitUint32(MAGIC_NUMBER),
    ORIGIN_FLAGS | (source.isTransformed ? LOSSLESSLY_TRANSFORMED_FLAG : 0),
    font.metrics.unitsPerEm,
    ...splitDate(font.createdAt),
    ...splitDate(source.timestamp),
    ...[bounds.xMin, bounds.yMin, bounds.xMax, bounds.yMax],
    (names.isBold ? 1 : 0) | (names.isItalic ? 2 : 0),
    SMALLEST_READABLE_PIXEL_SIZE,
    LEFT_TO_RIGHT_WITH_NEUTRALS,
    source.hasLongOffsets ? 1 : 0,
    0, // glyphDataFormat
  ]);
}
