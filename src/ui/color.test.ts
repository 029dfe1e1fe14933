import { createRandom, pickInteger } from '../../test/support/random';
import { convertToHex, convertToHsva, formatHexColor, parseHexColor } from './color';

it.each([
  ['f80', '#FF8800FF'],
  ['#f808', '#FF880088'],
  [' #ff6b3d ', '#FF6B3DFF'],
  ['FF6B3D80', '#FF6B3D80'],
  ['#ff6b3', null],
  ['orange', null],
  ['', null],
])('parses %j as %s', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

it('shows the alpha only of a translucent color', () => {
  expect(['#FF6B3DFF', '#FF6B3D80'].map(formatHexColor)).toEqual(['#FF6B3D', '#FF6B3D80']);
});

it('converts pure green', () => {
  expect(convertToHsva('#00FF00FF')).toEqual({ hue: 1 / 3, saturation: 1, value: 1, alpha: 1 });
});

it('returns every seeded color unchanged from HSV', () => {
  const random = createRandom(3);
  for (let index = 0; index < 500; index++) {
    const digits = pickInteger(random, 0, 0xffffffff).toString(16).padStart(8, '0');
    const color = `#${digits.toUpperCase()}`;
    expect(convertToHex(convertToHsva(color))).toBe(color);
  }
});
