import { getLastSequence } from '@/db/counters';
import { getInvoice, listCreditNotes } from '@/db/invoices';
import { enqueueChanges, getPendingChanges, listRefusedChanges } from '@/db/pending-changes';
import { runTransaction } from '@/db/transaction';
import { getEditTimestamp } from '@/domain/edit-timestamp';
import { MAX_SEQUENCE } from '@/domain/limits';
import { formatInvoiceNumber } from '@/domain/numbering';
import { saveRecords, updateRecord } from '@/services/save-records';
import { renderInvoiceHtml } from '@/templates/invoice-html';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import type { Invoice } from '@/types/invoice';

type NumberFields = Partial<
  Pick<Invoice, 'sequence' | 'number' | 'previousNumber' | 'creditOfNumber'>
>;

export function getNextNumber(
  database: Database,
  year: number,
): Pick<Invoice, 'sequence' | 'number'> {
  const sequence = getLastSequence(database, year) + 1;
  return { sequence, number: formatInvoiceNumber(year, sequence) };
}

function saveNumberFields(context: WriteContext, invoice: Invoice, fields: NumberFields): void {
  const renumbered = {
    ...invoice,
    ...fields,
    renumberedAt: getEditTimestamp(context.clock.getNow(), invoice.renumberedAt),
  };
  saveRecords(context, 'invoice', [{ ...renumbered, html: renderInvoiceHtml(renumbered) }]);
}

function updateCreditNotes(context: WriteContext, invoiceId: string, number: string): void {
  const { database } = context;
  for (const { id, creditOfNumber } of listCreditNotes(database, invoiceId)) {
    const creditNote = creditOfNumber === number ? undefined : getInvoice(database, id);
    if (creditNote) saveNumberFields(context, creditNote, { creditOfNumber: number });
  }
}

/**
 * Gives an invoice the next free number, and makes its credit notes name that number. Returns
 * `false` and changes nothing unless the server refused the number: an accepted one is final.
 */
export function renumberInvoice(context: WriteContext, invoiceId: string): boolean {
  const { database } = context;
  const invoice = getInvoice(database, invoiceId);
  const [change] = getPendingChanges(database, 'invoice', [invoiceId]);
  if (!invoice || change?.refusal !== 'numberConflict') return false;

  runTransaction(database, () => {
    const next = getNextNumber(database, invoice.year);
    if (next.sequence > MAX_SEQUENCE) {
      throw new Error(`sequence ${next.sequence} exceeds ${MAX_SEQUENCE}.`);
    }
    saveNumberFields(context, invoice, { ...next, previousNumber: invoice.number });
    updateCreditNotes(context, invoiceId, next.number);
  });
  return true;
}

/** Drops the number that the user typed, so that the concept takes the next free one. */
export function renumberConcept(context: WriteContext, conceptId: string): void {
  updateRecord(context, 'concept', conceptId, { sequence: null });
}

/** Queues each credit note that waited for its invoice again, once the server has that invoice. */
export function retryCreditNotes(context: WriteContext): void {
  const { database } = context;
  for (const { recordId, refusal } of listRefusedChanges(database)) {
    if (refusal !== 'creditConflict') continue;
    const invoiceId = getInvoice(database, recordId)?.creditOfId;
    const invoice = invoiceId && getInvoice(database, invoiceId);
    if (!invoice || getPendingChanges(database, 'invoice', [invoice.id]).length > 0) continue;

    updateCreditNotes(context, invoice.id, invoice.number);
    enqueueChanges(database, 'invoice', [invoice.id, recordId]);
  }
}
