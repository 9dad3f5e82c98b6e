import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/types/database';

import { inIdList } from './id-list';
import { entries, entryLinks } from './schema';

/** Returns those of `ids` that are on a sent invoice. */
export function listInvoicedEntryIds(database: Database, ids: string[]): string[] {
  return database
    .select({ id: entries.id })
    .from(entries)
    .where(and(inIdList(entries.id, ids), eq(entries.status, 'invoiced')))
    .all()
    .map((row) => row.id);
}

/** Returns the entries that any concept other than `conceptIds` refers to. */
export function listEntryIdsOfOtherConcepts(database: Database, conceptIds: string[]): string[] {
  return database
    .select({ entryId: entryLinks.entryId })
    .from(entryLinks)
    .where(
      and(
        eq(entryLinks.documentType, 'concept'),
        sql`not ${inIdList(entryLinks.documentId, conceptIds)}`,
      ),
    )
    .all()
    .map((row) => row.entryId);
}
