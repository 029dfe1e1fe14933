import { formatRectangle, summarizeSvg, wrapInSvg } from '../../../../test/support/svg';

const formatBox = (x, y, width, height) => formatRectangle('', x, y, width, height);

function readBounds(content) {
  return summarizeSvg(wrapInSvg(content)).map(({ bounds }) => bounds);
}

it('orders rows from top to bottom and letters from left to right', () => {
  const boxes = [
    formatBox(100, 130, 40, 70),
    formatBox(100, 30, 40, 50),
    formatBox(10, 110, 40, 70),
    formatBox(10, 10, 40, 70),
  ];
  expect(readBounds(boxes.join('')).map(([x, y]) => [x, y])).toEqual([
    [10, 10],
    [100, 30],
    [10, 110],
    [100, 130],
  ]);
});

it('splits one compound path into letters', () => {
  expect(readBounds('<path d="M10 10h40v70h-40zM60 30h40v50h-40z"/>')).toEqual([
    [10, 10, 50, 80],
    [60, 30, 100, 80],
  ]);
});

it('joins a dot to the stem below it, not to the row above', () => {
  const boxes = [formatBox(10, 0, 40, 70), formatBox(20, 85, 10, 10), formatBox(20, 105, 10, 50)];
  expect(readBounds(boxes.join(''))).toEqual([
    [10, 0, 50, 70],
    [20, 85, 30, 155],
  ]);
});

it('joins strokes that touch', () => {
  const strokes = '<path d="M10 10L40 80"/><path d="M70 10L40 80"/><path d="M200 10V80"/>';
  expect(readBounds(`<g stroke="#000" stroke-width="8"><g/>${strokes}</g>`)).toHaveLength(2);
});

it('keeps slanted neighbors apart although their bounds overlap', () => {
  expect(
    readBounds('<path d="M0 80L30 10h10L10 80z"/><path d="M25 80L55 10h10L35 80z"/>'),
  ).toHaveLength(2);
});

it('keeps the side-by-side parts of a grouped letter together', () => {
  const group = `<g>${formatBox(10, 10, 8, 50)}${formatBox(40, 15, 8, 40)}</g>`;
  expect(readBounds(group + formatBox(100, 10, 40, 50))).toHaveLength(2);
});
