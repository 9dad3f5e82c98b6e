import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/types/database';

import { inIdList } from './id-list';
import { entries, entryLinks } from './schema';

type EntryLink = typeof entryLinks.$inferSelect;

export function listEntryLinks(database: Database, entryId: string): EntryLink[] {
  return database.select().from(entryLinks).where(eq(entryLinks.entryId, entryId)).all();
}

export function refreshEntryStatuses(database: Database, entryIds: string[]): void {
  const hasLink = (documentType: EntryLink['documentType']): SQL => sql`exists (
    select 1 from ${entryLinks}
    where ${entryLinks.entryId} = ${entries.id} and ${entryLinks.documentType} = ${documentType})`;

  const status = sql`case
    when ${hasLink('invoice')} then 'invoiced'
    when ${entries.clientId} is null then 'nonBillable'
    when ${hasLink('concept')} then 'concept'
    else 'open' end`;

  database
    .update(entries)
    .set({ status })
    .where(and(inIdList(entries.id, entryIds), ne(entries.status, status)))
    .run();
}

/** Makes `entryIds` the entries that the document refers to, and updates their statuses. */
export function replaceEntryLinks(
  database: Database,
  { documentId, documentType }: Omit<EntryLink, 'entryId'>,
  entryIds: string[],
): void {
  const previousLinks = database
    .delete(entryLinks)
    .where(eq(entryLinks.documentId, documentId))
    .returning({ entryId: entryLinks.entryId })
    .all();
  database
    .insert(entryLinks)
    .select(
      sql`select distinct value, ${documentId}, ${documentType} from json_each(${JSON.stringify(entryIds)})`,
    )
    .run();
  refreshEntryStatuses(database, [...entryIds, ...previousLinks.map((link) => link.entryId)]);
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

/** Returns the ids of the invoices that bill any of `entryIds`. */
export function listBillingInvoiceIds(database: Database, entryIds: string[]): string[] {
  return database
    .selectDistinct({ id: entryLinks.documentId })
    .from(entryLinks)
    .where(and(inIdList(entryLinks.entryId, entryIds), eq(entryLinks.documentType, 'invoice')))
    .all()
    .map((row) => row.id);
}

/** Returns the ids of the other invoices that bill an entry of `invoiceId`. */
export function listOverlappingInvoiceIds(database: Database, invoiceId: string): string[] {
  const otherLinks = alias(entryLinks, 'other_links');
  return database
    .selectDistinct({ id: otherLinks.documentId })
    .from(entryLinks)
    .innerJoin(otherLinks, eq(otherLinks.entryId, entryLinks.entryId))
    .where(
      and(
        eq(entryLinks.documentId, invoiceId),
        ne(otherLinks.documentId, invoiceId),
        eq(otherLinks.documentType, 'invoice'),
      ),
    )
    .all()
    .map((row) => row.id);
}
