import { getInvoice, listCreditNotes } from '@/db/invoices';
import { getEditTimestamp } from '@/domain/edit-timestamp';
import { updateRecord } from '@/services/save-records';
import type { WriteContext } from '@/types/dependencies';
import type { IsoDate } from '@/types/records';

/** Marks the invoice as paid on `paidOn`, or as unpaid again for `null`. */
export function setPaidOn(context: WriteContext, invoiceId: string, paidOn: IsoDate | null): void {
  const previousChange = getInvoice(context.database, invoiceId)?.paidChangedAt;
  const paidChangedAt = getEditTimestamp(context.clock.getNow(), previousChange);
  updateRecord(context, 'invoice', invoiceId, { paidOn, paidChangedAt });
}

export function markReminded(context: WriteContext, invoiceId: string): void {
  const previousReminder = getInvoice(context.database, invoiceId)?.remindedAt;
  const remindedAt = getEditTimestamp(context.clock.getNow(), previousReminder);
  updateRecord(context, 'invoice', invoiceId, { remindedAt });
}

/** Reopens a credited invoice's entries for good, so that they can be billed again. */
export function unlinkEntries(context: WriteContext, invoiceId: string): void {
  if (listCreditNotes(context.database, invoiceId).length === 0) {
    throw new Error(`invoiceId ${invoiceId} has no credit note, so its entries stay billed.`);
  }
  updateRecord(context, 'invoice', invoiceId, { areEntriesUnlinked: true });
}
