import { useCallback } from 'react';

import { getInvoice, type InvoiceSummary, listCreditNotes } from '@/db/invoices';
import { useQuery } from '@/hooks/use-query';
import { getNextNumber } from '@/services/sync/renumbering';
import type { Invoice } from '@/types/invoice';

export function useNextNumber(year: number): string {
  return useQuery(useCallback((database) => getNextNumber(database, year).number, [year]));
}

export function useCreditNotes(invoiceId: string): InvoiceSummary[] {
  return useQuery(useCallback((database) => listCreditNotes(database, invoiceId), [invoiceId]));
}

export function useInvoiceRecord(invoiceId: string): Invoice | undefined {
  return useQuery(useCallback((database) => getInvoice(database, invoiceId), [invoiceId]));
}
