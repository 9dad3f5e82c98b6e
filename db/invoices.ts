import { and, between, desc, eq, getTableColumns, lt } from 'drizzle-orm';

import type { Period } from '@/domain/dates';
import { getSupplyPeriod } from '@/domain/invoice/supply-period';
import type { Database } from '@/types/database';
import type { Invoice } from '@/types/invoice';

import { getConcept, storeConcept } from './concepts';
import { raiseCounter } from './counters';
import { replaceEntryLinks } from './entry-links';
import { invoices } from './schema';
import { upsertRows } from './upsert';

const { supplyStart, supplyEnd, ...invoiceColumns } = getTableColumns(invoices);
const { lines, html, profileSnapshot, ...summaryColumns } = getTableColumns(invoices);

/** The columns of an `Invoice`, without the derived supply period. */
export { invoiceColumns };

export type InvoiceSummary = Omit<
  typeof invoices.$inferSelect,
  'lines' | 'html' | 'profileSnapshot'
>;

const STATE_KEYS = [
  'updatedAt',
  'paidOn',
  'paidChangedAt',
  'remindedAt',
  'areEntriesUnlinked',
] as const;
const RENUMBERING_KEYS = [
  'renumberedAt',
  'sequence',
  'number',
  'previousNumber',
  'creditOfNumber',
  'html',
] as const;

/** Of an invoice that is already stored, only the state and a renumbering are written. */
export function storeInvoice(database: Database, invoice: Invoice): void {
  const { from, to } = getSupplyPeriod(invoice.lines);
  upsertRows(
    database,
    invoices,
    [{ ...invoice, supplyStart: from, supplyEnd: to }],
    [...STATE_KEYS, ...RENUMBERING_KEYS],
  );
  raiseCounter(database, { year: invoice.year, lastSequence: invoice.sequence });

  const billedEntries = invoice.areEntriesUnlinked
    ? []
    : invoice.lines.flatMap((line) => line.entries);
  replaceEntryLinks(
    database,
    { documentId: invoice.id, documentType: 'invoice' },
    billedEntries.map((entry) => entry.entryId),
  );

  const sourceConcept = invoice.sourceConceptId && getConcept(database, invoice.sourceConceptId);
  if (sourceConcept) storeConcept(database, { ...sourceConcept, deleted: true });
}

export function getInvoice(database: Database, id: string): Invoice | undefined {
  return database.select(invoiceColumns).from(invoices).where(eq(invoices.id, id)).get();
}

export function isNumberTaken(database: Database, year: number, sequence: number): boolean {
  const row = database
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.year, year), eq(invoices.sequence, sequence)))
    .get();
  return row !== undefined;
}

/** Returns the invoice with the highest sequence below `sequence` in `year`. */
export function getPreviousInvoice(
  database: Database,
  year: number,
  sequence: number,
): Pick<Invoice, 'number' | 'invoiceDate'> | undefined {
  return database
    .select({ number: invoices.number, invoiceDate: invoices.invoiceDate })
    .from(invoices)
    .where(and(eq(invoices.year, year), lt(invoices.sequence, sequence)))
    .orderBy(desc(invoices.sequence))
    .limit(1)
    .get();
}

/** There is at most one, unless two offline devices each credited the invoice. */
export function listCreditNotes(database: Database, invoiceId: string): InvoiceSummary[] {
  return database
    .select(summaryColumns)
    .from(invoices)
    .where(eq(invoices.creditOfId, invoiceId))
    .all();
}

/** Reads only an index, because a first sync asks this for every invoice. */
export function listCreditNoteIds(database: Database, invoiceId: string): string[] {
  return database
    .select({ id: invoices.id })
    .from(invoices)
    .where(eq(invoices.creditOfId, invoiceId))
    .all()
    .map((row) => row.id);
}

/** Returns the invoices and credit notes dated within `period`, oldest first. */
export function listInvoicesInPeriod(database: Database, period: Period): InvoiceSummary[] {
  return database
    .select(summaryColumns)
    .from(invoices)
    .where(between(invoices.invoiceDate, period.from, period.to))
    .orderBy(invoices.invoiceDate, invoices.sequence)
    .all();
}
