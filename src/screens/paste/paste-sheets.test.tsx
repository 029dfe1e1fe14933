import { fireEvent, screen } from '@testing-library/react-native';

import { renderProject } from '../../../test/screens/render-app';
import { createTestFont } from '../../../test/support/fonts';
import { readSvgFixture } from '../../../test/support/svg';

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function openAssignmentSheet(characters) {
  const { services } = await renderProject(createTestFont({ characterSets: [] }));
  services.clipboard.setText(readSvgFixture('figma_unnamed.svg'));
  await pressButton('Paste');
  const field = await screen.findByLabelText('Characters, from left to right');
  await fireEvent.changeText(field, characters);
}

it('moves the typed characters on when an outline is left out', async () => {
  await openAssignmentSheet('bo');
  await pressButton('Outline 1: b');
  await pressButton('Leave out');
  await pressButton('Paste 2 glyphs');
  expect(await screen.findByText('Pasted b and o')).toBeOnTheScreen();
});

it('disables Paste for more characters than outlines', async () => {
  await openAssignmentSheet('abcd');
  expect(screen.getByText('You typed 4 characters for 3 outlines.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Paste 3 glyphs' })).toBeDisabled();
});
