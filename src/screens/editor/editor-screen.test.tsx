import { fireEvent, screen } from 'expo-router/testing-library';

import { renderProject } from '../../../test/screens/render-app';
import {
  createFontWithA,
  createLayeredFont,
  getEditorPage,
} from '../../../test/support/editor-fonts';
import { createRectangle } from '../../../test/support/fonts';

const FONT = createFontWithA([createRectangle(100, 0, 400, 700)]);

async function openEditor(font) {
  await renderProject(font, getEditorPage(font));
  await fireEvent(await screen.findByTestId('glyph-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 520 } },
  });
}

async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

it('shows the guides of the glyph', async () => {
  await openEditor(FONT);
  for (const label of ['Ascender', 'Cap height', 'x-height', 'Baseline', 'Descender']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

it('changes the width with a screen reader', async () => {
  await openEditor(FONT);
  await fireEvent(screen.getByRole('slider', { name: 'Right edge' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByText('Width 690')).toBeOnTheScreen();
});

it('keeps the undo history of a glyph while another is open', async () => {
  await openEditor(FONT);
  await pressControl('Select', 'radio');
  await pressControl('Select all');
  await pressControl('Flip horizontally');
  await pressControl('Next glyph');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await pressControl('Previous glyph');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

it('spaces a glyph that is left with a changed drawing', async () => {
  await openEditor(FONT);
  await pressControl('Select', 'radio');
  await pressControl('Select all');
  await pressControl('Nudge right');
  await pressControl('Next glyph');
  await pressControl('Previous glyph');
  expect(screen.getByText(/^Width 4\d\d$/)).toBeOnTheScreen();
});

it('does not space a glyph that was only looked at', async () => {
  await openEditor(FONT);
  await pressControl('Next glyph');
  await pressControl('Previous glyph');
  expect(screen.getByText('Width 680')).toBeOnTheScreen();
});

it('offers to show the active layer when it is hidden', async () => {
  await openEditor(createLayeredFont({}, { isVisible: false }));
  await pressControl('Show Layer 2 to edit it');
  expect(screen.queryByText('Show Layer 2 to edit it')).toBeNull();
});

it('offers a way back from a glyph that does not exist', async () => {
  await renderProject(FONT, 'glyph/g0');
  await pressControl('Back to the glyphs');
  expect(screen).toHavePathname(`/project/${FONT.id}`);
});

it('refuses a code point that another glyph has', async () => {
  await openEditor(FONT);
  await pressControl('More');
  await pressControl('Name and code point');
  await fireEvent.changeText(screen.getByLabelText('Code point'), 'U+0042');
  expect(screen.getByText('U+0042 already belongs to “B”.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('changes the code point', async () => {
  await openEditor(FONT);
  await pressControl('More');
  await pressControl('Name and code point');
  await fireEvent.changeText(screen.getByLabelText('Code point'), '391');
  await pressControl('Save');
  expect(screen.getByText('U+0391')).toBeOnTheScreen();
});

it('opens a new alternate for "Draw another version"', async () => {
  await openEditor(FONT);
  await pressControl('More');
  await pressControl('Draw another version');
  expect(await screen.findByRole('heading', { name: 'A.alt1' })).toBeOnTheScreen();
});
