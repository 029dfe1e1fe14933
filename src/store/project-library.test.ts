import { createTestConnection, createTestLibrary, TEST_CLOCK } from '../../test/support/database';
import { createFeaturedFamily, createFeaturedFont } from '../../test/support/featured-font';
import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../test/support/fonts';
import { deleteGlyph } from '@/core/font/delete-glyph';
import { findGlyphByCharacter } from '@/core/font/glyph-lookup';
import { findFlattenedOutline, flattenLayers } from '@/core/font/layer-resolution';
import { completeTask } from '@/core/runtime/task';
import { DiskFullError } from '@/services/disk-full-error';
import { createSqlDatabase } from '@/services/sql-database';

import { RETRY_DELAY_MS } from './autosave';
import { createProjectLibrary, ProjectNotFoundError } from './project-library';

const PROJECT_ID = 'test-project';

const drawSquare = (character) => (font) =>
  drawCharacter(font, character, [createRectangle(0, 0, 90, 90)]);
const findLayers = (font, character) => findGlyphByCharacter(font, character).layers;

/** Stores `fonts`, restarts, and opens the first. `readStoredFont` reads as another restart would. */
async function openStoredProject(fonts = [createTestFont()]) {
  const connection = await createTestConnection();
  await createTestLibrary(connection).addProjects(fonts);
  const library = createTestLibrary(connection);
  const session = await library.openProject(fonts[0].id);
  const readStoredFont = (projectId = fonts[0].id) =>
    createTestLibrary(connection).readFont(projectId);
  return { connection, library, session, readStoredFont };
}

