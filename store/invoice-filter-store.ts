import { create } from 'zustand';

import type { InvoiceFilter } from '@/types/invoice-list';

export const useInvoiceFilterStore = create<{ filter: InvoiceFilter }>(() => ({ filter: 'all' }));

export function setInvoiceFilter(filter: InvoiceFilter): void {
  useInvoiceFilterStore.setState({ filter });
}
