import * as fontkit from 'fontkit';

import { compileFont } from '@/core/compiler/compile-font';
import { completeTask } from '@/core/runtime/task';

import { createRectangle, createTestFont, drawCharacter, TEST_TIMESTAMP } from './fonts';

/** A font in which each of `characters` is a rectangle. */
export function createDrawnFont(characters = 'A', options = {}) {
  return [...characters].reduce(
    (font, character) => drawCharacter(font, character, [createRectangle(50, 0, 450, 700)]),
    createTestFont(options),
  );
}

export function compileBytes(font, format = 'ttf', includesColor = true) {
  return completeTask(compileFont(font, { format, includesColor, timestamp: TEST_TIMESTAMP }))
    .bytes;
}

/** Decodes a font file with fontkit, which shares no code with the compiler. */
export function decodeFont(bytes) {
  return fontkit.create(Buffer.from(bytes));
}

export function compileAndDecode(font, format = 'ttf', includesColor = true) {
  return decodeFont(compileBytes(font, format, includesColor));
}

/** The path of a character as `[command, ...coordinates]` arrays. */
export function readPath(decodedFont, character) {
  const { commands } = decodedFont.glyphForCodePoint(character.codePointAt(0)).path;
  return commands.map(({ command, args }) => [command, ...args]);
}

/** The table records of an OTF or TTF file by tag, each with its data. */
export function readSfntTables(bytes) {
  const file = Buffer.from(bytes);
  const records = Array.from({ length: file.readUInt16BE(4) }, (_, index) => {
    const start = 12 + 16 * index;
    const [checksum, offset, length] = [4, 8, 12].map((field) => file.readUInt32BE(start + field));
    const data = file.subarray(offset, offset + length);
    return [file.toString('ascii', start, start + 4), { checksum, offset, data }];
  });
  return Object.fromEntries(records);
}
