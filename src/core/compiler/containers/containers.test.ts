import { inflateSync } from 'node:zlib';

import {
  compileAndDecode,
  compileBytes,
  createDrawnFont,
  readSfntTables,
} from '../../../../test/support/compiled-fonts';
import { getSampleFont } from '../../../../test/support/sample-font';

function sumWords(bytes) {
  const padded = Buffer.concat([bytes], Math.ceil(bytes.length / 4) * 4);
  let sum = 0;
  for (let offset = 0; offset < padded.length; offset += 4) sum += padded.readUInt32BE(offset);
  return sum % 2 ** 32;
}

function readWoffTables(bytes) {
  const file = Buffer.from(bytes);
  return Array.from({ length: file.readUInt16BE(12) }, (_, index) => {
    const start = 44 + 20 * index;
    const [offset, storedLength, length] = [4, 8, 12].map((field) =>
      file.readUInt32BE(start + field),
    );
    const stored = file.subarray(offset, offset + storedLength);
    return { tag: file.toString('ascii', start, start + 4), stored, length };
  });
}

function listPaths(decodedFont) {
  return Array.from({ length: decodedFont.numGlyphs }, (_, index) =>
    decodedFont.getGlyph(index).path.toSVG(),
  );
}

describe.each(['otf', 'ttf'])('%s directory', (format) => {
  it('has the checksum of each table', () => {
    const { head, ...tables } = readSfntTables(compileBytes(getSampleFont(), format));
    const headWithoutAdjustment = { ...head, data: Buffer.from(head.data).fill(0, 8, 12) };
    for (const { checksum, data } of [headWithoutAdjustment, ...Object.values(tables)]) {
      expect(checksum).toBe(sumWords(data));
    }
  });

  it('makes the whole file sum to 0xB1B0AFBA', () => {
    expect(sumWords(compileBytes(getSampleFont(), format))).toBe(0xb1b0afba);
  });

  it('is sorted by tag', () => {
    const tags = Object.keys(readSfntTables(compileBytes(createDrawnFont(), format)));
    expect(tags).toEqual([...tags].sort());
  });
});

it.each(['woff', 'woff2'])('has the outlines of the TTF in %s', (format) => {
  expect(listPaths(compileAndDecode(getSampleFont(), format))).toEqual(
    listPaths(compileAndDecode(getSampleFont(), 'ttf')),
  );
});

describe('WOFF', () => {
  it('compresses a table with zlib', () => {
    const { stored } = readWoffTables(compileBytes(getSampleFont(), 'woff')).find(
      ({ tag }) => tag === 'glyf',
    );
    expect(
      inflateSync(stored).equals(readSfntTables(compileBytes(getSampleFont())).glyf.data),
    ).toBe(true);
  });

  it('stores a table that does not shrink', () => {
    const { stored, length } = readWoffTables(compileBytes(createDrawnFont(), 'woff')).find(
      ({ tag }) => tag === 'gasp',
    );
    expect(stored).toHaveLength(length);
  });
});

describe('WOFF2', () => {
  it('applies the glyf transform', () => {
    const { glyf, loca } = compileAndDecode(createDrawnFont(), 'woff2').directory.tables;
    expect([glyf.transformed, loca.transformLength]).toEqual([true, 0]);
  });

  it.each(['A', 'AB', 'ABC', 'ABCD'])('is padded to 4 bytes with the glyphs %s', (characters) => {
    const file = Buffer.from(compileBytes(createDrawnFont(characters), 'woff2'));
    expect([file.length % 4, file.readUInt32BE(8)]).toEqual([0, file.length]);
  });
});
