import { getLastSequence } from '@/db/counters';
import { getInvoice, listCreditNotes } from '@/db/invoices';
import { runTransaction } from '@/db/transaction';
import { getToday, getYear } from '@/domain/dates';
import { buildCreditNoteContent } from '@/domain/invoice/credit-note';
import { MAX_SEQUENCE } from '@/domain/limits';
import { getActiveLogoHash } from '@/services/pro/pro-status';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import type { Invoice, InvoiceContent } from '@/types/invoice';

import { issueInvoice } from './issue-invoice';

/** Returns the credit note that `invoice` would get now. It is never dated before the invoice. */
export function prepareCreditNote(database: Database, invoice: Invoice, now: Date): InvoiceContent {
  const today = getToday(now);
  const date = today < invoice.invoiceDate ? invoice.invoiceDate : today;
  return buildCreditNoteContent({
    invoice,
    date,
    sequence: getLastSequence(database, getYear(date)) + 1,
    logoHash: getActiveLogoHash(database, now),
  });
}

/** Returns the credit note's id. An invoice is credited once: a repeated call returns the same id. */
export function createCreditNote(context: WriteContext, invoiceId: string): string {
  const { database, clock, createId } = context;

  return runTransaction<string>(database, () => {
    const invoice = getInvoice(database, invoiceId);
    if (!invoice) throw new Error(`No invoice has invoiceId ${invoiceId}.`);
    if (invoice.creditOfId) throw new Error(`invoiceId ${invoiceId} is itself a credit note.`);

    const [existingCreditNote] = listCreditNotes(database, invoiceId);
    if (existingCreditNote) return existingCreditNote.id;

    const id = createId();
    const content = prepareCreditNote(database, invoice, clock.getNow());
    if (content.sequence > MAX_SEQUENCE) {
      throw new Error(`Credit note sequence ${content.sequence} exceeds ${MAX_SEQUENCE}.`);
    }
    issueInvoice(context, content, { id, sourceConceptId: null });
    return id;
  });
}

/**
 * Issues the credit note that the user previewed and returns its id. Returns `null`, and issues
 * nothing, if the invoice was credited meanwhile or the credit note would now differ.
 */
export function sendCreditNote(
  context: WriteContext,
  invoiceId: string,
  previewedContent: InvoiceContent,
): string | null {
  const { database, clock } = context;
  const invoice = getInvoice(database, invoiceId);
  if (!invoice || listCreditNotes(database, invoiceId).length > 0) return null;

  const content = prepareCreditNote(database, invoice, clock.getNow());
  if (JSON.stringify(content) !== JSON.stringify(previewedContent)) return null;
  return createCreditNote(context, invoiceId);
}
