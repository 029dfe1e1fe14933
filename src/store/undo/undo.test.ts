import { TEST_CLOCK } from '../../../test/support/database';
import { createFeaturedFont } from '../../../test/support/featured-font';
import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import { listReferenceProblems } from '@/core/font/check-references';
import { createLayer } from '@/core/font/create-glyph';
import { deleteGlyph } from '@/core/font/delete-glyph';
import { addCharacters, updateGlyph } from '@/core/font/glyph-edits';
import { renameGlyph } from '@/core/font/glyph-identity';
import { findGlyphByCharacter } from '@/core/font/glyph-lookup';
import { deleteKerningClass, saveKerningClass } from '@/core/font/kerning-classes';
import { setKerningValue } from '@/core/font/kerning-edits';
import { getKerningValue } from '@/core/font/kerning-lookup';
import { changeUnitsPerEm } from '@/core/font/scale-font';
import { updateSettings } from '@/core/font/settings-edits';
import { adjustSideBearings } from '@/core/font/side-bearings';
import { completeTask } from '@/core/runtime/task';

import { createProjectSession } from '../project-session';

const EMPTY_FONT = createTestFont();
const [A, B, V] = ['A', 'B', 'V'].map((character) => getGlyphId(EMPTY_FONT, character));
const DEFAULT_ADVANCE_WIDTH = 680;

const createSession = (font = EMPTY_FONT) => createProjectSession(font, TEST_CLOCK);
const createShape = (x) => ({ contours: [createRectangle(x, 0, x + 50, 700)] });

/** Adds a stem at `x` to the first layer, as one step of the glyph's scope. */
function drawStem(session, glyphId, x) {
  session.applyEdit(
    (font) =>
      updateGlyph(font, glyphId, (glyph) => {
        const [layer, ...otherLayers] = glyph.layers;
        return {
          ...glyph,
          layers: [{ ...layer, shapes: [...layer.shapes, createShape(x)] }, ...otherLayers],
        };
      }),
    `glyph:${glyphId}`,
  );
}

function addLeftSpace(session, glyphId, left, scope?) {
  session.applyEdit((font) => adjustSideBearings(font, glyphId, { left }), scope);
}

function pasteStem(session, character, x) {
  session.applyEdit(
    (font) =>
      drawCharacter(font, character, [createRectangle(x, 0, x + 80, 500)], { advanceWidth: 300 }),
    'grid',
  );
  return getGlyphId(session.getFont(), character);
}

/** The x of each stem, and the advance width. */
function describeGlyph(session, glyphId) {
  const { layers, advanceWidth } = session.getFont().glyphs[glyphId];
  const stems = layers.flatMap((layer) =>
    layer.shapes.map((shape) => shape.contours[0].points[0].x),
  );
  return { stems, advanceWidth };
}

describe('one scope', () => {
  it('undoes and redoes to the identical glyph, so that cached outlines stay valid', () => {
    const session = createSession();
    drawStem(session, A, 100);
    const drawnGlyph = session.getFont().glyphs[A];
    session.undo(`glyph:${A}`);
    expect(session.getFont().glyphs[A]).toBe(EMPTY_FONT.glyphs[A]);
    session.redo(`glyph:${A}`);
    expect(session.getFont().glyphs[A]).toBe(drawnGlyph);
  });

  it('keeps the last 100 steps', () => {
    const session = createSession();
    for (let x = 0; x < 105; x += 1) drawStem(session, A, x);
    while (session.getUndoState(`glyph:${A}`).canUndo) session.undo(`glyph:${A}`);
    expect(describeGlyph(session, A).stems).toEqual([0, 1, 2, 3, 4]);
  });

  it('discards redo steps after a new edit', () => {
    const session = createSession();
    drawStem(session, A, 100);
    session.undo(`glyph:${A}`);
    drawStem(session, A, 200);
    expect(session.getUndoState(`glyph:${A}`)).toEqual({ canUndo: true, canRedo: false });
  });

  it('records no step and keeps updatedAt for a change of settings', () => {
    const session = createSession();
    session.applyEdit((font) => updateSettings(font, { eraserSize: 9 }), 'spacing');
    expect(session.getUndoState('spacing').canUndo).toBe(false);
    expect(session.getFont().updatedAt).toBe(EMPTY_FONT.updatedAt);
  });

  it('restores a deleted glyph with its kerning, features and components', () => {
    const font = createFeaturedFont();
    const session = createSession(font);
    session.applyEdit((current) => deleteGlyph(current, getGlyphId(font, 'A')), 'grid');
    session.undo('grid');
    expect(session.getFont()).toEqual({ ...font, updatedAt: expect.any(Number) });
  });
});

