import { z } from 'zod';

import { MAX_INVOICE_LINE_COUNT } from '@/domain/limits';
import { type Concept, type Invoice, ZERO_RATE_REASONS } from '@/types/invoice';

import * as field from './record-fields';

const zeroRateReason = z.enum(ZERO_RATE_REASONS);
const reverseChargeRate = z.literal([9, 21]);

const manualLineSchema = z.object({
  id: field.id,
  date: field.date,
  title: field.unlimitedText,
  quantityHundredths: z.int(),
  unit: field.unit,
  priceCents: field.signedPriceCents,
  vatRate: field.vatRate,
});

export const conceptSchema = field.deletableRecord.extend({
  clientId: field.id,
  sequence: field.sequence.nullable(),
  invoiceDate: field.date,
  dueDate: field.date,
  reference: field.text,
  note: field.text,
  zeroRateReason: zeroRateReason.nullable(),
  reverseChargeRate,
  entries: z
    .array(z.object({ entryId: field.id, vatRate: field.vatRate.nullable() }))
    .max(MAX_INVOICE_LINE_COUNT),
  manualLines: z.array(manualLineSchema).max(MAX_INVOICE_LINE_COUNT),
}) satisfies z.ZodType<Concept>;

const billedEntrySchema = z.object({
  entryId: field.id,
  date: field.date,
  start: field.clockTime.nullable(),
  end: field.clockTime.nullable(),
  breakMinutes: field.breakMinutes,
  quantityHundredths: field.quantityHundredths,
  description: field.text,
});

const invoiceLineSchema = z.object({
  date: field.date,
  endDate: field.date,
  title: field.unlimitedText,
  description: field.unlimitedText,
  // Negative on a credit note, and above the limit of one entry on a grouped line.
  quantityHundredths: z.int(),
  unit: field.unit,
  priceCents: field.signedPriceCents,
  vatRate: field.vatRate,
  lineExclCents: z.int(),
  entries: z.array(billedEntrySchema).max(MAX_INVOICE_LINE_COUNT),
});

export const invoiceSchema = field.syncedRecord.extend({
  clientId: field.id,
  year: field.year,
  sequence: field.sequence,
  number: field.text,
  previousNumber: field.text.nullable(),
  invoiceDate: field.date,
  dueDate: field.date,
  creditOfId: field.id.nullable(),
  creditOfNumber: field.text.nullable(),
  creditOfDate: field.date.nullable(),
  profileSnapshot: field.profileDetails,
  clientSnapshot: field.clientDetails,
  reference: field.text,
  note: field.text,
  zeroRateReason: zeroRateReason.nullable(),
  reverseChargeRate: reverseChargeRate.nullable(),
  lineGrouping: field.lineGrouping,
  lines: z.array(invoiceLineSchema).max(MAX_INVOICE_LINE_COUNT),
  logoHash: field.logoHash.nullable(),
  vatGroups: z.array(z.object({ vatRate: field.vatRate, baseCents: z.int(), vatCents: z.int() })),
  totalExclCents: z.int(),
  totalVatCents: z.int(),
  totalCents: z.int(),
  paidOn: field.date.nullable(),
  paidChangedAt: field.timestamp.nullable(),
  remindedAt: field.timestamp.nullable(),
  areEntriesUnlinked: z.boolean(),
  sourceConceptId: field.id.nullable(),
  sentAt: field.timestamp,
  renumberedAt: field.timestamp.nullable(),
  html: field.unlimitedText,
}) satisfies z.ZodType<Invoice>;
