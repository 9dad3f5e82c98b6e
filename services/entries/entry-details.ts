import { listEntryLinks } from '@/db/entry-links';
import { getListedEntry, listEntriesInPeriod } from '@/db/entry-list';
import { getInvoice } from '@/db/invoices';
import { addDays } from '@/domain/dates';
import { getEntryRange } from '@/domain/entries/entry-range';
import { type DatedRange, doRangesOverlap } from '@/domain/time-range';
import type { Database } from '@/types/database';
import type { EntryDetails, ListedEntry } from '@/types/entry';

/** Also returns a deleted entry. */
export function getEntryDetails(database: Database, id: string): EntryDetails | undefined {
  const entry = getListedEntry(database, id);
  if (!entry) return undefined;

  const links = listEntryLinks(database, id);
  const invoiceId = links.find((link) => link.documentType === 'invoice')?.documentId;
  const invoice = invoiceId ? getInvoice(database, invoiceId) : undefined;
  return {
    entry,
    conceptId: links.find((link) => link.documentType === 'concept')?.documentId ?? null,
    invoice: invoice ? { id: invoice.id, number: invoice.number } : null,
  };
}

/** Returns an entry other than `ownId` whose range overlaps `range`. */
export function findOverlappingEntry(
  database: Database,
  range: DatedRange,
  ownId: string | null,
): ListedEntry | undefined {
  const period = { from: addDays(range.date, -1), to: addDays(range.date, 1) };
  return listEntriesInPeriod(database, period).find((entry) => {
    const otherRange = getEntryRange(entry);
    return entry.id !== ownId && otherRange !== null && doRangesOverlap(range, otherRange);
  });
}
