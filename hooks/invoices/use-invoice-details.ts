import { useCallback } from 'react';

import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { getInvoiceDetails, type InvoiceDetails } from '@/services/invoices/invoice-details';

export type { InvoiceDetails };

export function useInvoiceDetails(invoiceId: string): InvoiceDetails | undefined {
  const today = useToday();
  return useQuery(
    useCallback((database) => getInvoiceDetails(database, invoiceId, today), [invoiceId, today]),
  );
}
