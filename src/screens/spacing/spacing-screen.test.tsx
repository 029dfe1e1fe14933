import { fireEvent, screen } from '@testing-library/react-native';

import { renderProject } from '../../../test/screens/render-app';
import { createTestFont } from '../../../test/support/fonts';
import { addClassPair, createLetterFont } from '../../../test/support/spacing-fonts';

const font = { ...addClassPair(createLetterFont(), 'AÁ', 'VT'), sampleText: 'AVB' };

async function renderSpacing() {
  await renderProject(font, 'spacing');
  const layout = { x: 0, y: 0, width: 358, height: 0 };
  await fireEvent(await screen.findByTestId('spacing-column'), 'layout', {
    nativeEvent: { layout },
  });
}

function stepSelection() {
  return fireEvent(screen.getByLabelText('Sample text'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

it('says that there is nothing to space in an empty font', async () => {
  await renderProject(createTestFont(), 'spacing');
  expect(await screen.findByText('Nothing to space yet')).toBeOnTheScreen();
});

it('names the one pair that an edit changes once "This pair only" is on', async () => {
  await renderSpacing();
  expect(screen.getByText('4 pairs')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('switch', { name: 'This pair only' }));
  expect(screen.getByText('A and V')).toBeOnTheScreen();
});

it('changes the kerning by 5 with the stepper', async () => {
  await renderSpacing();
  await fireEvent.press(screen.getByRole('button', { name: 'Decrease Kerning' }));
  expect(screen.getByLabelText('Kerning')).toHaveDisplayValue('−5');
});

it('lets a screen reader step to an undrawn character', async () => {
  await renderSpacing();
  await stepSelection();
  await stepSelection();
  expect(screen.getByText('B isn’t drawn yet')).toBeOnTheScreen();
});
