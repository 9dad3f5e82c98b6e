import { getClient } from '@/db/clients';
import { getConcept, getReplacingInvoiceId } from '@/db/concepts';
import { getInvoice } from '@/db/invoices';
import { runTransaction } from '@/db/transaction';
import type { InvoiceProblem } from '@/domain/invoice/problems';
import { updateRecord } from '@/services/save-records';
import type { WriteContext } from '@/types/dependencies';
import type { InvoiceContent, InvoiceDraft } from '@/types/invoice';

import { issueInvoice } from './issue-invoice';
import { prepareInvoice } from './prepare-invoice';

interface SendRequest {
  /** The new invoice's id. The caller creates it once, so that a repeated request sends once. */
  invoiceId: string;
  draft: InvoiceDraft;
  conceptId: string | null;
  /** What the user saw and approved. */
  previewedContent: InvoiceContent;
}

type SendResult =
  | { status: 'sent'; invoiceId: string }
  /** Another device sent this concept, as `invoiceId`. */
  | { status: 'conceptAlreadySent'; invoiceId: string }
  | { status: 'refused'; problems: InvoiceProblem[] }
  /** The number, entries or parties changed since the preview, so the user must look again. */
  | { status: 'changed'; content: InvoiceContent };

function saveClientExemption(context: WriteContext, draft: InvoiceDraft): void {
  if (draft.zeroRateReason === null) return;
  const isVatExempt = draft.zeroRateReason === 'exempt';
  if (getClient(context.database, draft.clientId)?.isVatExempt !== isVatExempt) {
    updateRecord(context, 'client', draft.clientId, { isVatExempt });
  }
}

/** Reserves the number, stores the invoice and deletes its concept, all or nothing. */
export function sendInvoice(context: WriteContext, request: SendRequest): SendResult {
  const { database, clock } = context;
  const { invoiceId, draft, conceptId, previewedContent } = request;

  return runTransaction<SendResult>(database, () => {
    if (getInvoice(database, invoiceId)) return { status: 'sent', invoiceId };

    const replacingId = conceptId && getReplacingInvoiceId(database, conceptId);
    if (replacingId) return { status: 'conceptAlreadySent', invoiceId: replacingId };

    const prepared = prepareInvoice(database, draft, clock.getNow());
    if (!prepared) throw new Error(`No client has draft.clientId ${draft.clientId}.`);
    const { content, problems } = prepared;
    if (problems.length > 0) return { status: 'refused', problems };
    if (JSON.stringify(content) !== JSON.stringify(previewedContent)) {
      return { status: 'changed', content };
    }

    if (conceptId && getConcept(database, conceptId)) {
      updateRecord(context, 'concept', conceptId, { deleted: true });
    }
    issueInvoice(context, content, { id: invoiceId, sourceConceptId: conceptId });
    if (content.zeroRateReason) saveClientExemption(context, draft);
    return { status: 'sent', invoiceId };
  });
}
