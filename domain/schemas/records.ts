/**
 * The stored records, for validating a backup. These schemas must accept whatever a device can
 * hold, so they check the server's types and limits but not the forms' rules, which may change.
 */
import { z } from 'zod';

import { MAX_LOGO_BYTES, MAX_PAYMENT_TERM_DAYS, MAX_SEQUENCE } from '@/domain/limits';
import {
  type Client,
  type Counter,
  ENTRY_MODES,
  type Logo,
  NON_BILLABLE_CATEGORIES,
  type Profile,
  PROFILE_ID,
  type Template,
  type TimeEntry,
  type Timer,
  TIMER_ID,
} from '@/types/records';
import type { TypedRecord } from '@/types/sync-record';

import { conceptSchema, invoiceSchema } from './invoice-records';
import * as field from './record-fields';

const MAX_LOGO_BASE64_LENGTH = Math.ceil(MAX_LOGO_BYTES / 3) * 4;
// It finds a foreign character or misplaced padding. A pattern that matches the whole text
// overflows the regex engine's stack on a logo of several megabytes.
const BASE64_FAULT_PATTERN = /[^A-Za-z0-9+/=]|^=|=[^=]|===/;

const profileSchema = field.syncedRecord.extend({
  id: z.literal(PROFILE_ID),
  ...field.profileDetails.shape,
  defaultRateCents: field.priceCents.nullable(),
  logoHash: field.logoHash.nullable(),
}) satisfies z.ZodType<Profile>;

const clientSchema = field.deletableRecord.extend({
  ...field.clientDetails.shape,
  paymentTermDays: z.int().min(0).max(MAX_PAYMENT_TERM_DAYS),
  defaultReference: field.text,
  defaultTemplateId: field.id.nullable(),
  lineGrouping: field.lineGrouping,
  isVatExempt: z.boolean(),
  archived: z.boolean(),
}) satisfies z.ZodType<Client>;

const templateSchema = field.deletableRecord.extend({
  clientId: field.id,
  name: field.text,
  unit: field.unit,
  priceCents: field.priceCents,
  vatRate: field.vatRate,
}) satisfies z.ZodType<Template>;

const entrySchema = field.deletableRecord.extend({
  clientId: field.id.nullable(),
  templateId: field.id.nullable(),
  category: z.enum(NON_BILLABLE_CATEGORIES).nullable(),
  date: field.date,
  mode: z.enum(ENTRY_MODES),
  quantityHundredths: field.quantityHundredths,
  start: field.clockTime.nullable(),
  end: field.clockTime.nullable(),
  breakMinutes: field.breakMinutes,
  description: field.text,
  unit: field.unit,
  priceCents: field.priceCents,
  vatRate: field.vatRate,
}) satisfies z.ZodType<TimeEntry>;

const timerSchema = field.syncedRecord.extend({
  id: z.literal(TIMER_ID),
  startedAt: field.timestamp.nullable(),
  clientId: field.id.nullable(),
}) satisfies z.ZodType<Timer>;

export const typedRecordSchema: z.ZodType<TypedRecord> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('profile'), record: profileSchema }),
  z.object({ type: z.literal('client'), record: clientSchema }),
  z.object({ type: z.literal('template'), record: templateSchema }),
  z.object({ type: z.literal('entry'), record: entrySchema }),
  z.object({ type: z.literal('concept'), record: conceptSchema }),
  z.object({ type: z.literal('invoice'), record: invoiceSchema }),
  z.object({ type: z.literal('timer'), record: timerSchema }),
]);

export const counterSchema: z.ZodType<Counter> = z.object({
  year: field.year,
  lastSequence: z.int().min(0).max(MAX_SEQUENCE),
});

export const logoSchema: z.ZodType<Logo> = z.object({
  hash: field.logoHash,
  mimeType: z.enum(['image/png', 'image/jpeg']),
  base64: z
    .string()
    .min(1)
    .max(MAX_LOGO_BASE64_LENGTH)
    .refine((base64) => !BASE64_FAULT_PATTERN.test(base64)),
});
