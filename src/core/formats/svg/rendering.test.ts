import { createTestFont } from '../../../../test/support/fonts';
import {
  formatRectangle,
  readArtworks,
  summarizeSvg,
  wrapInSvg,
} from '../../../../test/support/svg';
import { IDENTITY_TRANSFORM } from '../../geometry/transform';
import { isPointInOutline } from '../../geometry/winding';
import { completeTask } from '../../runtime/task';
import { createArtworkLayers } from './artwork-layers';
import { readSvg } from './read-svg';

function summarizeLetter(content) {
  return summarizeSvg(wrapInSvg(`<g id="a">${content}</g>`))[0];
}

function readLayerColors(content) {
  const [artwork] = readArtworks(wrapInSvg(`<g id="a">${content}</g>`));
  return createArtworkLayers(artwork, IDENTITY_TRANSFORM, 1).map(({ color }) => color);
}

describe('geometry', () => {
  it.each([
    ['an unclosed fill', '<polyline points="10,10 50,10 50,60"/>', [10, 10, 50, 60]],
    ['percentages', '<rect x="1%" y="10%" width="4%" height="5%"/>', [10, 40, 50, 60]],
    ['absolute units', '<rect width="1in" height="36pt"/>', [0, 0, 96, 48]],
    ['a CSS transform', formatRectangle('style="transform:translate(5px,5px)"'), [15, 15, 55, 65]],
    [
      'square caps',
      '<line x1="20" x2="20" y1="10" y2="60" stroke="#000" stroke-width="10" stroke-linecap="square"/>',
      [15, 5, 25, 65],
    ],
    [
      'a stroke under a non-uniform scale',
      '<path d="M10 10V60" stroke="#000" stroke-width="10" transform="scale(3 1)"/>',
      [15, 10, 45, 60],
    ],
    [
      'the view box of a symbol',
      '<symbol id="s" viewBox="-5 -5 10 10"><circle r="5"/></symbol><use href="#s" x="10" width="80" height="40"/>',
      [30, 0, 70, 40],
    ],
    [
      'a clip path',
      `<clipPath id="c"><circle cx="10" cy="10" r="20"/></clipPath>${formatRectangle('clip-path="url(#c)"')}`,
      [10, 10, 30, 30],
    ],
  ])('applies %s', (_, content, bounds) => {
    expect(summarizeLetter(content).bounds).toEqual(bounds);
  });

  it('applies the even-odd rule to a contour that crosses itself', () => {
    const pentagram = '<polygon fill-rule="evenodd" points="50,0 21,90 98,35 2,35 79,90"/>';
    const [{ shapes }] = readArtworks(wrapInSvg(`<g id="a">${pentagram}</g>`));
    const outline = shapes.flatMap(({ contours }) => contours);
    expect([20, 50].map((y) => isPointInOutline(outline, { x: 50, y }, 0.1))).toEqual([
      true,
      false,
    ]);
  });

  it('splits a dashed stroke', () => {
    const line = '<path d="M10 0V50" stroke="#000" stroke-width="4" stroke-dasharray="10"/>';
    expect(summarizeLetter(line).contourCount).toBe(3);
  });

  it('removes the black part of a mask, as in an outside stroke', () => {
    const mask = `<mask id="m">${formatRectangle('fill="white"', 0, 0, 99, 99)}${formatRectangle('')}</mask>`;
    const shape = formatRectangle('stroke="#000" stroke-width="10" mask="url(#m)"');
    expect(summarizeLetter(mask + shape)).toMatchObject({
      contourCount: 2,
      bounds: [5, 5, 55, 65],
    });
  });
});

describe('styles', () => {
  it.each([
    'display="none"',
    'visibility="hidden"',
    'opacity="0"',
    'fill="none"',
    'fill-opacity="0"',
    'fill="transparent"',
    'transform="scale(0)"',
  ])('skips a shape with %s', (attributes) => {
    const content = formatRectangle('') + formatRectangle(attributes, 100);
    expect(summarizeLetter(content).bounds).toEqual([10, 10, 50, 60]);
  });

  it.each([
    ['a class over an attribute', '.x{fill:red}', 'class="x" fill="blue"'],
    ['an inline style over an ID', '#r{fill:blue}', 'id="r" style="fill:red"'],
    ['an ID over a later class', '#r{fill:red}.x{fill:blue}', 'id="r" class="x"'],
    ['the later rule', '.y{fill:blue}.x{fill:red}', 'class="x y"'],
    ['an important rule', 'rect{fill:red !important}', 'style="fill:blue"'],
    ['a descendant selector', '#a rect{fill:red} #b rect{fill:blue}', ''],
    ['a rule outside a media query', '@import "x";rect{fill:red}@media print{rect{fill:blue}}', ''],
  ])('prefers %s', (_, css, attributes) => {
    expect(readLayerColors(`<style>${css}</style>${formatRectangle(attributes)}`)).toEqual([
      '#FF0000FF',
    ]);
  });
});

describe('colors', () => {
  it.each([
    ['fill="#231F20"', null],
    ['fill="currentColor"', null],
    ['fill="white"', null],
    ['fill="Teal"', '#008080FF'],
    ['fill="#F00" opacity=".5"', '#FF000080'],
    ['fill="url(#g)"', '#0000FFFF'],
  ])('reads %s as %s', (attributes, color) => {
    const gradients =
      '<linearGradient id="h"><stop stop-color="blue"/></linearGradient><linearGradient id="g" href="#h"/>';
    expect(readLayerColors(gradients + formatRectangle(attributes))).toEqual([color]);
  });

  it('keeps the stacking order of interleaved colors', () => {
    const content = ['red', 'blue', 'red'].map((color, index) =>
      formatRectangle(`fill="${color}"`, 10 + index * 20),
    );
    expect(readLayerColors(content.join(''))).toEqual(['#FF0000FF', '#0000FFFF', '#FF0000FF']);
  });

  it('reads white letters on a dark frame as text', () => {
    const frame = formatRectangle('fill="#1E1E1E"', 0, 0, 1000, 400);
    const counter = formatRectangle('fill="#1E1E1E"', 20, 20, 10, 10);
    const letter = `<g id="o">${formatRectangle('fill="#FFF"')}${counter}</g>`;
    expect(summarizeSvg(wrapInSvg(frame + letter))).toEqual([
      { name: 'o', contourCount: 2, bounds: [10, 10, 50, 60] },
    ]);
  });

  it('keeps a light rectangular stem under its decoration', () => {
    const content = formatRectangle('fill="gold"') + formatRectangle('fill="navy"', 20, 20, 9, 9);
    expect(readLayerColors(content)).toEqual(['#FFD700FF', '#000080FF']);
  });

  it.each(['', 'id="hole"'])('cuts an ungrouped white shape <%s> from the letter below', (name) => {
    const counter = formatRectangle(`${name} fill="#FFF"`, 20, 20, 10, 10);
    expect(summarizeSvg(wrapInSvg(formatRectangle('id="o"') + counter))).toEqual([
      { name: 'o', contourCount: 2, bounds: [10, 10, 50, 60] },
    ]);
  });

  it('keeps a rectangle that fills the view box when it is the only shape', () => {
    expect(readArtworks(wrapInSvg(formatRectangle(''), 'viewBox="10 10 40 50"'))).toHaveLength(1);
  });
});

it('reports live text and pictures beside outlines', () => {
  const text = wrapInSvg(`${formatRectangle('id="a"')}<text>b</text><image href="c.png"/>`);
  expect(completeTask(readSvg(text, createTestFont())).unsupportedContent).toEqual([
    'text',
    'image',
  ]);
});
