import { fireEvent, screen } from '@testing-library/react-native';

import { renderProject } from '../../../test/screens/render-app';
import { createRectangle, createTestFont, drawCharacter } from '../../../test/support/fonts';

const EMPTY_FONT = createTestFont({ characterSets: [] });
const DRAWN_FONT = drawCharacter(EMPTY_FONT, 'S', [createRectangle(50, 0, 450, 700)]);

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

it('waits for the system after it saved the profile', async () => {
  const { services } = await renderProject(DRAWN_FONT, 'install');
  await pressButton('Save font profile');
  expect(await screen.findByRole('button', { name: 'Check again' })).toBeOnTheScreen();
  expect(services.fontInstaller.savedFiles).toMatchObject([
    { fileName: 'SampleHand-Regular.mobileconfig' },
  ]);
});

it('refuses a font without a drawing', async () => {
  const { services } = await renderProject(EMPTY_FONT, 'install');
  await pressButton('Save font profile');
  expect(await screen.findByText('Draw at least one glyph')).toBeOnTheScreen();
  expect(services.fontInstaller.savedFiles).toEqual([]);
});
