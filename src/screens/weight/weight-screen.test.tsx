import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderProject } from '../../../test/screens/render-app';
import { brushCharacter } from '../../../test/support/brush-fonts';
import { createTestFont } from '../../../test/support/fonts';

const WAIT_OPTIONS = { timeout: 20_000 };

const createStemFont = (options) => brushCharacter(createTestFont(options), 'I', 'M100 30L100 670');
const findButton = (name) => screen.findByRole('button', { name }, WAIT_OPTIONS);
const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);
const pressButton = async (name) => fireEvent.press(await findButton(name));

it('asks for letters when nothing is drawn', async () => {
  await renderProject(createTestFont(), 'weight');
  expect(await findButton('Start drawing')).toBeOnTheScreen();
});

it('offers a bold style only its italic', async () => {
  await renderProject(createStemFont({ styleName: 'Bold' }), 'weight');
  expect(await findButton('Make Bold Italic')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Make Bold' })).toBeNull();
});

it('makes the style on a second try after the disk was full', async () => {
  const { controls } = await renderProject(createStemFont(), 'weight');
  controls.setDiskFull(true);
  await pressButton('Make Italic');
  expect(await findText('Storage is full')).toBeOnTheScreen();
  controls.setDiskFull(false);
  await pressButton('Make Italic');
  expect(await findButton('Open Italic')).toBeOnTheScreen();
});

it('replaces an existing Bold after a confirmation', async () => {
  const regular = createStemFont();
  const bold = { ...createTestFont({ id: 'bold', styleName: 'Bold' }), familyId: regular.familyId };
  await renderApp({ fonts: [regular, bold], path: `/project/${regular.id}/weight` });
  await pressButton('Make Bold again');
  await pressButton('Replace Bold');
  await findText('Bold is ready');
  await pressButton('Open Bold');
  expect(await findButton('I, drawn')).toBeOnTheScreen();
});
