/** A project as TinyBase rows: one per glyph, per kerning left key, and per other font field. */
import { createStore, type Row, type Store } from 'tinybase/store';

import { deferFlattenedOutline, findFlattenedOutline } from '@/core/font/layer-resolution';
import type { Font, Glyph } from '@/core/font/types';
import type { Task } from '@/core/runtime/task';

const TABLE_IDS = ['fields', 'glyphs', 'kerningPairs'] as const;

type TableId = (typeof TABLE_IDS)[number];
type FontTables = Record<TableId, Readonly<Record<string, unknown>>>;

export interface RowKey {
  readonly tableId: TableId;
  readonly rowId: string;
}

export interface StoredRow extends RowKey {
  readonly json: string;
  /** A glyph's flattened outline: a cache that can be rebuilt from `json`. */
  readonly outline: string | null;
}

export interface RowChanges {
  readonly writtenRows: readonly StoredRow[];
  readonly deletedRows: readonly RowKey[];
}

export interface ProjectRows {
  /**
   * Serializes each part of `font` that is not identical to the part staged before. Starting it
   * ends an unfinished earlier task, so that an older font never overwrites a newer one.
   */
  stageFont(font: Font): Task<void>;
  /** Adds the outlines that were computed since their glyphs were staged. */
  stageOutlines(): Task<void>;
  hasChanges(): boolean;
  /** Returns the rows that changed since the last call. */
  takeChanges(): RowChanges;
  /** Marks the rows of `changes` as unsaved again, after their write failed. */
  restoreChanges(changes: RowChanges): void;
}

function splitFont({ glyphs, kerning, ...fields }: Font): FontTables {
  return {
    fields: { ...fields, kerningClasses: kerning.classes },
    glyphs,
    kerningPairs: kerning.pairs,
  };
}

function joinFont({ fields, glyphs, kerningPairs }: FontTables): Font {
  const { kerningClasses, ...otherFields } = fields;
  return {
    ...otherFields,
    glyphs,
    kerning: { classes: kerningClasses, pairs: kerningPairs },
  } as Font;
}

function createTableRecord<Value>(createValue: () => Value): Record<TableId, Value> {
  return { fields: createValue(), glyphs: createValue(), kerningPairs: createValue() };
}

/** Never computes the outline: overlap removal costs more than a whole autosave may. */
function serializeOutline({ layers }: Glyph): string | undefined {
  const outline = findFlattenedOutline(layers);
  return outline?.length ? JSON.stringify(outline) : undefined;
}

function serializeGlyph(glyph: Glyph): Row {
  const json = JSON.stringify(glyph);
  const outline = serializeOutline(glyph);
  return outline === undefined ? { json } : { json, outline };
}

export function createProjectRows(): ProjectRows {
  return createRowStore(
    createStore(),
    createTableRecord(() => new Map()),
  );
}

export function* loadProjectRows(
  storedRows: readonly StoredRow[],
): Task<{ font: Font; rows: ProjectRows }> {
  const store = createStore();
  const stagedValues = createTableRecord(() => new Map<string, unknown>());
  const tables = createTableRecord<Record<string, unknown>>(() => ({}));
  for (const [index, { tableId, rowId, json, outline }] of storedRows.entries()) {
    const value: unknown = JSON.parse(json);
    tables[tableId][rowId] = value;
    stagedValues[tableId].set(rowId, value);
    store.setRow(tableId, rowId, outline === null ? { json } : { json, outline });
    if (outline !== null) deferFlattenedOutline((value as Glyph).layers, () => JSON.parse(outline));
    yield index / storedRows.length;
  }
  return { font: joinFont(tables), rows: createRowStore(store, stagedValues) };
}

function createRowStore(
  store: Store,
  stagedValues: Record<TableId, Map<string, unknown>>,
): ProjectRows {
  const dirtyRowIds = createTableRecord(() => new Set<string>());
  store.addRowListener(null, null, (_, tableId, rowId) =>
    dirtyRowIds[tableId as TableId].add(rowId),
  );

  /** The tables whose rows are all staged. */
  const stagedTables: Partial<FontTables> = {};
  let stagingCount = 0;

  function* stageTable(tableId: TableId, table: FontTables[TableId]): Task<void> {
    if (stagedTables[tableId] === table) return;
    stagedTables[tableId] = undefined;
    const staged = stagedValues[tableId];
    for (const rowId of staged.keys()) {
      if (table[rowId] !== undefined) continue;
      staged.delete(rowId);
      store.delRow(tableId, rowId);
    }
    for (const rowId of Object.keys(table)) {
      const value = table[rowId];
      if (staged.get(rowId) === value) continue;
      store.setRow(
        tableId,
        rowId,
        tableId === 'glyphs' ? serializeGlyph(value as Glyph) : { json: JSON.stringify(value) },
      );
      staged.set(rowId, value);
      yield 0;
    }
    stagedTables[tableId] = table;
  }

  return {
    *stageFont(font) {
      const tables = splitFont(font);
      stagingCount += 1;
      const stagingNumber = stagingCount;
      for (const tableId of TABLE_IDS) {
        for (const progress of stageTable(tableId, tables[tableId])) {
          yield progress;
          if (stagingNumber !== stagingCount) return;
        }
      }
    },
    *stageOutlines() {
      for (const [rowId, glyph] of stagedValues.glyphs) {
        if (store.hasCell('glyphs', rowId, 'outline')) continue;
        const outline = serializeOutline(glyph as Glyph);
        if (outline !== undefined) store.setCell('glyphs', rowId, 'outline', outline);
        yield 0;
      }
    },
    hasChanges: () => TABLE_IDS.some((tableId) => dirtyRowIds[tableId].size > 0),
    takeChanges() {
      const writtenRows: StoredRow[] = [];
      const deletedRows: RowKey[] = [];
      for (const tableId of TABLE_IDS) {
        for (const rowId of dirtyRowIds[tableId]) {
          const { json, outline = null } = store.getRow(tableId, rowId) as Partial<StoredRow>;
          if (json === undefined) deletedRows.push({ tableId, rowId });
          else writtenRows.push({ tableId, rowId, json, outline });
        }
        dirtyRowIds[tableId].clear();
      }
      return { writtenRows, deletedRows };
    },
    restoreChanges({ writtenRows, deletedRows }) {
      for (const row of [...writtenRows, ...deletedRows]) dirtyRowIds[row.tableId].add(row.rowId);
    },
  };
}
