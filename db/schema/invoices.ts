import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  ClientSnapshot,
  ConceptEntry,
  InvoiceLine,
  ManualLine,
  ProfileSnapshot,
  ReverseChargeRate,
  VatGroup,
  ZeroRateReason,
} from '@/types/invoice';
import type { LineGrouping } from '@/types/records';

import { deletableColumns, syncedColumns } from './columns';

const headerColumns = {
  clientId: text('client_id').notNull(),
  invoiceDate: text('invoice_date').notNull(),
  dueDate: text('due_date').notNull(),
  reference: text('reference').notNull(),
  note: text('note').notNull(),
  zeroRateReason: text('zero_rate_reason').$type<ZeroRateReason>(),
};

export const concepts = sqliteTable(
  'concepts',
  {
    ...deletableColumns,
    ...headerColumns,
    sequence: integer('sequence'),
    reverseChargeRate: integer('reverse_charge_rate').$type<ReverseChargeRate>().notNull(),
    entries: text('entries', { mode: 'json' }).$type<ConceptEntry[]>().notNull(),
    manualLines: text('manual_lines', { mode: 'json' }).$type<ManualLine[]>().notNull(),
  },
  (table) => [index('concepts_by_date').on(table.deleted, table.invoiceDate)],
);

/** Sent invoices and credit notes. Triggers in drizzle/ refuse changes to their content. */
export const invoices = sqliteTable(
  'invoices',
  {
    ...syncedColumns,
    ...headerColumns,
    year: integer('year').notNull(),
    sequence: integer('sequence').notNull(),
    number: text('number').notNull(),
    previousNumber: text('previous_number'),
    renumberedAt: text('renumbered_at'),
    sourceConceptId: text('source_concept_id'),
    sentAt: text('sent_at').notNull(),
    creditOfId: text('credit_of_id'),
    creditOfNumber: text('credit_of_number'),
    creditOfDate: text('credit_of_date'),
    reverseChargeRate: integer('reverse_charge_rate').$type<ReverseChargeRate>(),
    lineGrouping: text('line_grouping').$type<LineGrouping>().notNull(),
    logoHash: text('logo_hash'),
    totalExclCents: integer('total_excl_cents').notNull(),
    totalVatCents: integer('total_vat_cents').notNull(),
    totalCents: integer('total_cents').notNull(),
    paidOn: text('paid_on'),
    paidChangedAt: text('paid_changed_at'),
    remindedAt: text('reminded_at'),
    areEntriesUnlinked: integer('are_entries_unlinked', { mode: 'boolean' }).notNull(),
    /** Derived from `lines`, so that the VAT overview need not parse them. */
    supplyStart: text('supply_start').notNull(),
    supplyEnd: text('supply_end').notNull(),
    vatGroups: text('vat_groups', { mode: 'json' }).$type<VatGroup[]>().notNull(),
    clientSnapshot: text('client_snapshot', { mode: 'json' }).$type<ClientSnapshot>().notNull(),
    profileSnapshot: text('profile_snapshot', { mode: 'json' }).$type<ProfileSnapshot>().notNull(),
    // The large columns come last: SQLite reads a row only as far as the columns that a query needs.
    lines: text('lines', { mode: 'json' }).$type<InvoiceLine[]>().notNull(),
    html: text('html').notNull(),
  },
  (table) => [
    // Not unique: two offline devices can issue one number, and both invoices must be kept.
    index('invoices_by_number').on(table.year, table.sequence),
    index('invoices_by_date').on(table.invoiceDate),
    index('invoices_by_client').on(table.clientId),
    // It includes all that the outstanding total needs, so that the total reads no table row.
    index('invoices_by_credit').on(
      table.creditOfId,
      table.paidOn,
      table.dueDate,
      table.totalCents,
      table.id,
    ),
    index('invoices_by_source_concept').on(table.sourceConceptId),
  ],
);

export const counters = sqliteTable('counters', {
  year: integer('year').primaryKey(),
  lastSequence: integer('last_sequence').notNull(),
});
