/** The SQL of the one database that holds all projects. */
import type { ProjectId } from '@/core/font/types';
import { splitIntoBatches } from '@/core/runtime/batches';
import type { SqlDatabase, SqlStatement } from '@/services/sql-database';

import type { ProjectPreview } from './project-preview';
import type { RowChanges, StoredRow } from './project-rows';
import type { ProjectSummary } from './types';

const SCHEMA_VERSION = 1;

/** Keeps a statement far below expo-sqlite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 100;

const SCHEMA_STATEMENTS: readonly SqlStatement[] = [
  { sql: 'CREATE TABLE projects (id TEXT PRIMARY KEY, summary TEXT NOT NULL, preview TEXT)' },
  {
    sql: `CREATE TABLE project_rows (
      project_id TEXT NOT NULL, table_id TEXT NOT NULL, row_id TEXT NOT NULL,
      json TEXT NOT NULL, outline TEXT,
      PRIMARY KEY (project_id, table_id, row_id))`,
  },
  { sql: `PRAGMA user_version = ${SCHEMA_VERSION}` },
];

/** Creates the tables in a new database. An existing one is not written, so a full disk opens. */
export async function prepareSchema(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const version = row?.user_version;
  if (version === 0) await database.executeTransaction(SCHEMA_STATEMENTS);
  else if (version !== SCHEMA_VERSION) {
    throw new Error(`user_version must be ${SCHEMA_VERSION}, received ${version}`);
  }
}

export async function readSummaries(database: SqlDatabase): Promise<ProjectSummary[]> {
  const rows = await database.query<{ summary: string; preview: string | null }>({
    sql: 'SELECT summary, preview FROM projects ORDER BY rowid',
  });
  return rows.map(({ summary, preview }) => ({
    ...JSON.parse(summary),
    preview: preview === null ? null : JSON.parse(preview),
  }));
}

export function readProjectRows(database: SqlDatabase, projectId: ProjectId): Promise<StoredRow[]> {
  return database.query<StoredRow>({
    sql: `SELECT table_id AS tableId, row_id AS rowId, json, outline FROM project_rows
      WHERE project_id = ? ORDER BY rowid`,
    parameters: [projectId],
  });
}

type SummaryFields = Omit<ProjectSummary, 'preview'>;

/** Fails on an ID that exists, so that a new project never overwrites a stored one. */
export function buildSummaryInsert(summary: SummaryFields): SqlStatement {
  return {
    sql: 'INSERT INTO projects (id, summary) VALUES (?, ?)',
    parameters: [summary.id, JSON.stringify(summary)],
  };
}

export function buildSummaryUpdate(summary: SummaryFields): SqlStatement {
  return {
    sql: 'UPDATE projects SET summary = ? WHERE id = ?',
    parameters: [JSON.stringify(summary), summary.id],
  };
}

export function buildPreviewUpdate(projectId: ProjectId, preview: ProjectPreview): SqlStatement {
  return {
    sql: 'UPDATE projects SET preview = ? WHERE id = ?',
    parameters: [JSON.stringify(preview), projectId],
  };
}

export function buildProjectDeletes(projectId: ProjectId): SqlStatement[] {
  return [
    { sql: 'DELETE FROM project_rows WHERE project_id = ?', parameters: [projectId] },
    { sql: 'DELETE FROM projects WHERE id = ?', parameters: [projectId] },
  ];
}

export function buildRowWrites(projectId: ProjectId, changes: RowChanges): SqlStatement[] {
  const deletes = splitIntoBatches(changes.deletedRows, ROWS_PER_STATEMENT).map((rows) => ({
    sql: `DELETE FROM project_rows
      WHERE project_id = ? AND (table_id, row_id) IN (VALUES ${rows.map(() => '(?, ?)').join()})`,
    parameters: [projectId, ...rows.flatMap((row) => [row.tableId, row.rowId])],
  }));
  const upserts = splitIntoBatches(changes.writtenRows, ROWS_PER_STATEMENT).map((rows) => ({
    sql: `INSERT INTO project_rows VALUES ${rows.map(() => '(?, ?, ?, ?, ?)').join()}
      ON CONFLICT DO UPDATE SET json = excluded.json, outline = excluded.outline`,
    parameters: rows.flatMap((row) => [projectId, row.tableId, row.rowId, row.json, row.outline]),
  }));
  return [...deletes, ...upserts];
}
