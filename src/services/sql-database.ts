import { classifyWriteError } from './disk-full-error';
import { createSerialQueue } from './serial-queue';

export type SqlValue = string | number | null;

export interface SqlStatement {
  readonly sql: string;
  readonly parameters?: readonly SqlValue[];
}

/** One SQLite connection: expo-sqlite on a phone, sql.js in the preview and in tests. */
export interface SqlConnection {
  execute<Row>(statement: SqlStatement): Promise<Row[]>;
}

export interface SqlDatabase {
  query<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Applies all of `statements` or none. Rejects with `DiskFullError` when the disk is full. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void>;
}

/** Runs calls one after another, so that a query never reads an uncommitted transaction. */
export function createSqlDatabase(connection: SqlConnection): SqlDatabase {
  const enqueue = createSerialQueue();

  async function executeTransaction(statements: readonly SqlStatement[]): Promise<void> {
    try {
      await connection.execute({ sql: 'BEGIN IMMEDIATE' });
      for (const statement of statements) await connection.execute(statement);
      await connection.execute({ sql: 'COMMIT' });
    } catch (error) {
      // After SQLITE_FULL, SQLite may have rolled back already, and then ROLLBACK itself fails.
      await connection.execute({ sql: 'ROLLBACK' }).catch(() => undefined);
      throw classifyWriteError(error);
    }
  }

  return {
    query: (statement) => enqueue(() => connection.execute(statement)),
    executeTransaction: (statements) => enqueue(() => executeTransaction(statements)),
  };
}
