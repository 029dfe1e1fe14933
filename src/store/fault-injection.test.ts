import {
  buildDatabaseBytes,
  createTestConnection,
  createTestLibrary,
} from '../../test/support/database';
import { createFeaturedFamily } from '../../test/support/featured-font';
import { createTestFont, getGlyphId } from '../../test/support/fonts';
import { deleteGlyph } from '@/core/font/delete-glyph';
import { addCharacterSets } from '@/core/font/glyph-edits';

async function editFamily(library, edit) {
  await library.editProjects(['regular', 'bold'], edit);
  await library.flush();
}

/** The large operations need several statements for the rows of one project. */
const OPERATIONS = [
  ['the first launch', false, (library) => library.addProjects(createFeaturedFamily())],
  [
    'an import',
    true,
    (library) => library.addProjects(['a', 'b'].map((id) => createTestFont({ id }))),
  ],
  ['a deletion', true, (library) => library.deleteProject('bold')],
  [
    'a family rename',
    true,
    (library) => editFamily(library, (font) => ({ ...font, familyName: 'New' })),
  ],
  [
    'an autosave',
    true,
    (library) =>
      editFamily(library, (font) =>
        addCharacterSets(deleteGlyph(font, getGlyphId(font, 'A')), ['kana']),
      ),
  ],
];

/** What a new process finds in the database file `bytes`, as one comparable string. */
async function readStoredState(bytes) {
  const library = createTestLibrary(await createTestConnection(bytes));
  await library.load();
  const { status, summaries } = library.getState();
  const fonts = await Promise.all(summaries.map(({ id }) => library.readFont(id)));
  return JSON.stringify({ status, summaries, fonts });
}

/** Starts a library whose statement number `faultIndex` runs `injectFault` in its stead. */
async function startLibrary(bytes, faultIndex = -1, injectFault?) {
  const connection = await createTestConnection(bytes);
  let statementCount = 0;
  const library = createTestLibrary({
    execute(statement) {
      statementCount += 1;
      return statementCount - 1 === faultIndex ? injectFault() : connection.execute(statement);
    },
  });
  return { connection, library, getStatementCount: () => statementCount };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe.each(OPERATIONS)('%s', (_, hasDatabase, operate) => {
  let bytes, oldState, newState, statementIndices;

  beforeAll(async () => {
    bytes = hasDatabase ? await buildDatabaseBytes(createFeaturedFamily()) : undefined;
    oldState = await readStoredState(bytes?.slice());
    const { connection, library, getStatementCount } = await startLibrary(bytes?.slice());
    await operate(library);
    statementIndices = [...Array(getStatementCount()).keys()];
    newState = await readStoredState(connection.exportBytes());
    expect(newState).not.toBe(oldState);
  });

  it('leaves the old state when the process terminates before any statement', async () => {
    for (const faultIndex of statementIndices) {
      let terminate;
      const termination = new Promise((resolve) => (terminate = resolve));
      const { connection, library } = await startLibrary(
        bytes?.slice(),
        faultIndex,
        () => new Promise(() => terminate()),
      );
      void operate(library);
      await termination;
      // SQLite discards an uncommitted transaction when it next opens the file.
      await connection.execute({ sql: 'ROLLBACK' }).catch(() => undefined);
      expect(await readStoredState(connection.exportBytes())).toBe(oldState);
    }
  });

  it.each(['disk I/O error', 'database or disk is full'])(
    'keeps the old state after "%s" at any statement, and then completes',
    async (message) => {
      for (const faultIndex of statementIndices) {
        const { connection, library } = await startLibrary(bytes?.slice(), faultIndex, () =>
          Promise.reject(new Error(message)),
        );
        const isRejected = await operate(library).then(
          () => false,
          () => true,
        );
        expect(isRejected || library.getSaveStatus() !== 'saved').toBe(true);
        expect(await readStoredState(connection.exportBytes())).toBe(oldState);

        await (isRejected ? operate(library) : jest.runAllTimersAsync());
        expect(await readStoredState(connection.exportBytes())).toBe(newState);
      }
    },
  );
});
