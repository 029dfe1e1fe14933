import { brushCharacter, resolveLetter } from '../../../test/support/brush-fonts';
import { createRectangle, createTestFont, getGlyphId } from '../../../test/support/fonts';
import { getSampleFont } from '../../../test/support/sample-font';
import { setSideBearing } from '../../../test/support/spacing-fonts';
import { createLayer } from '../font/create-glyph';
import { updateGlyph } from '../font/glyph-edits';
import { setKerningValue } from '../font/kerning-edits';
import { getKerningValue } from '../font/kerning-lookup';
import { getSideBearings } from '../font/side-bearings';
import { getOutlineArea, getSignedArea } from '../geometry/area';
import { getOutlineBounds } from '../geometry/bounds';
import { completeTask } from '../runtime/task';
import { deriveStyle, getDerivedStyleName } from './derive-style';
import { previewChange } from './preview';
import { changeWeight } from './restyle-font';
import { measureStemWidth } from './stem-width';

const LETTERS = [...'abcdefghklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];
const STEM = 'M100 30L100 670';

const regular = getSampleFont();
const bold = completeTask(deriveStyle(regular, 'bold'));
const italic = completeTask(deriveStyle(regular, 'italic'));

const createStemFont = () => brushCharacter(createTestFont(), 'I', STEM);
const measureArea = (font, character) => getOutlineArea(resolveLetter(font, character).outline);
const countCounters = (font, character) =>
  resolveLetter(font, character).outline.filter((contour) => getSignedArea(contour) < 0).length;

function listLettersOffHeight(font, tolerance) {
  return LETTERS.filter((character) => {
    const [before, after] = [regular, font].map((style) => resolveLetter(style, character).bounds);
    return (
      Math.max(Math.abs(before.yMin - after.yMin), Math.abs(before.yMax - after.yMax)) > tolerance
    );
  });
}

describe('Make Bold', () => {
  it('is a bold style of the same family', () => {
    expect(bold).toMatchObject({ styleName: 'Bold', weightClass: 700, familyId: regular.familyId });
  });

  it('gives each letter 1.3 to 2 times its area', () => {
    const ratios = LETTERS.map(
      (letter) => measureArea(bold, letter) / measureArea(regular, letter),
    );
    expect(Math.min(...ratios)).toBeGreaterThan(1.3);
    expect(Math.max(...ratios)).toBeLessThan(2);
  });

  it('keeps the height of each letter', () => {
    expect(listLettersOffHeight(bold, 2)).toEqual([]);
  });

  it('keeps every counter open', () => {
    const characters = [...LETTERS, ...'øåæ%®ª°&#'];
    const closed = characters.filter((c) => countCounters(bold, c) < countCounters(regular, c));
    expect(closed).toEqual([]);
  });

  it('keeps the dot of i apart from its stem', () => {
    expect(resolveLetter(bold, 'i').outline).toHaveLength(2);
  });

  it('refuses a style that is bold', () => {
    expect(() => completeTask(deriveStyle(bold, 'bold'))).toThrow('Bold is already bold');
  });
});

describe('Make Italic', () => {
  it('is an italic style of the same weight', () => {
    expect(italic).toMatchObject({ styleName: 'Italic', weightClass: 400, italicAngle: -12 });
  });

  it('leans a stem by 12 degrees', () => {
    const { bounds } = resolveLetter(completeTask(deriveStyle(createStemFont(), 'italic')), 'I');
    expect(bounds.xMax - bounds.xMin).toBeCloseTo(640 * Math.tan(Math.PI / 15) + 61.3, 0);
  });

  it('keeps the height of each letter', () => {
    expect(listLettersOffHeight(italic, 1e-6)).toEqual([]);
  });

  it('slants a raised component as if it were drawn there', () => {
    const font = createStemFont();
    const components = [{ glyphId: getGlyphId(font, 'I'), transform: [1, 0, 0, 1, 0, 200] }];
    const raised = updateGlyph(font, getGlyphId(font, 'l'), (glyph) => ({ ...glyph, components }));
    const slanted = completeTask(previewChange(raised, 'l', 'italic'));
    const shift = resolveLetter(slanted, 'l').bounds.xMin - resolveLetter(slanted, 'I').bounds.xMin;
    expect(shift).toBeCloseTo(200 * Math.tan(Math.PI / 15), 1);
  });

  it('refuses a font with nothing drawn', () => {
    expect(() => completeTask(deriveStyle(createTestFont(), 'italic'))).toThrow(
      'Draw at least one',
    );
  });
});

it.each([
  ['Regular', 'bold', 'Bold'],
  ['Italic', 'bold', 'Bold Italic'],
  ['Light Italic', 'bold', 'Bold Italic'],
  ['Condensed', 'bold', 'Condensed Bold'],
  ['Regular', 'italic', 'Italic'],
  ['Bold', 'italic', 'Bold Italic'],
])('names the style derived from %s as %s "%s"', (styleName, style, expectedName) => {
  expect(getDerivedStyleName(createTestFont({ styleName }), style)).toBe(expectedName);
});

describe('changeWeight', () => {
  const change = (font, weightRatio) => completeTask(changeWeight(font, weightRatio));

  it.each([0.5, 1.5])('makes strokes %f times as wide', (weightRatio) => {
    const stemWidth = measureStemWidth(change(createStemFont(), weightRatio));
    expect(stemWidth / 60).toBeCloseTo(weightRatio, 1);
  });

  it('changes the Brush by as much as the strokes', () => {
    expect(change(createStemFont(), 1.5).settings.brush.size).toBe(64 + 30);
  });

  it('keeps a hairline when it thins the font', () => {
    const font = brushCharacter(createStemFont(), '/', 'M0 0L300 700', { size: 8 });
    expect(measureArea(change(font, 0.5), '/')).toBeGreaterThan(2000);
  });

  it('keeps a counter that is narrower than the added weight', () => {
    const font = brushCharacter(createStemFont(), 'o', 'M100 30H180V470H100V30');
    expect(countCounters(change(font, 2), 'o')).toBe(1);
  });

  it('narrows the hole that a subtract layer cuts', () => {
    const layers = [createRectangle(0, 0, 400, 500), createRectangle(100, 100, 300, 400)].map(
      (contour, index) => ({
        ...createLayer(index + 1),
        booleanMode: index === 0 ? 'none' : 'subtract',
        shapes: [{ contours: [contour] }],
      }),
    );
    const stemFont = createStemFont();
    const font = updateGlyph(stemFont, getGlyphId(stemFont, '0'), (glyph) => ({
      ...glyph,
      layers,
    }));
    const [, counter] = resolveLetter(change(font, 1.5), '0').outline;
    const { xMin, xMax } = getOutlineBounds([counter]);
    expect(xMax - xMin).toBeLessThan(185);
  });

  it('keeps a side bearing that the user set', () => {
    const glyphId = getGlyphId(createStemFont(), 'I');
    const font = change(setSideBearing(createStemFont(), glyphId, 'left', 10), 1.5);
    expect(getSideBearings(font, glyphId).left).toBe(10);
  });

  it('keeps a kerning pair that the user set', () => {
    const glyphId = getGlyphId(createStemFont(), 'I');
    const font = change(setKerningValue(createStemFont(), glyphId, glyphId, -33), 1.5);
    expect(getKerningValue(font.kerning, glyphId, glyphId)).toBe(-33);
  });

  it('keeps the gaps of a mark to its stored anchors', () => {
    const drawnFont = brushCharacter(createStemFont(), '\u0301', 'M100 600L160 680');
    const glyphId = getGlyphId(drawnFont, '\u0301');
    const anchors = { _top: { x: 100, y: 500 }, top: { x: 100, y: 720 } };
    const font = updateGlyph(drawnFont, glyphId, (glyph) => ({ ...glyph, anchors }));
    const mark = resolveLetter(change(font, 2), '\u0301');
    expect(mark.bounds.yMin - mark.anchors._top.y).toBeCloseTo(70, -0.3);
    expect(mark.anchors.top.y - mark.bounds.yMax).toBeCloseTo(10, -0.3);
  });

  it('keeps the advance of kana', () => {
    const font = brushCharacter(createStemFont(), 'い', 'M300 600L300 100M700 600L700 250');
    expect(resolveLetter(change(font, 2), 'い').advanceWidth).toBe(1000);
  });
});

describe('previewChange', () => {
  const preview = completeTask(previewChange(regular, 'é', 'bold'));

  it('shows a built letter within 3% of its area in the finished style', () => {
    expect(Math.abs(measureArea(preview, 'é') / measureArea(bold, 'é') - 1)).toBeLessThan(0.03);
  });

  it('leaves the glyphs outside its text alone', () => {
    expect(resolveLetter(preview, 'x')).toEqual(resolveLetter(regular, 'x'));
  });
});
