import { formatRectangle, readArtworks, wrapInSvg } from '../../../../test/support/svg';
import { MAX_ARTWORK_COUNT } from './limits';

function formatNestedInstances(depth) {
  const levels = Array.from(
    { length: depth },
    (_, index) => `<g id="n${index + 1}">${`<use href="#n${index}"/>`.repeat(10)}</g>`,
  );
  return `<defs><g id="n0"/>${levels.join('')}</defs><use href="#n${depth}"/>`;
}

const scribble = Array.from(
  { length: 2000 },
  (_, index) => `${(index * 61) % 97} ${(index * 53) % 89}`,
);

it.each([
  ['plain text', 'abc', 'This isn’t an SVG file'],
  ['a web page', '<html><svg/></html>', 'This isn’t an SVG file'],
  ['an empty document', wrapInSvg(''), 'no visible shapes'],
  ['a picture', wrapInSvg('<image href="a.png"/>'), 'a picture, not outlines'],
  [
    'a pattern fill',
    wrapInSvg(`<pattern id="p"/>${formatRectangle('fill="url(#p)"')}`),
    'a picture, not outlines',
  ],
  ['malformed path data', wrapInSvg('<path d="M0 0L5"/>'), 'a damaged path'],
  ['an infinite coordinate', wrapInSvg('<path d="M0 0H1e999V5z"/>'), /too large|damaged path/],
  ['an enormous transform', wrapInSvg(formatRectangle('transform="scale(1e30)"')), 'too large'],
  ['a circular reference', wrapInSvg('<g id="a"><use href="#a"/></g>'), 'contains itself'],
  ['exponentially many instances', wrapInSvg(formatNestedInstances(12)), 'too complex'],
  ['a dense scribble', wrapInSvg(`<polygon points="${scribble.join(' ')}"/>`), 'too complex'],
  [
    'a scribble beside a distant shape',
    wrapInSvg(`<path d="M1e5 1e5h1v1zM${scribble.join(' ')}z"/>`),
    'too complex',
  ],
  ['a pile of shapes', wrapInSvg(formatRectangle('').repeat(900)), 'too complex'],
  [
    'repeated style rules',
    wrapInSvg(`<style>${'rect{fill:red}'.repeat(500)}</style>`),
    'too complex',
  ],
  [
    'microscopic dashes',
    wrapInSvg('<path d="M0 0H900" stroke="#000" stroke-dasharray="1e-6"/>'),
    'too complex',
  ],
  [
    'more than MAX_ARTWORK_COUNT drawings',
    wrapInSvg(formatRectangle('id="a"').repeat(MAX_ARTWORK_COUNT + 1)),
    'too complex',
  ],
])('refuses %s', (_, text, message) => {
  expect(() => readArtworks(text)).toThrow(message);
});
