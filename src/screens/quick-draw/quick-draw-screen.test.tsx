import { fireEvent, screen } from '@testing-library/react-native';

import { renderProject } from '../../../test/screens/render-app';
import { createTestFont } from '../../../test/support/fonts';
import { createLetterFont } from '../../../test/support/spacing-fonts';

const TYPOGRAPHIC_TERMS = /glyph|kern|bearing|baseline|x-height|ascender|descender|alternate/i;

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

it('cannot finish before a letter is drawn', async () => {
  await renderProject(createTestFont(), 'quick-draw');
  expect(await screen.findByRole('button', { name: 'Finish' })).toBeDisabled();
});

it('removes another version that was left empty', async () => {
  await renderProject(createLetterFont(), 'quick-draw');
  await pressButton('a, drawn');
  await pressButton('Draw another version');
  await fireEvent.press(screen.getByRole('radio', { name: '1st' }));
  expect(screen.queryByRole('radio', { name: '2nd' })).toBeNull();
});

it('uses no typographic term while drawing or when finished', async () => {
  await renderProject(createLetterFont(), 'quick-draw');
  await screen.findByText('Lowercase');
  expect(screen.queryAllByText(TYPOGRAPHIC_TERMS)).toEqual([]);
  await pressButton('Finish');
  await screen.findByText('Your font is ready');
  expect(screen.queryAllByText(TYPOGRAPHIC_TERMS)).toEqual([]);
});