describe('the history of a glyph', () => {
  it('leaves other glyphs alone', () => {
    const session = createSession();
    drawStem(session, A, 100);
    drawStem(session, B, 200);
    session.undo(`glyph:${A}`);
    expect([A, B].map((id) => describeGlyph(session, id).stems)).toEqual([[], [200]]);
  });

  it('undoes and redoes a stroke at the position that later spacing gave it', () => {
    const session = createSession();
    drawStem(session, A, 100);
    drawStem(session, A, 200);
    addLeftSpace(session, A, -60, 'spacing');
    session.undo(`glyph:${A}`);
    expect(describeGlyph(session, A)).toEqual({ stems: [40], advanceWidth: 620 });
    addLeftSpace(session, A, 5);
    session.redo(`glyph:${A}`);
    expect(describeGlyph(session, A)).toEqual({ stems: [45, 145], advanceWidth: 625 });
  });

  it('skips a width change that later spacing replaced', () => {
    const session = createSession();
    drawStem(session, A, 100);
    addLeftSpace(session, A, 10, `glyph:${A}`);
    addLeftSpace(session, A, 20, 'spacing');
    session.undo(`glyph:${A}`);
    expect(describeGlyph(session, A)).toEqual({ stems: [], advanceWidth: 710 });
  });

  it('keeps a layer that was pasted since', () => {
    const session = createSession();
    drawStem(session, A, 100);
    const layer = { ...createLayer(2), shapes: [createShape(400)] };
    session.applyEdit(
      (font) => updateGlyph(font, A, (glyph) => ({ ...glyph, layers: [...glyph.layers, layer] })),
      'grid',
    );
    session.undo(`glyph:${A}`);
    expect(describeGlyph(session, A).stems).toEqual([400]);
  });

  it('is unavailable while a paste has replaced the drawing', () => {
    const session = createSession();
    drawStem(session, A, 100);
    pasteStem(session, 'A', 400);
    expect(session.getUndoState(`glyph:${A}`).canUndo).toBe(false);
    session.undo('grid');
    expect(session.getUndoState(`glyph:${A}`).canUndo).toBe(true);
  });

  it('does not bring a deleted glyph back', () => {
    const session = createSession();
    drawStem(session, A, 100);
    session.applyEdit((font) => deleteGlyph(font, A));
    expect(session.undo(`glyph:${A}`)).toBe(false);
    expect(session.getFont().glyphs[A]).toBeUndefined();
  });

  it('ends at a change of unitsPerEm', () => {
    const session = createSession();
    drawStem(session, A, 100);
    session.applyEdit((font) => completeTask(changeUnitsPerEm(font, 2000)));
    expect(session.undo(`glyph:${A}`)).toBe(false);
    expect(describeGlyph(session, A).stems).toEqual([200]);
  });

  it('does not restore a name that another glyph took', () => {
    const session = createSession();
    session.applyEdit((font) => renameGlyph(font, A, 'first'), `glyph:${A}`);
    session.applyEdit((font) => renameGlyph(font, B, 'A'), `glyph:${B}`);
    session.undo(`glyph:${A}`);
    expect([A, B].map((id) => session.getFont().glyphs[id].name)).toEqual(['first', 'A']);
  });
});

