import { getConcept, getReplacingInvoiceId } from '@/db/concepts';
import { listOverlappingInvoiceIds } from '@/db/entry-links';
import { getInvoice, listCreditNoteIds } from '@/db/invoices';
import { getRecords } from '@/db/records';
import { getCorrectionConceptId } from '@/domain/sync/correction-concept';
import { findEntryChanges, listBilledVersions } from '@/domain/sync/entry-changes';
import { compareText } from '@/domain/text';
import type { Database } from '@/types/database';
import type { Invoice } from '@/types/invoice';
import type { SyncNotice } from '@/types/sync';

/** The order is the same on every device. */
function compareBySending(left: Invoice, right: Invoice): number {
  return compareText(left.sentAt, right.sentAt) || compareText(left.id, right.id);
}

function isCorrected(database: Database, creditNoteId: string): boolean {
  const conceptId = getCorrectionConceptId(creditNoteId);
  return Boolean(getConcept(database, conceptId) ?? getReplacingInvoiceId(database, conceptId));
}

function findDoubleCredits(database: Database, invoice: Invoice, ids: string[]): SyncNotice[] {
  const [first, ...surplus] = getRecords(database, 'invoice', ids).sort(compareBySending);
  if (!first) return [];
  return surplus
    .filter((creditNote) => !isCorrected(database, creditNote.id))
    .map((creditNote) => ({
      id: `creditedTwice:${creditNote.id}`,
      kind: 'creditedTwice',
      invoice,
      creditNotes: [first, creditNote],
    }));
}

function findDoubleBilling(database: Database, invoice: Invoice): SyncNotice[] {
  const otherIds = listOverlappingInvoiceIds(database, invoice.id).filter(
    (id) => listCreditNoteIds(database, id).length === 0,
  );
  if (otherIds.length === 0) return [];

  return getRecords(database, 'invoice', otherIds).map((other) => {
    const [first, second] =
      compareBySending(invoice, other) < 0 ? [invoice, other] : [other, invoice];
    const firstEntryIds = new Set(listBilledVersions(first).map((billed) => billed.entryId));
    return {
      id: `billedTwice:${first.id}:${second.id}`,
      kind: 'billedTwice',
      invoices: [first, second],
      entries: listBilledVersions(second).filter((billed) => firstEntryIds.has(billed.entryId)),
    };
  });
}

function findChangedEntries(database: Database, invoice: Invoice): SyncNotice[] {
  const billedVersions = listBilledVersions(invoice);
  const entryIds = billedVersions.map((billed) => billed.entryId);
  const changes = findEntryChanges(billedVersions, getRecords(database, 'entry', entryIds));
  // With the latest change in its id, a dismissed notice returns after a further change.
  const changedAt = changes
    .map(({ current }) => current.updatedAt)
    .sort()
    .at(-1);
  if (!changedAt) return [];
  return [
    { id: `entriesChanged:${invoice.id}:${changedAt}`, kind: 'entriesChanged', invoice, changes },
  ];
}

/** Returns what two offline devices did to one invoice that cannot both be right. */
export function findInvoiceConflicts(database: Database, invoiceId: string): SyncNotice[] {
  const invoice = getInvoice(database, invoiceId);
  if (!invoice) return [];

  const creditNoteIds = listCreditNoteIds(database, invoiceId);
  if (creditNoteIds.length > 1) return findDoubleCredits(database, invoice, creditNoteIds);
  // A credited invoice no longer bills its entries.
  if (creditNoteIds.length === 1 || invoice.areEntriesUnlinked) return [];
  return [...findDoubleBilling(database, invoice), ...findChangedEntries(database, invoice)];
}
