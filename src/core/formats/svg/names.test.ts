import { createTestFont } from '../../../../test/support/fonts';
import { formatRectangle, readArtworks, wrapInSvg } from '../../../../test/support/svg';
import { addGlyphs } from '../../font/glyph-edits';

function readTarget(attributes, font = undefined) {
  return readArtworks(wrapInSvg(formatRectangle(attributes)), font)[0].target;
}

function readNames(content) {
  return readArtworks(wrapInSvg(content)).map(({ target }) => target?.name ?? null);
}

it.each([
  ['A', 'A'],
  ['g', 'g'],
  ['U+00e9', 'eacute'],
  ['u1F600', 'u1F600'],
  ['😀', 'u1F600'],
  ['_x31_0', '_10'],
  ['b_2', 'b_2'],
  ['é.alt', 'eacute.alt'],
  ['café au lait', 'cafe_au_lait'],
  ['ปลา', 'uni0E1Buni0E25uni0E32'],
  ['U+D800', 'U_D800'],
  ['star', 'star'],
  ['constructor', 'constructor'],
  ['__proto__', '__proto__'],
])('maps the id %s to the glyph %s', (id, name) => {
  expect(readTarget(`id="${id}"`).name).toBe(name);
});

it.each([
  'Layer 1',
  'Vector_2',
  'Vector (Stroke)',
  'path123',
  'path123-4-5',
  'g846',
  'Rectangle-Copy-2',
  'Combined-Shape',
  'Ebene_1',
  'XMLID_7_',
  'Star 1',
  '_x3C_Path_x3E_',
])('treats the generated id %s as no name', (id) => {
  expect(readTarget(`id="${id}"`)).toBeNull();
});

it('ignores a generated id when data-name is generated too', () => {
  expect(readTarget('id="c" data-name="Layer 1"')).toBeNull();
});

it('matches a glyph name before a character', () => {
  const definition = { name: 'x', codePoint: 0xe000, kind: 'base' };
  const { font } = addGlyphs(createTestFont({ characterSets: [] }), [definition]);
  expect(readTarget('id="x"', font)).toEqual(definition);
});

it('gives a character that the font lacks its code point', () => {
  expect(readTarget('id="Ж"')).toMatchObject({ codePoint: 0x416, kind: 'base' });
});

it('descends into a named group that holds only variants', () => {
  const content = formatRectangle('id="a.alt"') + formatRectangle('id="f_i"', 100);
  expect(readNames(`<g id="Extras">${content}</g>`)).toEqual(['a.alt', 'f_i']);
});

it('creates one glyph from a named group without a matching descendant', () => {
  const content = formatRectangle('id="left"') + formatRectangle('id="right"', 100);
  expect(readNames(`<g id="logo">${content}</g>`)).toEqual(['logo']);
});

it('treats a named layer of many separate letters as unnamed drawings', () => {
  const letters = Array.from({ length: 10 }, (_, index) => formatRectangle('', index * 80));
  expect(readNames(`<g id="Alphabet">${letters.join('')}</g>`)).toEqual(Array(10).fill(null));
});

it('prefers the name of an instance to that of its symbol', () => {
  const symbol = `<symbol id="b">${formatRectangle('')}</symbol>`;
  expect(readNames(`${symbol}<use href="#b"/><use id="d" href="#b" x="100"/>`)).toEqual(['b', 'd']);
});

it('refuses a name that was not saved as UTF-8', () => {
  expect(() => readTarget('id="\uFFFD"')).toThrow('layer names in this SVG can’t be read');
});
