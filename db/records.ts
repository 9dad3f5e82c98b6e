import { count, getTableColumns, gt, type SQL } from 'drizzle-orm';
import type { SelectedFields, SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/types/database';
import type { IsoTimestamp } from '@/types/records';
import type { RecordsByType, RecordType } from '@/types/sync-record';

import { storeConcept } from './concepts';
import { entryColumns, storeEntries } from './entries';
import { inIdList } from './id-list';
import { invoiceColumns, storeInvoice } from './invoices';
import { clients, concepts, entries, invoices, profiles, templates, timers } from './schema';
import { upsertRows } from './upsert';

type RecordTable = SQLiteTable & Record<'id' | 'updatedAt', SQLiteColumn>;

interface RecordStorage<T> {
  table: RecordTable;
  columns: SelectedFields;
  store: (database: Database, records: T[]) => void;
}

/** For a table whose rows are the records, with nothing derived from them. */
function createPlainStorage<T extends RecordTable>(table: T): RecordStorage<T['$inferInsert']> {
  return {
    table,
    columns: getTableColumns(table),
    store: (database, records) => upsertRows(database, table, records),
  };
}

const STORAGES: { [T in RecordType]: RecordStorage<RecordsByType[T]> } = {
  profile: createPlainStorage(profiles),
  client: createPlainStorage(clients),
  template: createPlainStorage(templates),
  timer: createPlainStorage(timers),
  entry: { table: entries, columns: entryColumns, store: storeEntries },
  concept: {
    table: concepts,
    columns: getTableColumns(concepts),
    store: (database, records) => records.forEach((concept) => storeConcept(database, concept)),
  },
  invoice: {
    table: invoices,
    columns: invoiceColumns,
    store: (database, records) => records.forEach((invoice) => storeInvoice(database, invoice)),
  },
};

export function getRecordTable(type: RecordType): RecordTable {
  return STORAGES[type].table;
}

/** Writes `records` as they are, with their derived state. Local edits use `saveRecords`. */
export function storeRecords<T extends RecordType>(
  database: Database,
  type: T,
  records: RecordsByType[T][],
): void {
  STORAGES[type].store(database, records);
}

function selectRecords<T extends RecordType>(
  database: Database,
  type: T,
  condition: SQL,
  limit: number,
): RecordsByType[T][] {
  const { table, columns } = STORAGES[type];
  const rows = database.select(columns).from(table).where(condition).orderBy(table.id).limit(limit);
  return rows.all() as unknown as RecordsByType[T][];
}

/** Returns the records with `ids`, tombstones included. */
export function getRecords<T extends RecordType>(
  database: Database,
  type: T,
  ids: string[],
): RecordsByType[T][] {
  return selectRecords(database, type, inIdList(getRecordTable(type).id, ids), ids.length);
}

export function getRecord<T extends RecordType>(
  database: Database,
  type: T,
  id: string,
): RecordsByType[T] | undefined {
  return getRecords(database, type, [id])[0];
}

/** Pages through every record of `type` by id, tombstones included. Start with `afterId: ''`. */
export function listRecordPage<T extends RecordType>(
  database: Database,
  type: T,
  { afterId, limit }: { afterId: string; limit: number },
): RecordsByType[T][] {
  return selectRecords(database, type, gt(getRecordTable(type).id, afterId), limit);
}

export function countRecords(database: Database, type: RecordType): number {
  return database.select({ count: count() }).from(getRecordTable(type)).get()?.count ?? 0;
}

export function getUpdatedAtById(
  database: Database,
  type: RecordType,
  ids: string[],
): Map<string, IsoTimestamp> {
  const table = getRecordTable(type);
  const rows = database
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(inIdList(table.id, ids))
    .all();
  return new Map(rows.map((row) => [String(row.id), String(row.updatedAt)]));
}
