import initSqlJs from 'sql.js';

import { completeTask } from '@/core/runtime/task';
import { createSqlDatabase } from '@/services/sql-database';
import { createProjectLibrary } from '@/store/project-library';

import { createSqlJsConnection } from '../../dev/fakes/sql-js-connection';
import { TEST_TIMESTAMP } from './fonts';

export const TEST_CLOCK = { getTimestamp: () => TEST_TIMESTAMP };

/** Real SQLite in memory, empty or holding the database file `bytes`. */
export async function createTestConnection(bytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  return createSqlJsConnection(new sqlJs.Database(bytes));
}

/** A library that runs its tasks without timers. A second one on `connection` is a restart. */
export function createTestLibrary(connection) {
  return createProjectLibrary({
    database: createSqlDatabase(connection),
    clock: TEST_CLOCK,
    runTask: async (task) => completeTask(task),
  });
}

/** Returns a database file that holds `fonts`, for `initialDatabaseBytes` of the dev services. */
export async function buildDatabaseBytes(fonts): Promise<Uint8Array> {
  const connection = await createTestConnection();
  const library = createTestLibrary(connection);
  await library.addProjects(fonts);
  await library.refreshPreviews();
  return connection.exportBytes();
}