function listParameters(executeSpy) {
  return executeSpy.mock.calls.flatMap(([statement]) => statement.parameters ?? []);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('projects', () => {
  it('reads back a font with every feature', async () => {
    const { session } = await openStoredProject([createFeaturedFont()]);
    expect(session.getFont()).toStrictEqual(createFeaturedFont());
  });

  it('lists summaries without reading a glyph', async () => {
    const { connection } = await openStoredProject(createFeaturedFamily());
    const execute = jest.spyOn(connection, 'execute');
    const library = createTestLibrary(connection);
    await library.load();
    expect(library.getState().summaries.map(({ styleName }) => styleName)).toEqual([
      'Regular',
      'Bold',
    ]);
    expect(JSON.stringify(execute.mock.calls)).not.toContain('project_rows');
  });

  it('refuses a new project with an ID that exists', async () => {
    const { library, readStoredFont } = await openStoredProject();
    await expect(library.addProjects([createFeaturedFont()])).rejects.toThrow(/UNIQUE/);
    expect(await readStoredFont()).toEqual(createTestFont());
  });

  it('returns one session to concurrent openers', async () => {
    const { connection } = await openStoredProject();
    const library = createTestLibrary(connection);
    const [first, second] = await Promise.all([PROJECT_ID, PROJECT_ID].map(library.openProject));
    expect(first).toBe(second);
  });

  it('leaves no row of a project that is deleted with pending edits', async () => {
    const { connection, library, session } = await openStoredProject();
    session.applyEdit(drawSquare('A'));
    await library.deleteProject(PROJECT_ID);
    await jest.runAllTimersAsync();
    expect(await connection.execute({ sql: 'SELECT * FROM project_rows' })).toEqual([]);
    await expect(library.openProject(PROJECT_ID)).rejects.toThrow(ProjectNotFoundError);
  });

  it('rebuilds a preview that is older than the last edit', async () => {
    const { library, session } = await openStoredProject();
    await library.refreshPreviews();
    session.applyEdit(drawSquare('B'));
    await library.refreshPreviews();
    expect(library.getState().summaries[0].preview.drawnGlyphCount).toBe(1);
  });
});

describe('autosave', () => {
  it('saves within 1 s although edits keep arriving', async () => {
    const { session, readStoredFont } = await openStoredProject();
    for (const character of 'ABCDEFGHIJ') {
      session.applyEdit(drawSquare(character));
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(findLayers(await readStoredFont(), 'A')[0].shapes).toHaveLength(1);
  });

  it('writes only the row of the edited glyph', async () => {
    const { connection, library, session } = await openStoredProject();
    const execute = jest.spyOn(connection, 'execute');
    session.applyEdit(drawSquare('A'));
    await library.flush();
    expect(listParameters(execute).filter((value) => /^g\d+$/.test(value))).toEqual([
      getGlyphId(session.getFont(), 'A'),
    ]);
  });

  it('deletes the rows of a deleted glyph and its kerning', async () => {
    const { library, session, readStoredFont } = await openStoredProject([createFeaturedFont()]);
    session.applyEdit((font) => deleteGlyph(font, getGlyphId(font, 'A')));
    await library.flush();
    expect(await readStoredFont()).toEqual(session.getFont());
  });

  it('saves an edit made while a save is in flight', async () => {
    const { connection, library, session, readStoredFont } = await openStoredProject();
    const { execute } = connection;
    jest.spyOn(connection, 'execute').mockImplementationOnce((statement) => {
      session.applyEdit(drawSquare('B'));
      return execute(statement);
    });
    session.applyEdit(drawSquare('A'));
    await library.flush();
    expect(library.getSaveStatus()).toBe('pending');
    await jest.runAllTimersAsync();
    expect(await readStoredFont()).toEqual(session.getFont());
  });

  it('flushes the latest font while a time-sliced save is suspended', async () => {
    const { connection, readStoredFont } = await openStoredProject();
    const suspendedTasks = [];
    const options = { database: createSqlDatabase(connection), clock: TEST_CLOCK };
    const runTask = jest.fn(async (task) => completeTask(task));
    const library = createProjectLibrary({ ...options, runTask });
    const session = await library.openProject(PROJECT_ID);
    runTask.mockImplementationOnce((task) => {
      task.next();
      suspendedTasks.push(task);
      return new Promise(() => undefined);
    });
    session.applyEdit(drawSquare('A'));
    await jest.runAllTimersAsync();
    session.applyEdit(drawSquare('B'));
    await library.flush();
    completeTask(suspendedTasks[0]);
    library.closeProject(PROJECT_ID);
    await jest.runAllTimersAsync();
    expect(await readStoredFont()).toEqual(session.getFont());
  });
});

describe('closed projects', () => {
  const OTHER_IDS = ['b', 'c', 'd', 'e'];
  const openFirstOfMany = () =>
    openStoredProject([PROJECT_ID, ...OTHER_IDS].map((id) => createFeaturedFont({ id })));

  it('keeps the session of the project that was closed last', async () => {
    const { library, session } = await openFirstOfMany();
    for (const id of OTHER_IDS) await library.readFont(id);
    library.closeProject(PROJECT_ID);
    expect(await library.openProject(PROJECT_ID)).toBe(session);
  });

  it('saves an edit that arrives after its project was unloaded', async () => {
    const { library, session, readStoredFont } = await openFirstOfMany();
    library.closeProject(PROJECT_ID);
    for (const id of OTHER_IDS) await library.readFont(id);
    session.applyEdit(drawSquare('Z'));
    await library.flush();
    expect(await readStoredFont()).toEqual(session.getFont());
  });

  it('stores nothing for an edit that arrives after its project was deleted', async () => {
    const { connection, library, session } = await openStoredProject();
    await library.deleteProject(PROJECT_ID);
    session.applyEdit(drawSquare('Z'));
    await library.flush();
    expect(await connection.execute({ sql: 'SELECT * FROM project_rows' })).toEqual([]);
  });
});

describe('the outline cache', () => {
  it('stores the outline of an edited glyph', async () => {
    const { library, session, readStoredFont } = await openStoredProject();
    session.applyEdit(drawSquare('A'));
    const outline = flattenLayers(findLayers(session.getFont(), 'A'), 1);
    await library.flush();
    expect(findFlattenedOutline(findLayers(await readStoredFont(), 'A'))).toEqual(outline);
  });

  it('stores outlines computed after the save when the project closes', async () => {
    const { library, session, readStoredFont } = await openStoredProject([
      drawSquare('A')(createTestFont()),
    ]);
    const outline = flattenLayers(findLayers(session.getFont(), 'A'), 1);
    library.closeProject(PROJECT_ID);
    await jest.runAllTimersAsync();
    expect(findFlattenedOutline(findLayers(await readStoredFont(), 'A'))).toEqual(outline);
  });

  it('drops the stored outline when the drawing changes', async () => {
    const font = drawSquare('A')(createTestFont());
    flattenLayers(findLayers(font, 'A'), 1);
    const { library, session, readStoredFont } = await openStoredProject([font]);
    session.applyEdit((current) => drawCharacter(current, 'A', [createRectangle(0, 0, 5, 5)]));
    await library.flush();
    expect(findFlattenedOutline(findLayers(await readStoredFont(), 'A'))).toBeUndefined();
  });
});

describe('a full disk', () => {
  it('reports diskFull across retries and keeps the last good state', async () => {
    const { connection, library, session, readStoredFont } = await openStoredProject();
    connection.setDiskFull(true);
    session.applyEdit(drawSquare('A'));
    await jest.advanceTimersByTimeAsync(5 * RETRY_DELAY_MS);
    session.applyEdit(drawSquare('B'));
    expect(library.getSaveStatus()).toBe('diskFull');
    expect(await readStoredFont()).toEqual(createTestFont());
  });

  it('saves every pending edit of closed projects once there is space', async () => {
    const fonts = ['a', 'b', 'c', 'd', 'e'].map((id) => createFeaturedFont({ id }));
    const { connection, library, readStoredFont } = await openStoredProject(fonts);
    connection.setDiskFull(true);
    for (const { id } of fonts) {
      await library.editProjects([id], drawSquare('Z'));
      await library.flush();
    }
    connection.setDiskFull(false);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(library.getSaveStatus()).toBe('saved');
    for (const { id } of fonts)
      expect(findLayers(await readStoredFont(id), 'Z')[0].shapes).toHaveLength(1);
  });

  it('rejects new projects and lists none of them', async () => {
    const { connection, library } = await openStoredProject();
    connection.setDiskFull(true);
    await expect(library.addProjects(createFeaturedFamily())).rejects.toThrow(DiskFullError);
    expect(library.getState().summaries).toHaveLength(1);
  });
});

describe('a failed load', () => {
  it('writes nothing, and succeeds when retried', async () => {
    const { connection } = await openStoredProject();
    const library = createTestLibrary(connection);
    const storedBytes = connection.exportBytes();
    connection.setLoadFailing(true);
    await library.load();
    expect(library.getState().status).toBe('failed');
    await expect(library.openProject(PROJECT_ID)).rejects.toThrow('disk I/O error');
    await library.flush();
    expect(Buffer.compare(connection.exportBytes(), storedBytes)).toBe(0);
    connection.setLoadFailing(false);
    expect(await library.readFont(PROJECT_ID)).toEqual(createTestFont());
  });

  it('refuses a database of a newer schema version', async () => {
    const { connection } = await openStoredProject();
    await connection.execute({ sql: 'PRAGMA user_version = 2' });
    await expect(createTestLibrary(connection).readFont(PROJECT_ID)).rejects.toThrow(
      'user_version must be 1, received 2',
    );
  });

  it('edits no style when one of them cannot be read', async () => {
    const { connection, library, session } = await openStoredProject(createFeaturedFamily());
    connection.setLoadFailing(true);
    await expect(library.editProjects(['regular', 'bold'], drawSquare('Z'))).rejects.toThrow(
      'disk I/O error',
    );
    expect(findGlyphByCharacter(session.getFont(), 'Z')).toBeUndefined();
  });
});
