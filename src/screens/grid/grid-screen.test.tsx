import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { ProjectSessionProvider } from '@/store/session-context';

import { renderProject } from '../../../test/screens/render-app';
import { createTestConnection, createTestLibrary } from '../../../test/support/database';
import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import { GlyphCell } from './glyph-cell';

const square = [createRectangle(0, 0, 100, 100)];

it('shows only drawn glyphs under the Drawn filter', async () => {
  await renderProject(drawCharacter(createTestFont(), 'b', square));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Drawn' }));
  const cells = await screen.findAllByRole('button', { name: /, (empty|drawn)$/ });
  expect(cells.map((cell) => cell.props.accessibilityLabel)).toEqual(['b, drawn']);
});

it('says which part an empty accented letter needs', async () => {
  await renderProject(createTestFont());
  await fireEvent.press(await screen.findByRole('button', { name: 'Search' }));
  await fireEvent.changeText(screen.getByLabelText('Search glyphs'), 'é');
  expect(await screen.findByText('Needs e')).toBeOnTheScreen();
});

it('re-renders no other cell after a stroke', async () => {
  jest.useRealTimers();
  const font = drawCharacter(createTestFont(), 'a', square);
  const library = createTestLibrary(await createTestConnection());
  await library.addProjects([font]);
  const session = await library.openProject(font.id);
  const renderedCharacters = [];
  await render(
    <ProjectSessionProvider session={session}>
      {[...'abc'].map((character) => (
        <Profiler
          key={character}
          id={character}
          onRender={() => renderedCharacters.push(character)}
        >
          <GlyphCell
            glyphId={getGlyphId(font, character)}
            isHighlighted={false}
            onOpen={jest.fn()}
            onShowActions={jest.fn()}
          />
        </Profiler>
      ))}
    </ProjectSessionProvider>,
  );
  renderedCharacters.length = 0;

  await act(async () => {
    session.applyEdit((current) => drawCharacter(current, 'b', square));
    await library.flush();
  });
  expect(renderedCharacters).toEqual(['b']);
});
