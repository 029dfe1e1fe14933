import { fireEvent, screen } from '@testing-library/react-native';

import { createUfoFamilyFiles, zipFiles } from '../../../test/support/desktop-sources';
import { renderApp } from '../../../test/screens/render-app';

const WAIT_OPTIONS = { timeout: 20_000 };
const FOUR_STYLES = { Light: 300, Regular: 400, Bold: 700, Black: 900 };

const findButton = (name) => screen.findByRole('button', { name }, WAIT_OPTIONS);
const pressButton = async (name) => fireEvent.press(await findButton(name));

async function openFile(name, bytes) {
  const app = await renderApp();
  app.controls.setPickedFile(name, bytes);
  await pressButton('Open file');
  return app;
}

it('imports only the chosen masters, after the summary', async () => {
  await openFile('Harbour.zip', zipFiles(createUfoFamilyFiles(FOUR_STYLES)));
  await pressButton('Select none');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Bold' }));
  await pressButton('Continue with 1 style');
  await pressButton('Import 1 style');
  expect(await findButton('Harbour Bold')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Harbour Regular' })).toBeNull();
});

it('imports on a second try after the disk was full', async () => {
  const { controls } = await openFile('Harbour.zip', zipFiles(createUfoFamilyFiles()));
  controls.setDiskFull(true);
  await pressButton('Import 2 styles');
  expect(await screen.findByText('Storage is full', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  controls.setDiskFull(false);
  await pressButton('Try again');
  expect(await findButton('Harbour Bold')).toBeOnTheScreen();
});

it('names the cause of a refusal', async () => {
  await openFile('Empty.zip', new Uint8Array(0));
  expect(await screen.findByText(/The file is empty/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(screen.getByText("Can't open this project")).toBeOnTheScreen();
});
