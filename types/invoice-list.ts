import type { Invoice } from './invoice';
import type { IsoDate } from './records';

/** Every document, the invoices that await payment, or the documents of one year. */
export type InvoiceFilter = 'all' | 'outstanding' | number;

export interface ListedInvoice extends Pick<
  Invoice,
  | 'id'
  | 'year'
  | 'sequence'
  | 'number'
  | 'invoiceDate'
  | 'dueDate'
  | 'totalCents'
  | 'paidOn'
  | 'creditOfId'
> {
  /** Orders two invoices that share a number. */
  rowId: number;
  clientName: string;
  isCredited: boolean;
}

/** `clientName` and `totalCents` are `undefined` while the client has not yet arrived by sync. */
export interface ListedConcept {
  id: string;
  year: number;
  invoiceDate: IsoDate;
  clientName: string | undefined;
  totalCents: number | undefined;
}

export interface YearCount {
  year: number;
  invoiceCount: number;
}

export interface OutstandingSummary {
  totalCents: number;
  invoiceCount: number;
  overdueCount: number;
}

export interface InvoiceList {
  filter: InvoiceFilter;
  /** Every year with an invoice or a concept, latest first, whatever the filter. */
  years: number[];
  outstanding: OutstandingSummary;
  /** Counts every invoice that matches the filter, loaded or not. */
  yearCounts: YearCount[];
  concepts: ListedConcept[];
  /** The pages loaded so far, highest number first. */
  invoices: ListedInvoice[];
}
