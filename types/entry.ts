import type { TimeEntry } from './records';

/** Derived from the concepts and invoices that refer to an entry. It is never synced. */
export type EntryStatus = 'open' | 'concept' | 'invoiced' | 'nonBillable';

export interface BillableEntry extends TimeEntry {
  templateName: string;
}
