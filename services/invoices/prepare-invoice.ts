import { getClient } from '@/db/clients';
import { getLastSequence } from '@/db/counters';
import { listBillableEntries } from '@/db/entries';
import { isNumberTaken } from '@/db/invoices';
import { getProfileOrEmpty } from '@/db/profile';
import { getYear } from '@/domain/dates';
import { buildInvoiceContent } from '@/domain/invoice/content';
import { findInvoiceProblems, type InvoiceProblem } from '@/domain/invoice/problems';
import { getActiveLogoHash } from '@/services/pro/pro-status';
import type { Database } from '@/types/database';
import type { BillableEntry } from '@/types/entry';
import type { InvoiceContent, InvoiceDraft } from '@/types/invoice';

export interface PreparedInvoice {
  content: InvoiceContent;
  problems: InvoiceProblem[];
  /** How many of the draft's entries were billed, deleted or moved to another client meanwhile. */
  droppedEntryCount: number;
}

/** Like `prepareInvoice`, for a caller that has already loaded the draft's billable `entries`. */
export function prepareInvoiceFromEntries(
  database: Database,
  draft: InvoiceDraft,
  entries: BillableEntry[],
  now: Date,
): PreparedInvoice | undefined {
  const client = getClient(database, draft.clientId);
  if (!client) return undefined;

  const content = buildInvoiceContent({
    draft,
    profile: getProfileOrEmpty(database),
    client,
    entries,
    lastSequence: getLastSequence(database, getYear(draft.invoiceDate)),
    logoHash: getActiveLogoHash(database, now),
  });

  return {
    content,
    problems: findInvoiceProblems(content, {
      isNumberTaken: isNumberTaken(database, content.year, content.sequence),
    }),
    droppedEntryCount: draft.entries.length - entries.length,
  };
}

/** Returns the invoice that `draft` would become now, or `undefined` if its client is unknown. */
export function prepareInvoice(
  database: Database,
  draft: InvoiceDraft,
  now: Date,
): PreparedInvoice | undefined {
  const entryIds = draft.entries.map((entry) => entry.entryId);
  const entries = listBillableEntries(database, draft.clientId, entryIds);
  return prepareInvoiceFromEntries(database, draft, entries, now);
}
