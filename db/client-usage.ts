import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { TimeEntry } from '@/types/records';

import { entryColumns } from './entries';
import { totalAmountCents } from './entry-totals';
import { concepts, entries, invoices } from './schema';

/** Whether an entry, a concept or an invoice refers to the client. */
export function isClientInUse(database: Database, clientId: string): boolean {
  const queries = [
    database
      .select({ id: entries.id })
      .from(entries)
      .where(and(eq(entries.deleted, false), eq(entries.clientId, clientId))),
    database
      .select({ id: concepts.id })
      .from(concepts)
      .where(and(eq(concepts.deleted, false), eq(concepts.clientId, clientId))),
    database.select({ id: invoices.id }).from(invoices).where(eq(invoices.clientId, clientId)),
  ];
  return queries.some((query) => query.limit(1).get() !== undefined);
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

/** Sums each client's open entries excluding VAT. */
export function getOpenCentsByClientId(database: Database): Map<string | null, number> {
  const rows = database
    .select({ clientId: entries.clientId, openCents: totalAmountCents })
    .from(entries)
    .where(and(eq(entries.deleted, false), eq(entries.status, 'open')))
    .groupBy(entries.clientId)
    .all();
  return new Map(rows.map((row) => [row.clientId, row.openCents]));
}
