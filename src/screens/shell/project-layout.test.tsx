import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderProject } from '../../../test/screens/render-app';
import { createTestFont } from '../../../test/support/fonts';

it('leads from a missing project back to the Projects list', async () => {
  await renderApp({ path: '/project/deleted' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Back to your fonts' }));
  expect(await screen.findByRole('button', { name: 'Create your first font' })).toBeOnTheScreen();
});

it('shows a metric’s error at its field', async () => {
  await renderProject(createTestFont(), 'info');
  await fireEvent.changeText(await screen.findByLabelText('Ascender'), '450');
  expect(screen.getByText('Ascender must be above the x-height (500).')).toBeOnTheScreen();
});

it('saves a typed value when the user changes tabs with the field focused', async () => {
  await renderProject(createTestFont(), 'info');
  await fireEvent.changeText(await screen.findByLabelText('Style name'), 'Light');
  await fireEvent.press(screen.getByRole('tab', { name: 'Features' }));
  expect(await screen.findByText('Sample Hand · Light')).toBeOnTheScreen();
});

it('adds a ligature and offers to draw it', async () => {
  await renderProject(createTestFont(), 'features');
  await fireEvent.press(await screen.findByRole('button', { name: 'Add a ligature' }));
  await fireEvent.changeText(await screen.findByLabelText('Letters'), 'fi');
  await fireEvent.press(screen.getByRole('button', { name: 'Add ligature' }));
  expect(await screen.findByRole('button', { name: 'Start blank' })).toBeOnTheScreen();
});
