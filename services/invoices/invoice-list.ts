import { getClient } from '@/db/clients';
import { listConcepts } from '@/db/concepts';
import { listBillableEntries } from '@/db/entries';
import { countInvoicesByYear, getOutstandingSummary, listInvoicePage } from '@/db/invoice-list';
import { getProfileOrEmpty } from '@/db/profile';
import { getToday, getYear } from '@/domain/dates';
import { buildInvoiceContent } from '@/domain/invoice/content';
import type { Database } from '@/types/database';
import type { Concept, ProfileSnapshot } from '@/types/invoice';
import type { InvoiceFilter, InvoiceList, ListedConcept } from '@/types/invoice-list';

export const INVOICE_PAGE_SIZE = 40;

interface InvoiceListRequest {
  filter: InvoiceFilter;
  now: Date;
  /** The number of invoices that were loaded before, so that a refresh keeps the scroll position. */
  loadedCount?: number;
}

function buildListedConcept(
  database: Database,
  concept: Concept,
  profile: ProfileSnapshot,
): ListedConcept {
  const client = getClient(database, concept.clientId);
  const entryIds = concept.entries.map((entry) => entry.entryId);
  const entries = listBillableEntries(database, concept.clientId, entryIds);
  // A row shows neither number nor logo, and looking them up would triple its queries.
  const content =
    client &&
    buildInvoiceContent({
      draft: concept,
      profile,
      client,
      entries,
      lastSequence: 0,
      logoHash: null,
    });
  return {
    id: concept.id,
    year: getYear(concept.invoiceDate),
    invoiceDate: concept.invoiceDate,
    clientName: content?.clientSnapshot.name,
    totalCents: content?.totalCents,
  };
}

/** Returns everything that the Facturen tab shows, with the first page of invoices. */
export function getInvoiceList(
  database: Database,
  { filter, now, loadedCount = 0 }: InvoiceListRequest,
): InvoiceList {
  const concepts = listConcepts(database);
  const profile = getProfileOrEmpty(database);
  const allYearCounts = countInvoicesByYear(database, 'all');
  const years = new Set([
    ...allYearCounts.map(({ year }) => year),
    ...concepts.map(({ invoiceDate }) => getYear(invoiceDate)),
  ]);

  return {
    filter,
    years: [...years].sort((left, right) => right - left),
    outstanding: getOutstandingSummary(database, getToday(now)),
    yearCounts: filter === 'all' ? allYearCounts : countInvoicesByYear(database, filter),
    concepts: concepts
      .filter(({ invoiceDate }) => filter === 'all' || filter === getYear(invoiceDate))
      .map((concept) => buildListedConcept(database, concept, profile)),
    invoices: listInvoicePage(database, {
      filter,
      limit: Math.max(loadedCount, INVOICE_PAGE_SIZE),
    }),
  };
}

/** Returns `list` itself when it has no further page. */
export function appendNextPage(database: Database, list: InvoiceList): InvoiceList {
  const page = listInvoicePage(database, {
    filter: list.filter,
    after: list.invoices.at(-1),
    limit: INVOICE_PAGE_SIZE,
  });
  return page.length === 0 ? list : { ...list, invoices: [...list.invoices, ...page] };
}
