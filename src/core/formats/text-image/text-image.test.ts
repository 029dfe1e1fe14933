import { createLayer, setLayers } from '../../../../test/support/color-font';
import { createDrawnFont } from '../../../../test/support/compiled-fonts';
import { createRectangle, drawCharacter } from '../../../../test/support/fonts';
import { completeTask } from '../../runtime/task';
import { buildLayoutRules } from '../../shaping/layout-rules';
import { layoutTextImage } from './layout-text-image';
import { writeTextSvg } from './write-text-svg';

const FONT = drawCharacter(createDrawnFont('A'), '_', [createRectangle(-20, 0, 420, 50)], {
  advanceWidth: 400,
});

function layoutImage(text, alignment = 'left', font = FONT) {
  return layoutTextImage(buildLayoutRules(font), text, alignment);
}

function writeSvg(text, backgroundColor = null, font = FONT) {
  const { glyphs, frame } = layoutImage(text, 'left', font);
  return completeTask(writeTextSvg(glyphs, frame, { textColor: '#112233FF', backgroundColor }, 1));
}

it('frames the outlines with half an em', () => {
  expect(layoutImage('A').frame).toEqual({ xMin: -450, yMin: -500, xMax: 950, yMax: 1200 });
});

it('has no frame for text without outlines', () => {
  expect(layoutImage(' \n').frame).toBeNull();
});

it.each([
  ['left', 0],
  ['center', 340],
  ['right', 680],
])('aligns a shorter line %s', (alignment, expectedIndent) => {
  const [first, , last] = layoutImage('AA\nA', alignment).glyphs;
  expect(last.x - first.x).toBe(expectedIndent);
});

it('wraps long text', () => {
  expect(new Set(layoutImage('AAAA '.repeat(20)).glyphs.map(({ y }) => y)).size).toBeGreaterThan(3);
});

it('lists a missing character once and leaves no gap for it', () => {
  const image = layoutImage('A♥A♥');
  expect(image.missingCharacters).toEqual(['♥']);
  expect(image.frame).toEqual(layoutImage('AA').frame);
});

it('writes an SVG path with y down', () => {
  expect(writeSvg('A')).toContain('<path fill="#112233" d="M500 1200L500 500L900 500L900 1200Z"/>');
});

it('writes a background rectangle only for a background color', () => {
  expect([writeSvg('A', '#FFFFFFFF'), writeSvg('A')].map((svg) => svg.includes('<rect'))).toEqual([
    true,
    false,
  ]);
});

it('unites touching letters into one contour', () => {
  expect(writeSvg('___').match(/M[\d-]/g)).toHaveLength(1);
});

it('keeps the color and alpha of a layer', () => {
  const font = setLayers(FONT, 'A', [createLayer(1, '#FF000080', [createRectangle(0, 0, 9, 9)])]);
  expect(writeSvg('A', null, font)).toContain('fill="#FF0000" fill-opacity="0.502"');
});
