import { getLastInvoicedClientId } from '@/db/client-usage';
import { getClient } from '@/db/clients';
import { getLastSequence } from '@/db/counters';
import { getPreviousInvoice } from '@/db/invoices';
import { getRecord } from '@/db/records';
import { getDefaultVatRate } from '@/domain/default-vat-rate';
import { getChargeableVatRate } from '@/domain/invoice/lines';
import {
  type PreparedInvoice,
  prepareInvoiceFromEntries,
} from '@/services/invoices/prepare-invoice';
import type { Database } from '@/types/database';
import type { BillableEntry } from '@/types/entry';
import type { Invoice, InvoiceContent, InvoiceDraft } from '@/types/invoice';
import type { Client, VatRate } from '@/types/records';

export interface DraftReview extends PreparedInvoice {
  client: Client;
  /** The draft without its dropped entries: what is saved and sent. */
  billableDraft: InvoiceDraft;
  nextSequence: number;
  /** Never for the very first invoice, which may continue a series that was started elsewhere. */
  hasSequenceGap: boolean;
  /** The invoice with the preceding number, if it has a later date than this one. */
  laterDatedInvoice: Pick<Invoice, 'number' | 'invoiceDate'> | null;
  /** The rate that a new manual line starts with. */
  defaultVatRate: VatRate;
}

function getManualLineVatRate(
  database: Database,
  client: Client,
  content: InvoiceContent,
): VatRate {
  const templateId = client.defaultTemplateId;
  const template = templateId ? getRecord(database, 'template', templateId) : undefined;
  const { vatStatus } = content.profileSnapshot;
  const vatRate =
    content.lines[0]?.vatRate ?? template?.vatRate ?? getDefaultVatRate(vatStatus, client);
  return getChargeableVatRate(vatRate, vatStatus);
}

/** Returns all that the editor derives from `draft`, or `undefined` if its client is unknown. */
export function reviewDraft(
  database: Database,
  draft: InvoiceDraft,
  selectableEntries: BillableEntry[],
  now: Date,
): DraftReview | undefined {
  const selectedIds = new Set(draft.entries.map((entry) => entry.entryId));
  const entries = selectableEntries.filter((entry) => selectedIds.has(entry.id));
  const billableIds = new Set(entries.map((entry) => entry.id));
  const client = getClient(database, draft.clientId);
  const prepared = prepareInvoiceFromEntries(database, draft, entries, now);
  if (!client || !prepared) return undefined;

  const { year, sequence, invoiceDate } = prepared.content;
  const nextSequence = getLastSequence(database, year) + 1;
  const previousInvoice = getPreviousInvoice(database, year, sequence);

  return {
    ...prepared,
    client,
    billableDraft: {
      ...draft,
      entries: draft.entries.filter((entry) => billableIds.has(entry.entryId)),
    },
    nextSequence,
    hasSequenceGap: sequence > nextSequence && getLastInvoicedClientId(database) !== undefined,
    laterDatedInvoice:
      previousInvoice && previousInvoice.invoiceDate > invoiceDate ? previousInvoice : null,
    defaultVatRate: getManualLineVatRate(database, client, prepared.content),
  };
}
