import { countDaysBetween } from '@/domain/dates';
import type { ListedInvoice } from '@/types/invoice-list';
import type { IsoDate } from '@/types/records';

export type InvoiceStatus =
  | { type: 'concept' | 'sent' | 'paid' | 'credited' | 'creditNote' }
  | { type: 'overdue'; dayCount: number };

type StatusFields = Pick<
  ListedInvoice,
  'creditOfId' | 'isCredited' | 'paidOn' | 'dueDate' | 'totalCents'
>;

/** An invoice is overdue from the day after its due date, and only if it has an amount to pay. */
export function getInvoiceStatus(invoice: StatusFields, today: IsoDate): InvoiceStatus {
  if (invoice.creditOfId) return { type: 'creditNote' };
  if (invoice.isCredited) return { type: 'credited' };
  if (invoice.paidOn) return { type: 'paid' };
  if (invoice.totalCents > 0 && invoice.dueDate < today) {
    return { type: 'overdue', dayCount: countDaysBetween(invoice.dueDate, today) };
  }
  return { type: 'sent' };
}
