/** PostScript outlines. OpenType: "CFF — Compact Font Format"; Adobe Technical Note 5176. */
import type { Font, FontMetrics } from '../../font/types';
import { getUnitScale } from '../../font/units';
import type { Bounds } from '../../geometry/types';
import { scaleProgress, type Task } from '../../runtime/task';
import { concatenateBytes, listOffsets } from '../binary/bytes';
import { encodeWords, listCodeUnits, splitUint32 } from '../binary/words';
import type { FontNames } from '../font-names';
import { mapInBatches } from '../map-in-steps';
import { writeInteger } from '../outlines/charstring';
import { findAsciiCodePoint, getUnderline } from './post';

const HEADER = [1, 0, 4, 4];

/** DICT operators. */
const VERSION = [0];
const FULL_NAME = [2];
const FAMILY_NAME = [3];
const FONT_BOUNDING_BOX = [5];
const BLUE_VALUES = [6];
const CHARSET = [15];
const CHARSTRINGS = [17];
const PRIVATE = [18];
const NOMINAL_WIDTH = [21];
const COPYRIGHT = [12, 0];
const ITALIC_ANGLE = [12, 2];
const UNDERLINE_POSITION = [12, 3];
const UNDERLINE_THICKNESS = [12, 4];
const FONT_MATRIX = [12, 7];

const STANDARD_STRING_COUNT = 391;
/** The standard strings 1 to 95 name ASCII in order, except for these two characters. */
const IRREGULAR_STRING_IDS: Readonly<Record<number, number>> = { 0x27: 104, 0x60: 124 };
/** The height of an alignment zone, in units per 1000 em. */
const OVERSHOOT = 12;
/** Sanitizers limit the length of a string; the `name` table has the full text. */
const MAX_STRING_LENGTH = 1024;

export interface CffSource {
  readonly font: Font;
  readonly names: FontNames;
  readonly glyphNames: readonly string[];
  readonly charstrings: readonly Uint8Array[];
  readonly nominalWidth: number;
  readonly bounds: Bounds;
}

function encodeIndex(items: readonly ArrayLike<number>[]): Uint8Array {
  if (items.length === 0) return encodeWords([0]);
  const offsets = listOffsets(items);
  const offsetSize = Math.ceil((32 - Math.clz32(offsets[items.length]! + 1)) / 8);
  const offsetBytes: number[] = [];
  for (const offset of offsets) {
    for (let shift = 8 * (offsetSize - 1); shift >= 0; shift -= 8) {
      offsetBytes.push(((offset + 1) >> shift) & 255);
    }
  }
  return concatenateBytes([encodeWords([items.length]), [offsetSize], offsetBytes, ...items]);
}

/** One nibble per character: digits, 10 for the point, 14 for the minus sign and 15 to end. */
function encodeReal(value: number): number[] {
  const text = value.toFixed(12).replace(/0+$/, '');
  const nibbles = Array.from(text, (character) => '0123456789.eE?-'.indexOf(character));
  const bytes = [30];
  for (let index = 0; index <= nibbles.length; index += 2) {
    bytes.push(((nibbles[index] ?? 15) << 4) | (nibbles[index + 1] ?? 15));
  }
  return bytes;
}

function encodeEntry(operator: readonly number[], operands: readonly number[]): number[] {
  const bytes: number[] = [];
  for (const operand of operands) {
    if (Number.isInteger(operand)) writeInteger(bytes, bytes.length, operand);
    else bytes.push(...encodeReal(operand));
  }
  return [...bytes, ...operator];
}

/** Five bytes per operand, so that the size of the DICT does not depend on the offsets in it. */
function encodeOffsetEntry(operator: readonly number[], operands: readonly number[]): number[] {
  const bytes = operands.flatMap((operand) => [29, ...encodeWords(splitUint32(operand))]);
  return [...bytes, ...operator];
}

