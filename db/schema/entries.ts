import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntryStatus } from '@/types/entry';
import type { EntryMode, NonBillableCategory, Unit, VatRate } from '@/types/records';

import { deletableColumns, syncedColumns } from './columns';

export const entries = sqliteTable(
  'entries',
  {
    ...deletableColumns,
    clientId: text('client_id'),
    templateId: text('template_id'),
    category: text('category').$type<NonBillableCategory>(),
    date: text('date').notNull(),
    mode: text('mode').$type<EntryMode>().notNull(),
    quantityHundredths: integer('quantity_hundredths').notNull(),
    start: text('start_time'),
    end: text('end_time'),
    breakMinutes: integer('break_minutes').notNull(),
    unit: text('unit').$type<Unit>().notNull(),
    priceCents: integer('price_cents').notNull(),
    vatRate: integer('vat_rate').$type<VatRate>().notNull(),
    /** Derived from `entry_links`, and stored so that an index can find the open entries. */
    status: text('status').$type<EntryStatus>().notNull().default('open'),
    description: text('description').notNull(),
  },
  (table) => [
    index('entries_by_date').on(table.deleted, table.date),
    index('entries_by_client').on(table.deleted, table.clientId, table.date),
    // It includes the amounts, so that the unbilled totals read no table row.
    index('entries_by_status').on(
      table.deleted,
      table.status,
      table.clientId,
      table.date,
      table.unit,
      table.quantityHundredths,
      table.priceCents,
    ),
  ],
);

/** An index of the entries that each live concept and each invoice refers to. */
export const entryLinks = sqliteTable(
  'entry_links',
  {
    entryId: text('entry_id').notNull(),
    documentId: text('document_id').notNull(),
    documentType: text('document_type').$type<'concept' | 'invoice'>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.documentId] }),
    index('entry_links_by_document').on(table.documentId),
  ],
);

export const timers = sqliteTable('timers', {
  ...syncedColumns,
  startedAt: text('started_at'),
  clientId: text('client_id'),
});
