import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/screens/render-app';
import { createFeaturedFamily } from '../../../test/support/featured-font';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

it('creates a project and opens its grid', async () => {
  await renderApp();
  await press('Create your first font');
  await fireEvent.changeText(await screen.findByLabelText('Family name'), ' Postcard ');
  await press('Create');
  expect(await screen.findByRole('heading', { name: 'Postcard' })).toBeOnTheScreen();
});

it.each([
  ['', 'Enter a family name.'],
  ['x'.repeat(64), 'Use at most 63 characters.'],
])('refuses the family name "%s"', async (familyName, message) => {
  await renderApp();
  await press('New');
  await fireEvent.changeText(await screen.findByLabelText('Family name'), familyName);
  await press('Create');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('keeps the typed name when the disk is full', async () => {
  const { controls } = await renderApp();
  await press('New');
  await fireEvent.changeText(await screen.findByLabelText('Family name'), 'Postcard');
  controls.setDiskFull(true);
  await press('Create');
  expect(await screen.findByText('Storage is full')).toBeOnTheScreen();
  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('Postcard');
});

it('refuses a style name that the family already has', async () => {
  await renderApp({ fonts: createFeaturedFamily() });
  await press(/More actions for .* Bold/);
  await press('Rename');
  await fireEvent.changeText(await screen.findByLabelText('Style'), 'regular');
  await press('Save');
  expect(
    await screen.findByText('This family already has a style named “regular”.'),
  ).toBeOnTheScreen();
});
