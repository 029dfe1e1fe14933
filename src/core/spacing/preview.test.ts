import { createLetterFont, getGlyphIds } from '../../../test/support/spacing-fonts';
import { setKerningValue } from '../font/kerning-edits';
import { adjustSideBearings } from '../font/side-bearings';
import { completeTask } from '../runtime/task';
import { buildLayoutRules } from '../shaping/layout-rules';
import { shapeText } from '../shaping/shape-text';
import { autoKernFont } from './auto-kern';
import { autoSpaceFont } from './auto-space';
import {
  applyPreview,
  previewAutoKern,
  previewAutoSpace,
  previewKerningValue,
  previewSideBearingChange,
} from './preview';

const TEXT = 'AVÁT\u0301a. LBá’AV…';
const font = createLetterFont();
const [A, V] = getGlyphIds(font, 'AV');
const settings = { method: 'optical', targetGap: 60, kerningStrength: 0.9 };

function listOutlinePositions(line) {
  return line.flatMap(({ glyph, x }) => (glyph?.bounds ? Math.round(x + glyph.bounds.xMin) : []));
}

it.each([
  ['a kerning drag', previewKerningValue(font, A, V, -90), setKerningValue(font, A, V, -90)],
  [
    'a side bearing drag',
    previewSideBearingChange(font, A, { left: -20, right: 45 }),
    adjustSideBearings(font, A, { left: -20, right: 45 }),
  ],
  ['Auto space', previewAutoSpace(font, settings), completeTask(autoSpaceFont(font, settings))],
  ['Auto kern', previewAutoKern(font, settings), completeTask(autoKernFont(font, settings))],
])('previews %s at the positions of the applied edit', (_, preview, editedFont) => {
  const previewedLine = applyPreview(shapeText(buildLayoutRules(font), TEXT), preview);
  const editedLine = shapeText(buildLayoutRules(editedFont), TEXT);
  expect(listOutlinePositions(previewedLine)).toEqual(listOutlinePositions(editedLine));
});