describe('undo of spacing', () => {
  it('keeps a stroke that was drawn since', () => {
    const session = createSession();
    drawStem(session, A, 100);
    addLeftSpace(session, A, 30, 'spacing');
    drawStem(session, A, 330);
    session.undo('spacing');
    expect(describeGlyph(session, A)).toEqual({
      stems: [100, 300],
      advanceWidth: DEFAULT_ADVANCE_WIDTH,
    });
  });

  it('restores no pair of a glyph that was deleted since', () => {
    const session = createSession(
      setKerningValue(setKerningValue(EMPTY_FONT, A, V, -80), B, V, -10),
    );
    session.applyEdit((font) => ({ ...font, kerning: EMPTY_FONT.kerning }), 'spacing');
    session.applyEdit((font) => deleteGlyph(font, A), 'grid');
    session.undo('spacing');
    expect(Object.keys(session.getFont().kerning.pairs)).toEqual([B]);
  });

  it('restores a class without the member that was deleted since', () => {
    const session = createSession(
      saveKerningClass(EMPTY_FONT, { id: null, name: 'AB', side: 'left', glyphIds: [A, B] }),
    );
    session.applyEdit((font) => deleteKerningClass(font, '@1'), 'spacing');
    session.applyEdit((font) => deleteGlyph(font, A), 'grid');
    session.undo('spacing');
    expect(session.getFont().kerning.classes).toMatchObject([{ name: 'AB', glyphIds: [B] }]);
  });
});

describe('undo in the grid', () => {
  it('keeps a pasted glyph that was redrawn, and reverts no earlier paste instead', () => {
    const session = createSession();
    pasteStem(session, 'B', 100);
    pasteStem(session, 'A', 100);
    drawStem(session, A, 200);
    expect(session.undo('grid')).toBe(false);
    expect([A, B].map((id) => describeGlyph(session, id).stems)).toEqual([[100, 200], [100]]);
  });

  it('restores the drawing that a paste replaced with its own spacing', () => {
    const session = createSession();
    drawStem(session, A, 100);
    pasteStem(session, 'A', 10);
    addLeftSpace(session, A, 30, 'spacing');
    session.undo('grid');
    expect(describeGlyph(session, A)).toEqual({
      stems: [100],
      advanceWidth: DEFAULT_ADVANCE_WIDTH,
    });
  });

  it('removes a glyph that the paste created, and does not reuse its ID', () => {
    const session = createSession();
    const glyphId = pasteStem(session, 'Ж', 100);
    session.undo('grid');
    expect(findGlyphByCharacter(session.getFont(), 'Ж')).toBeUndefined();
    expect(pasteStem(session, 'Ж', 100)).not.toBe(glyphId);
  });

  it('keeps a glyph that the paste created and that was kerned since', () => {
    const session = createSession();
    const glyphId = pasteStem(session, 'Ж', 100);
    session.applyEdit((font) => setKerningValue(font, glyphId, A, -20), 'spacing');
    session.undo('grid');
    expect(describeGlyph(session, glyphId).stems).toEqual([100]);
  });

  it('does not restore a deleted glyph whose character was added again', () => {
    const session = createSession(setKerningValue(EMPTY_FONT, A, V, -80));
    session.applyEdit((font) => deleteGlyph(font, A), 'grid');
    session.applyEdit((font) => addCharacters(font, [0x41]));
    expect(session.undo('grid')).toBe(false);
    expect(listReferenceProblems(session.getFont())).toEqual([]);
  });

  it('does not attach restored pairs to a new class with a reused ID', () => {
    const withClass = (font, name, glyphId) =>
      saveKerningClass(font, { id: null, name, side: 'left', glyphIds: [glyphId] });
    const session = createSession(setKerningValue(withClass(EMPTY_FONT, 'A', A), '@1', V, -80));
    session.applyEdit((font) => deleteKerningClass(deleteGlyph(font, A), '@1'), 'grid');
    session.applyEdit((font) => withClass(font, 'B', B), 'spacing');
    session.undo('grid');
    expect(getKerningValue(session.getFont().kerning, B, V)).toBe(0);
  });
});
