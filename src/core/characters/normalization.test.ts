import { composeCharacters, decomposeCharacter, getCombiningClass } from './normalization';

describe('decomposeCharacter', () => {
  it.each([
    ['ế', [0xea, 0x301]],
    ['ậ', [0x1ea1, 0x302]],
    ['が', [0x304b, 0x3099]],
    ['\u212B', [0xc5]],
    ['ø', null],
  ])('gives the canonical decomposition of %s', (character, expected) => {
    expect(decomposeCharacter(character.codePointAt(0))).toEqual(expected);
  });
});

it('composes only the pair that a character decomposes into', () => {
  expect([composeCharacters(0x1ea1, 0x302), composeCharacters(0xe2, 0x323)]).toEqual([
    0x1ead,
    null,
  ]);
});

it.each([
  [0x61, 0],
  [0x338, 1],
  [0x3099, 8],
  [0xe35, 0],
  [0xe38, 103],
  [0xe48, 107],
  [0x328, 202],
  [0x31b, 216],
  [0x323, 220],
  [0x309, 230],
  [0x345, 240],
])('gives code point %i the combining class %i', (codePoint, expected) => {
  expect(getCombiningClass(codePoint)).toBe(expected);
});
