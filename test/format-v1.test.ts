/** The fixtures stand for files that users keep. Never regenerate them; add a new version's instead. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readProjectFile } from '@/core/formats/project/read-project-file';
import { completeTask } from '@/core/runtime/task';

import { createTestConnection, createTestLibrary } from './support/database';

const readFixture = (fileName) => readFileSync(join(__dirname, 'fixtures/format-v1', fileName));
const EXPECTED_FONTS = JSON.parse(readFixture('expected.json').toString());

async function openFixtureDatabase() {
  const library = createTestLibrary(await createTestConnection(readFixture('projects.db')));
  await library.load();
  return library;
}

it('reads the version 1 project file', () => {
  expect(completeTask(readProjectFile(readFixture('family.fontstudio')))).toEqual(EXPECTED_FONTS);
});

it('reads the projects of the version 1 database', async () => {
  const library = await openFixtureDatabase();
  expect(await Promise.all(['regular', 'bold'].map(library.readFont))).toEqual(EXPECTED_FONTS);
});

it('reads the summaries of the version 1 database', async () => {
  const library = await openFixtureDatabase();
  expect(library.getState().summaries).toMatchObject([
    { styleName: 'Regular', preview: { line: { text: 'AVo' } } },
    { styleName: 'Bold', weightClass: 700 },
  ]);
});
