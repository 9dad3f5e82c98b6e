import { and, count, desc, eq, max } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { EntryStatus } from '@/types/entry';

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

/** Returns the clients that have entries of `status`, the one with the most entries first. */
export function listClientIdsByEntryCount(database: Database, status: EntryStatus): string[] {
  return database
    .select({ clientId: entries.clientId })
    .from(entries)
    .where(and(eq(entries.deleted, false), eq(entries.status, status)))
    .groupBy(entries.clientId)
    .orderBy(desc(count()), desc(max(entries.date)))
    .all()
    .flatMap(({ clientId }) => clientId ?? []);
}

export function getLastInvoicedClientId(database: Database): string | undefined {
  return database
    .select({ clientId: invoices.clientId })
    .from(invoices)
    .orderBy(desc(invoices.year), desc(invoices.sequence))
    .limit(1)
    .get()?.clientId;
}
