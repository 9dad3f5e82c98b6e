import { getConcept, getReplacingInvoiceId, listConcepts } from '@/db/concepts';
import { compareChronologically, listOpenEntries, listBillableEntries } from '@/db/entries';
import { getInvoice } from '@/db/invoices';
import { saveRecords, updateRecord } from '@/services/save-records';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import type { BillableEntry } from '@/types/entry';
import type { Concept, Invoice, InvoiceDraft } from '@/types/invoice';

function listReservedEntries(
  database: Database,
  clientId: string,
  concept: Concept | undefined,
): BillableEntry[] {
  const entryIds = concept?.entries.map((entry) => entry.entryId) ?? [];
  return listBillableEntries(database, clientId, entryIds);
}

/** Returns the client's open entries and those that `conceptId` reserves, oldest first. */
export function listSelectableEntries(
  database: Database,
  clientId: string,
  conceptId: string | null,
): BillableEntry[] {
  const openEntries = listOpenEntries(database, clientId);
  if (conceptId === null) return openEntries;
  const reservedEntries = listReservedEntries(database, clientId, getConcept(database, conceptId));
  return [...reservedEntries, ...openEntries].sort(compareChronologically);
}

/** Returns the id of the latest concept that reserves entries of the client. */
export function findReservingConceptId(database: Database, clientId: string): string | undefined {
  return listConcepts(database).find(
    (concept) =>
      concept.clientId === clientId && listReservedEntries(database, clientId, concept).length > 0,
  )?.id;
}

/**
 * Returns the sent invoice that ends the editing of a draft: `invoiceId` itself, the one that
 * replaced the concept, or the one that a link passed as `conceptId`.
 */
export function findSentInvoice(
  database: Database,
  invoiceId: string,
  conceptId: string | null,
): Invoice | undefined {
  const invoice = getInvoice(database, invoiceId);
  if (invoice || conceptId === null) return invoice;
  return getInvoice(database, getReplacingInvoiceId(database, conceptId) ?? conceptId);
}

/** Creates a concept when `conceptId` is `null`. */
export function saveConcept(
  context: WriteContext,
  conceptId: string | null,
  draft: InvoiceDraft,
): void {
  const id = conceptId ?? context.createId();
  saveRecords(context, 'concept', [{ ...draft, id, deleted: false }]);
}

export function deleteConcept(context: WriteContext, conceptId: string): void {
  updateRecord(context, 'concept', conceptId, { deleted: true });
}
