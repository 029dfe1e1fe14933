import type { Database } from 'sql.js';

import type { SqlConnection, SqlStatement } from '@/services/sql-database';

const UNLIMITED_PAGE_COUNT = 1_073_741_823;

export interface SqlJsConnection extends SqlConnection {
  /** While on, every write fails with SQLite's own SQLITE_FULL. */
  setDiskFull(isDiskFull: boolean): void;
  /** While on, every SELECT fails. */
  setLoadFailing(isLoadFailing: boolean): void;
  /** Returns the database file. Throws during a transaction. */
  exportBytes(): Uint8Array;
}

/** Real SQLite in memory. `onCommit` runs after each committed transaction. */
export function createSqlJsConnection(
  database: Database,
  onCommit?: () => Promise<void>,
): SqlJsConnection {
  let isDiskFull = false;
  let isLoadFailing = false;

  /**
   * A real commit needs new space for its journal even when the database does not grow. sql.js has
   * no disk, so this forbids growth and then writes more than the free pages hold.
   */
  function exhaustDiskSpace(): void {
    database.run('PRAGMA max_page_count = 1');
    try {
      database.run(`CREATE TABLE journal AS SELECT zeroblob((freelist_count + 1) * page_size)
        FROM pragma_freelist_count, pragma_page_size`);
    } finally {
      database.run(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`);
    }
  }

  function listRows<Row>({ sql, parameters = [] }: SqlStatement): Row[] {
    const statement = database.prepare(sql, [...parameters]);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async execute<Row>(statement: SqlStatement) {
      const isCommit = statement.sql === 'COMMIT';
      if (isLoadFailing && statement.sql.startsWith('SELECT')) throw new Error('disk I/O error');
      if (isDiskFull && isCommit) exhaustDiskSpace();
      const rows = listRows<Row>(statement);
      if (isCommit) await onCommit?.();
      return rows;
    },
    setDiskFull(value) {
      isDiskFull = value;
    },
    setLoadFailing(value) {
      isLoadFailing = value;
    },
    exportBytes: () => database.export(),
  };
}
