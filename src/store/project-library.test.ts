import { createTestConnection, createTestLibrary } from '../../test/support/database';
import { createRectangle, createTestFont, drawCharacter } from '../../test/support/fonts';

it('saves an edit after a full disk has space again', async () => {
  const connection = await createTestConnection();
  const library = createTestLibrary(connection);
  await library.addProjects([createTestFont()]);
  const session = await library.openProject('test-project');
  connection.setDiskFull(true);
  session.applyEdit((font) => drawCharacter(font, 'A', [createRectangle(0, 0, 9, 9)]), 'grid');
  await library.flush();
  expect(library.getSaveStatus()).toBe('diskFull');
  connection.setDiskFull(false);
  await library.flush();
  expect(await createTestLibrary(connection).readFont('test-project')).toEqual(session.getFont());
  session.undo('grid');
  expect(session.getFont().glyphs).toEqual(createTestFont().glyphs);
  await library.flush();
});
