import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { renderProject } from '../../../test/screens/render-app';
import { createLayer, setLayers } from '../../../test/support/color-font';
import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';

const FONT = drawCharacter(createTestFont(), 'A', [createRectangle(50, 0, 450, 700)]);
const WAIT_OPTIONS = { timeout: 30_000 };

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

async function shareFont(controls) {
  await pressControl('button', 'Share font');
  await waitFor(() => expect(controls.sharedFiles).toHaveLength(1), WAIT_OPTIONS);
  return controls.sharedFiles[0];
}

it('shares the font in the chosen format', async () => {
  const { controls } = await renderProject(FONT, 'export');
  await pressControl('radio', 'TTF');
  expect(await shareFont(controls)).toMatchObject({
    name: 'SampleHand-Regular.ttf',
    mimeType: 'font/ttf',
  });
});

it('leaves out the color tables when Include colour is off', async () => {
  const font = setLayers(FONT, 'B', [createLayer(1, '#FF0000FF', [createRectangle(0, 0, 90, 90)])]);
  const { controls } = await renderProject(font, 'export');
  await pressControl('switch', 'Include colour');
  expect(Buffer.from((await shareFont(controls)).bytes).includes('COLR')).toBe(false);
});

it('refuses to install a font without a family name', async () => {
  await renderProject({ ...FONT, familyName: '' }, 'export');
  await pressControl('button', 'Install on this device');
  expect(await screen.findByText('Give the font a family name')).toBeOnTheScreen();
});

it('says so when the disk is full', async () => {
  const { controls } = await renderProject(FONT, 'export');
  await screen.findByText('Share font');
  controls.setDiskFull(true);
  await pressControl('button', 'Share font');
  expect(await screen.findByText('Storage is full', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('opens the missing accent from the font check', async () => {
  const alphabet = 'abcdefghijklmnopqrstuvwxyz';
  const font = [...(alphabet + alphabet.toUpperCase())].reduce(
    (drawnFont, letter) => drawCharacter(drawnFont, letter, [createRectangle(50, 0, 450, 600)]),
    createTestFont({ characterSets: ['vietnamese'] }),
  );
  await renderProject(font, 'export');
  await pressControl('button', 'Vietnamese still needs 134 characters: Draw');
  expect(screen).toHavePathname(`/project/${font.id}/glyph/${getGlyphId(font, '\u0300')}`);
});

it('shares a typed message as an SVG file', async () => {
  const { controls } = await renderProject(FONT, 'share-image');
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'A♥');
  expect(await screen.findByText('Not drawn yet, so left out: ♥')).toBeOnTheScreen();
  await pressControl('radio', 'SVG');
  await pressControl('button', 'Share SVG');
  await waitFor(() =>
    expect(controls.sharedFiles).toMatchObject([{ name: 'Sample Hand text.svg' }]),
  );
});
