import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/types/database';
import type { Concept } from '@/types/invoice';

import { inIdList } from './id-list';
import { concepts, entryLinks, invoices, profiles } from './schema';

/** Returns the hash of every logo that the profile or a sent invoice uses. */
export function listUsedLogoHashes(database: Database): string[] {
  return database
    .select({ hash: profiles.logoHash })
    .from(profiles)
    .union(database.select({ hash: invoices.logoHash }).from(invoices))
    .all()
    .flatMap((row) => row.hash ?? []);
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

/** Returns the concepts whose typed number a sent invoice already has. */
export function listConceptsWithTakenNumber(database: Database): Concept[] {
  const isNumberTaken = sql`exists (
    select 1 from ${invoices}
    where ${invoices.year} = cast(substr(${concepts.invoiceDate}, 1, 4) as integer)
      and ${invoices.sequence} = ${concepts.sequence})`;
  return database
    .select()
    .from(concepts)
    .where(and(eq(concepts.deleted, false), isNotNull(concepts.sequence), isNumberTaken))
    .all();
}

/** Reads only an index, because a first sync asks this for every invoice. */
export function listCreditNoteIds(database: Database, invoiceId: string): string[] {
  return database
    .select({ id: invoices.id })
    .from(invoices)
    .where(eq(invoices.creditOfId, invoiceId))
    .all()
    .map((row) => row.id);
}
