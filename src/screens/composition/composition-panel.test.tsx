import { fireEvent, screen } from '@testing-library/react-native';

import { addCharacters } from '@/core/font/glyph-edits';

import { renderProject } from '../../../test/screens/render-app';
import { createRectangleFont } from '../../../test/support/composition';
import { getGlyphId } from '../../../test/support/fonts';

const font = createRectangleFont({ o: [[50, 0, 450, 500]], '\u0301': [[230, 570, 330, 700]] }, [
  'nordic',
]);

function findButton(name) {
  return screen.findByRole('button', { name }, { timeout: 20_000 });
}

async function pressButtons(...names) {
  for (const name of names) await fireEvent.press(await findButton(name));
}

function openCharacter(project, character) {
  return renderProject(project, `glyph/${getGlyphId(project, character)}`);
}

it('returns a decomposed glyph to its parts with Use built', async () => {
  await openCharacter(font, 'ó');
  await pressButtons('Adjust built glyph', 'Decompose', 'Use built', 'Remove my drawing');
  expect(await findButton('Open acute accent')).toBeOnTheScreen();
});

it('adds and opens a part that the font has no glyph for', async () => {
  await openCharacter(addCharacters(font, [0x151]), 'ő');
  await pressButtons('Draw double acute');
  expect(await screen.findByText(/^Draw only the mark/)).toBeOnTheScreen();
});

it('starts ø from the drawn o', async () => {
  await openCharacter(font, 'ø');
  await pressButtons('Start from parts');
  expect(await screen.findByText(/^Refine it with any tool/)).toBeOnTheScreen();
});
