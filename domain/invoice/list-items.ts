import type { InvoiceList, ListedConcept, ListedInvoice } from '@/types/invoice-list';

export interface YearItem {
  type: 'year';
  key: string;
  year: number;
  invoiceCount: number;
  conceptCount: number;
}

type Row = { key: string } & (
  { type: 'concept'; concept: ListedConcept } | { type: 'invoice'; invoice: ListedInvoice }
);

export type InvoiceListItem = YearItem | (Row & { isFirst: boolean; isLast: boolean });

/** Returns each year's header, concepts and invoices, up to the last invoice that is loaded. */
export function buildInvoiceListItems(list: InvoiceList): InvoiceListItem[] {
  const items: InvoiceListItem[] = [];

  for (const year of list.years) {
    const invoiceCount = list.yearCounts.find((count) => count.year === year)?.invoiceCount ?? 0;
    const concepts = list.concepts.filter((concept) => concept.year === year);
    const invoices = list.invoices.filter((invoice) => invoice.year === year);
    const isFullyLoaded = invoices.length === invoiceCount;
    const rows: Row[] = [
      ...concepts.map((concept): Row => ({ type: 'concept', key: concept.id, concept })),
      ...invoices.map((invoice): Row => ({ type: 'invoice', key: invoice.id, invoice })),
    ];

    if (rows.length > 0) {
      items.push(
        { type: 'year', key: String(year), year, invoiceCount, conceptCount: concepts.length },
        ...rows.map((row, index) => ({
          ...row,
          isFirst: index === 0,
          isLast: isFullyLoaded && index === rows.length - 1,
        })),
      );
    }
    if (!isFullyLoaded) break;
  }
  return items;
}