function toAscii(text: string): string {
  return text
    .replace(/©/g, '(c)')
    .replace(/\s+/g, ' ')
    .normalize('NFD')
    .replace(/[^ -~]/g, '')
    .trim()
    .slice(0, MAX_STRING_LENGTH);
}

/** The edges of the baseline, x-height, cap height and ascender zones, as differences. */
function listBlueValueDeltas(metrics: FontMetrics): number[] {
  const overshoot = Math.round(OVERSHOOT * getUnitScale(metrics));
  const heights = [metrics.xHeight, metrics.capHeight, metrics.ascender];
  const edges = [-overshoot, 0];
  for (const height of heights.sort((first, second) => first - second)) {
    // Zones must be at least 3 units apart.
    if (height >= edges[edges.length - 1]! + 3) edges.push(height, height + overshoot);
  }
  return edges.map((edge, index) => edge - (edges[index - 1] ?? 0));
}

export function* writeCffTable(source: CffSource): Task<Uint8Array> {
  const { font, names, bounds } = source;
  const strings: string[] = [];
  const addString = (text: string) => STANDARD_STRING_COUNT + strings.push(text) - 1;
  const encodeText = (operator: readonly number[], text: string) =>
    text === '' ? [] : encodeEntry(operator, [addString(text)]);
  const getGlyphStringId = (glyphName: string) => {
    const codePoint = findAsciiCodePoint(glyphName);
    if (codePoint === null) return addString(glyphName);
    return IRREGULAR_STRING_IDS[codePoint] ?? codePoint - 0x1f;
  };

  const scale = 1 / font.metrics.unitsPerEm;
  const underline = getUnderline(font.metrics);
  const fontEntries = [
    ...encodeText(VERSION, toAscii(font.info.version)),
    ...encodeText(COPYRIGHT, toAscii(font.info.copyright)),
    ...encodeText(FULL_NAME, toAscii(names.fullName)),
    ...encodeText(FAMILY_NAME, toAscii(names.familyName)),
    ...encodeEntry(ITALIC_ANGLE, [font.italicAngle]),
    ...encodeEntry(UNDERLINE_POSITION, [underline.position]),
    ...encodeEntry(UNDERLINE_THICKNESS, [underline.thickness]),
    ...encodeEntry(FONT_MATRIX, [scale, 0, 0, scale, 0, 0]),
    ...encodeEntry(FONT_BOUNDING_BOX, [bounds.xMin, bounds.yMin, bounds.xMax, bounds.yMax]),
  ];
  const privateDict = [
    ...encodeEntry(BLUE_VALUES, listBlueValueDeltas(font.metrics)),
    ...encodeEntry(NOMINAL_WIDTH, [source.nominalWidth]),
  ];
  const stringIds = source.glyphNames.slice(1).map(getGlyphStringId);
  const charset = concatenateBytes([[0], encodeWords(stringIds)]);
  const stringData = yield* scaleProgress(mapInBatches(strings, listCodeUnits), 0, 0.5);
  const stringIndex = encodeIndex(stringData);
  yield 0.7;
  const charstringIndex = encodeIndex(source.charstrings);
  yield 0.9;

  const listHeadParts = (charsetOffset: number) => {
    const charstringOffset = charsetOffset + charset.length;
    const topDict = [
      ...fontEntries,
      ...encodeOffsetEntry(CHARSET, [charsetOffset]),
      ...encodeOffsetEntry(CHARSTRINGS, [charstringOffset]),
      ...encodeOffsetEntry(PRIVATE, [
        privateDict.length,
        charstringOffset + charstringIndex.length,
      ]),
    ];
    const nameIndex = encodeIndex([listCodeUnits(names.postScriptName)]);
    const globalSubroutineIndex = encodeIndex([]);
    return [HEADER, nameIndex, encodeIndex([topDict]), stringIndex, globalSubroutineIndex];
  };
  const headLength = concatenateBytes(listHeadParts(0)).length;
  return concatenateBytes([...listHeadParts(headLength), charset, charstringIndex, privateDict]);
}
