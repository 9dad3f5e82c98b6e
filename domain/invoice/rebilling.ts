import type { BillableEntry } from '@/types/entry';
import type { ConceptEntry, InvoiceContent, InvoiceDraft, ZeroRateReason } from '@/types/invoice';
import type { Client } from '@/types/records';

import { copyAsManualLine, getChargeableVatRate } from './lines';
import { getDefaultZeroRateReason } from './zero-rate-reason';

interface RebillingSources {
  invoice: InvoiceContent;
  client: Client;
  openEntries: BillableEntry[];
  /** A new draft for the client, dated today. */
  defaultDraft: InvoiceDraft;
  createId: () => string;
}

/** A rate that was chosen on the line is kept. Any other follows the entry, which may be corrected. */
function buildConceptEntries(
  invoice: InvoiceContent,
  openEntries: BillableEntry[],
): ConceptEntry[] {
  const billedRates = new Map(
    invoice.lines.flatMap((line) => line.entries.map(({ entryId }) => [entryId, line.vatRate])),
  );
  return openEntries.flatMap((entry) => {
    const billedRate = billedRates.get(entry.id);
    if (billedRate === undefined) return [];
    const defaultRate = getChargeableVatRate(entry.vatRate, invoice.profileSnapshot.vatStatus);
    return { entryId: entry.id, vatRate: billedRate === defaultRate ? null : billedRate };
  });
}

/** A reason that was the default stays unset, so that it follows a corrected client or profile. */
function getChosenZeroRateReason(invoice: InvoiceContent, client: Client): ZeroRateReason | null {
  const defaultReason = getDefaultZeroRateReason(
    invoice.profileSnapshot.vatStatus,
    { ...invoice.clientSnapshot, isVatExempt: client.isVatExempt },
    invoice.lines,
  );
  return invoice.zeroRateReason === defaultReason ? null : invoice.zeroRateReason;
}

/** Returns a draft of the invoice's entries that are open again, its manual lines and its texts. */
export function buildRebillingDraft(sources: RebillingSources): InvoiceDraft {
  const { invoice, client, openEntries, defaultDraft, createId } = sources;

  return {
    ...defaultDraft,
    reference: invoice.reference,
    note: invoice.note,
    zeroRateReason: getChosenZeroRateReason(invoice, client),
    reverseChargeRate: invoice.reverseChargeRate ?? defaultDraft.reverseChargeRate,
    entries: buildConceptEntries(invoice, openEntries),
    manualLines: invoice.lines
      .filter((line) => line.entries.length === 0)
      .map((line) => copyAsManualLine(line, createId())),
  };
}
