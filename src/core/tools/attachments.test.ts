import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import { resolveGlyph } from '../font/resolve-glyph';
import { INITIAL_ATTACHMENTS_STATE, listAttachmentTargets, reduceAttachments } from './attachments';

const FONT = [
  ['e', createRectangle(100, 0, 400, 500)],
  ['\u0301', createRectangle(250, 580, 310, 700)],
  ['\u0300', createRectangle(250, 580, 310, 700)],
].reduce(
  (font, [character, contour]) => drawCharacter(font, character, [contour]),
  createTestFont(),
);

/** Drags the character's first target 40 units up, and ends with an event of `lastType`. */
function dragFirstTarget(character, lastType = 'up') {
  const glyphId = getGlyphId(FONT, character);
  const settings = { isSnappingEnabled: false };
  const context = { font: FONT, glyphId, zoom: 1, settings };
  const { x, y } = listAttachmentTargets(FONT, glyphId)[0].position;
  const point = { x, y: y + 40 };
  const events = [
    { type: 'down', point: { x, y } },
    { type: 'move', point },
    { type: lastType, point },
  ];
  const { edit } = events.reduce(({ state }, event) => reduceAttachments(state, event, context), {
    state: INITIAL_ATTACHMENTS_STATE,
  });
  return edit ? edit(FONT) : FONT;
}

function listMarkShifts(font) {
  const getTop = (source, character) =>
    resolveGlyph(source, getGlyphId(source, character)).bounds.yMax;
  return ['é', 'è'].map((character) => getTop(font, character) - getTop(FONT, character));
}

it('moves the marks of every built letter with an anchor', () => {
  expect(listMarkShifts(dragFirstTarget('e'))).toEqual([40, 40]);
});

it('moves a mark in one letter only', () => {
  expect(listMarkShifts(dragFirstTarget('é'))).toEqual([40, 0]);
});

it('changes nothing on cancel', () => {
  expect(dragFirstTarget('é', 'cancel')).toBe(FONT);
});
