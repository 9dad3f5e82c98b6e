import type { Template, TimeEntry } from './records';

/** Derived from the concepts and invoices that refer to an entry. It is never synced. */
export type EntryStatus = 'open' | 'concept' | 'invoiced' | 'nonBillable';

export interface BillableEntry extends TimeEntry {
  templateName: string;
}

/** An entry with what a screen shows beside it. A name is `null` when its record is missing. */
export interface ListedEntry extends TimeEntry {
  status: EntryStatus;
  clientName: string | null;
  templateName: string | null;
}

/** `hourHundredths` leaves out kilometres, days and pieces. */
export interface EntryTotals {
  hourHundredths: number;
  amountCents: number;
}

/** The totals of the entries that are open or in a concept. */
export interface UnbilledSummary extends EntryTotals {
  hasOpenEntries: boolean;
  conceptAmountCents: number;
  conceptIds: string[];
}

/** An entry with the documents that refer to it. */
export interface EntryDetails {
  entry: ListedEntry;
  conceptId: string | null;
  invoice: { id: string; number: string } | null;
}

/** A template as the entry editor offers it. `name` is `null` when its record is missing. */
export interface TemplateOption extends Pick<
  Template,
  'id' | 'clientId' | 'unit' | 'priceCents' | 'vatRate'
> {
  name: string | null;
}
