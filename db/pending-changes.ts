import { and, count, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { Refusal } from '@/types/sync';
import { RECORD_TYPES, type RecordType } from '@/types/sync-record';

import { inIdList } from './id-list';
import { getRecordTable } from './records';
import { invoices, pendingChanges } from './schema';

export type PendingChange = typeof pendingChanges.$inferSelect;

const isPushable = isNull(pendingChanges.refusal);

function matchChanges(type: RecordType, ids: string[]): SQL | undefined {
  return and(eq(pendingChanges.recordType, type), inIdList(pendingChanges.recordId, ids));
}

function enqueueSelection(database: Database, selection: SQL): void {
  database
    .insert(pendingChanges)
    // SQLite needs a WHERE clause to tell ON CONFLICT from a join's ON.
    .select(sql`${selection} where true`)
    .onConflictDoUpdate({
      target: [pendingChanges.recordType, pendingChanges.recordId],
      set: { refusal: null },
    })
    .run();
}

export function enqueueChanges(database: Database, type: RecordType, ids: string[]): void {
  enqueueSelection(
    database,
    sql`select ${type}, value, null from json_each(${JSON.stringify(ids)})`,
  );
}

export function enqueueAllRecords(database: Database): void {
  for (const type of RECORD_TYPES) {
    enqueueSelection(database, sql`select ${type}, id, null from ${getRecordTable(type)}`);
  }
}

export function dequeueChanges(database: Database, type: RecordType, ids: string[]): void {
  database.delete(pendingChanges).where(matchChanges(type, ids)).run();
}

/** Keeps the change in the queue, but out of every push until it is enqueued again. */
export function refuseChange(
  database: Database,
  type: RecordType,
  id: string,
  refusal: Refusal,
): void {
  database
    .update(pendingChanges)
    .set({ refusal })
    .where(matchChanges(type, [id]))
    .run();
}

export function getPendingChanges(
  database: Database,
  type: RecordType,
  ids: string[],
): PendingChange[] {
  return database.select().from(pendingChanges).where(matchChanges(type, ids)).all();
}

/** Invoices come before credit notes: the server stores a credit note only after its invoice. */
export function listPushableIds(database: Database, type: RecordType, limit: number): string[] {
  const query = database
    .select({ id: pendingChanges.recordId })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.recordType, type), isPushable))
    .limit(limit);
  const isCreditNote = sql`(select ${invoices.creditOfId} is not null from ${invoices}
    where ${invoices.id} = ${pendingChanges.recordId})`;
  const rows = type === 'invoice' ? query.orderBy(isCreditNote).all() : query.all();
  return rows.map((row) => row.id);
}

export function hasPushableChanges(database: Database): boolean {
  return database.select().from(pendingChanges).where(isPushable).limit(1).get() !== undefined;
}

export function countPushableChanges(database: Database): number {
  return (
    database.select({ count: count() }).from(pendingChanges).where(isPushable).get()?.count ?? 0
  );
}

/** Refused changes count too: the account does not have them. */
export function countPendingChanges(database: Database): number {
  return database.select({ count: count() }).from(pendingChanges).get()?.count ?? 0;
}

export function listRefusedChanges(database: Database): PendingChange[] {
  return database.select().from(pendingChanges).where(isNotNull(pendingChanges.refusal)).all();
}
