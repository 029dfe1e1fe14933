import { parseNewCharacters } from './parse-new-characters';

it.each([
  ['characters', 'ß ! ß', [0xdf, 0x21]],
  ['characters', 'e\u0301', [0xe9]],
  ['characters', '❤\uFE0F😀', [0x2764, 0x1f600]],
  ['characters', 'U+00DF', [0xdf]],
  ['codePoints', 'df, 0x21; U+1F600', [0xdf, 0x21, 0x1f600]],
  ['codePoints', '0391 – 0393', [0x391, 0x392, 0x393]],
])('parses the %s %s', (mode, text, codePoints) => {
  expect(parseNewCharacters(text, mode)).toEqual({ codePoints });
});

it.each([
  ['xyz', /“xyz” isn’t a code point/],
  ['0393-0391', /isn’t a code point/],
  ['D800', /surrogate/],
  ['0-10FFFF', /at most 3000/],
])('refuses the code points %s', (text, expectedMessage) => {
  expect(parseNewCharacters(text, 'codePoints').error).toMatch(expectedMessage);
});
