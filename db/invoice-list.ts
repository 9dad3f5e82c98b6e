import { and, count, desc, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type {
  InvoiceFilter,
  ListedInvoice,
  OutstandingSummary,
  YearCount,
} from '@/types/invoice-list';
import type { IsoDate } from '@/types/records';

import { invoices } from './schema';

const rowId = sql<number>`${invoices}.rowid`;

const isCredited = sql`exists (
  select 1 from ${invoices} as credit_notes where credit_notes.credit_of_id = ${invoices}.id)`;

const isOutstanding = and(
  isNull(invoices.creditOfId),
  isNull(invoices.paidOn),
  gt(invoices.totalCents, 0),
  sql`not ${isCredited}`,
);

function matchFilter(filter: InvoiceFilter): SQL | undefined {
  if (filter === 'all') return undefined;
  return filter === 'outstanding' ? isOutstanding : eq(invoices.year, filter);
}

interface PageRequest {
  filter: InvoiceFilter;
  /** The last invoice of the previous page. */
  after?: ListedInvoice;
  limit: number;
}

/** Returns one page, highest number first. The number index ends in the rowid, so nothing is sorted. */
export function listInvoicePage(
  database: Database,
  { filter, after, limit }: PageRequest,
): ListedInvoice[] {
  const isAfterCursor =
    after &&
    sql`(${invoices.year}, ${invoices.sequence}, ${rowId}) < (${after.year}, ${after.sequence}, ${after.rowId})`;

  return database
    .select({
      id: invoices.id,
      rowId,
      year: invoices.year,
      sequence: invoices.sequence,
      number: invoices.number,
      invoiceDate: invoices.invoiceDate,
      dueDate: invoices.dueDate,
      totalCents: invoices.totalCents,
      paidOn: invoices.paidOn,
      creditOfId: invoices.creditOfId,
      clientName: sql<string>`json_extract(${invoices.clientSnapshot}, '$.name')`,
      isCredited: sql`${isCredited}`.mapWith(Boolean),
    })
    .from(invoices)
    .where(and(matchFilter(filter), isAfterCursor))
    .orderBy(desc(invoices.year), desc(invoices.sequence), desc(rowId))
    .limit(limit)
    .all();
}

export function countInvoicesByYear(database: Database, filter: InvoiceFilter): YearCount[] {
  return database
    .select({ year: invoices.year, invoiceCount: count() })
    .from(invoices)
    .where(matchFilter(filter))
    .groupBy(invoices.year)
    .all();
}

export function getOutstandingSummary(database: Database, today: IsoDate): OutstandingSummary {
  const [summary] = database
    .select({
      totalCents: sql<number>`coalesce(sum(${invoices.totalCents}), 0)`,
      invoiceCount: count(),
      overdueCount: count(sql`case when ${invoices.dueDate} < ${today} then 1 end`),
    })
    .from(invoices)
    .where(isOutstanding)
    .all();
  // An aggregate without `group by` always returns one row.
  return summary!;
}
