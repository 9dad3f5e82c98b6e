import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import { compareByStart } from '@/domain/entries/entry-range';
import { compareText } from '@/domain/text';
import type { Database } from '@/types/database';
import type { BillableEntry, EntryStatus } from '@/types/entry';
import type { TimeEntry } from '@/types/records';

import { refreshEntryStatuses } from './entry-links';
import { inIdList } from './id-list';
import { entries, templates } from './schema';
import { upsertRows } from './upsert';

type SortableEntry = Pick<TimeEntry, 'id' | 'date' | 'start'>;

const { status: statusColumn, ...entryColumns } = getTableColumns(entries);

/** The columns of a `TimeEntry`, without the derived status. */
export { entryColumns };

export function storeEntries(database: Database, records: TimeEntry[]): void {
  upsertRows(database, entries, records);
  refreshEntryStatuses(
    database,
    records.map((entry) => entry.id),
  );
}

export function getEntryStatus(database: Database, id: string): EntryStatus | undefined {
  return database.select({ status: statusColumn }).from(entries).where(eq(entries.id, id)).get()
    ?.status;
}

function selectBillableEntries(database: Database, condition: SQL | undefined): BillableEntry[] {
  return database
    .select({ ...entryColumns, templateName: sql<string>`coalesce(${templates.name}, '')` })
    .from(entries)
    .leftJoin(templates, eq(templates.id, entries.templateId))
    .where(condition)
    .all()
    .sort(compareChronologically);
}

// Sorted here, because an ORDER BY makes SQLite prefer the index over all of a client's entries.
export function compareChronologically(left: SortableEntry, right: SortableEntry): number {
  return compareByStart(left, right) || compareText(left.id, right.id);
}

function matchOpenEntries(clientId: string): SQL | undefined {
  return and(eq(entries.deleted, false), eq(statusColumn, 'open'), eq(entries.clientId, clientId));
}

/** Returns the client's entries that are in no concept and on no invoice, oldest first. */
export function listOpenEntries(database: Database, clientId: string): BillableEntry[] {
  return selectBillableEntries(database, matchOpenEntries(clientId));
}

/** Returns the ids of `listOpenEntries`, in the same order. */
export function listOpenEntryIds(database: Database, clientId: string): string[] {
  return database
    .select({ id: entries.id, date: entries.date, start: entries.start })
    .from(entries)
    .where(matchOpenEntries(clientId))
    .all()
    .sort(compareChronologically)
    .map((entry) => entry.id);
}

/** Returns those of `ids` that can still be billed to the client, oldest first. */
export function listBillableEntries(
  database: Database,
  clientId: string,
  ids: string[],
): BillableEntry[] {
  return selectBillableEntries(
    database,
    and(inIdList(entries.id, ids), sql`${statusColumn} != 'invoiced'`),
  ).filter((entry) => !entry.deleted && entry.clientId === clientId);
}

/** Returns those of `ids` that are on a sent invoice. */
export function listInvoicedEntryIds(database: Database, ids: string[]): string[] {
  return database
    .select({ id: entries.id })
    .from(entries)
    .where(and(inIdList(entries.id, ids), eq(entries.status, 'invoiced')))
    .all()
    .map((row) => row.id);
}

/** Returns the client's entries that are open or in a concept. */
export function listUninvoicedEntries(database: Database, clientId: string): TimeEntry[] {
  return database
    .select(entryColumns)
    .from(entries)
    .where(
      and(
        eq(entries.deleted, false),
        inArray(entries.status, ['open', 'concept']),
        eq(entries.clientId, clientId),
      ),
    )
    .all();
}
