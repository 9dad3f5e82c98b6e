import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { Concept } from '@/types/invoice';

import { replaceEntryLinks } from './entry-links';
import { concepts, invoices } from './schema';
import { upsertRows } from './upsert';

/** Returns the id of the sent invoice that replaced the concept, if there is one. */
export function getReplacingInvoiceId(database: Database, conceptId: string): string | undefined {
  return database
    .select({ id: invoices.id })
    .from(invoices)
    .where(eq(invoices.sourceConceptId, conceptId))
    .get()?.id;
}

/** A concept that a sent invoice replaced stays deleted, whatever is stored over it. */
export function storeConcept(database: Database, concept: Concept): void {
  const deleted = concept.deleted || getReplacingInvoiceId(database, concept.id) !== undefined;
  upsertRows(database, concepts, [{ ...concept, deleted }]);
  replaceEntryLinks(
    database,
    { documentId: concept.id, documentType: 'concept' },
    deleted ? [] : concept.entries.map((entry) => entry.entryId),
  );
}

export function getConcept(database: Database, id: string): Concept | undefined {
  const concept = database.select().from(concepts).where(eq(concepts.id, id)).get();
  return concept?.deleted ? undefined : concept;
}

/** Returns the concepts, latest invoice date first. */
export function listConcepts(database: Database): Concept[] {
  return database
    .select()
    .from(concepts)
    .where(eq(concepts.deleted, false))
    .orderBy(desc(concepts.invoiceDate))
    .all();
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
