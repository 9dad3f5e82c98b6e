import { and, count, desc, eq, max } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { EntryStatus } from '@/types/entry';

import { entries, invoices } from './schema';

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
