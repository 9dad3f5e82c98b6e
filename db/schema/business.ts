import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LineGrouping, Logo, Unit, VatRate, VatStatus } from '@/types/records';

import { addressColumns, deletableColumns, syncedColumns } from './columns';

export const profiles = sqliteTable('profiles', {
  ...syncedColumns,
  ...addressColumns,
  tradeName: text('trade_name').notNull(),
  email: text('email').notNull(),
  kvk: text('kvk').notNull(),
  vatId: text('vat_id').notNull(),
  iban: text('iban').notNull(),
  vatStatus: text('vat_status').$type<VatStatus>().notNull(),
  defaultRateCents: integer('default_rate_cents'),
  logoHash: text('logo_hash'),
});

export const logos = sqliteTable('logos', {
  hash: text('hash').primaryKey(),
  mimeType: text('mime_type').$type<Logo['mimeType']>().notNull(),
  base64: text('base64').notNull(),
});

export const clients = sqliteTable('clients', {
  ...deletableColumns,
  ...addressColumns,
  name: text('name').notNull(),
  contact: text('contact').notNull(),
  email: text('email').notNull(),
  kvk: text('kvk').notNull(),
  vatId: text('vat_id').notNull(),
  paymentTermDays: integer('payment_term_days').notNull(),
  defaultReference: text('default_reference').notNull(),
  defaultTemplateId: text('default_template_id'),
  lineGrouping: text('line_grouping').$type<LineGrouping>().notNull(),
  isVatExempt: integer('is_vat_exempt', { mode: 'boolean' }).notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
});

export const templates = sqliteTable(
  'templates',
  {
    ...deletableColumns,
    clientId: text('client_id').notNull(),
    name: text('name').notNull(),
    unit: text('unit').$type<Unit>().notNull(),
    priceCents: integer('price_cents').notNull(),
    vatRate: integer('vat_rate').$type<VatRate>().notNull(),
  },
  (table) => [index('templates_by_client').on(table.clientId)],
);
