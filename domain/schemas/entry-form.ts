import { z } from 'zod';

import { formatQuantityInput } from '@/domain/quantity';
import {
  type DeletableRecord,
  NON_BILLABLE_CATEGORIES,
  type TimeEntry,
  UNITS,
  VAT_RATES,
} from '@/types/records';

import { type EntryQuantity, getEntryQuantitySchema } from './entry-quantity';
import { createDependentSchema, dateField, descriptionField, type ValidationKey } from './fields';

export type EntryFormOutput = Omit<TimeEntry, keyof DeletableRecord>;

/**
 * `unit`, `priceCents` and `vatRate` are not typed: the editor copies them from the chosen template.
 * With a `category` the entry is non-billable, and the client and template are ignored.
 */
export interface EntryFormValues extends Omit<
  EntryFormOutput,
  'quantityHundredths' | 'start' | 'end' | 'breakMinutes'
> {
  quantity: string;
  start: string;
  end: string;
  breakMinutes: string;
}

type EntryDetails = Omit<EntryFormOutput, keyof EntryQuantity>;

const NON_BILLABLE_FIELDS = {
  clientId: null,
  templateId: null,
  unit: 'hour',
  priceCents: 0,
  vatRate: 0,
} as const;

const billableDetailsSchema = z.object({
  clientId: z.string('validation.clientRequired' satisfies ValidationKey).min(1),
  templateId: z.string('validation.templateRequired' satisfies ValidationKey).min(1),
  category: z.null(),
  date: dateField,
  description: descriptionField,
  unit: z.enum(UNITS),
  priceCents: z.int(),
  vatRate: z.literal(VAT_RATES),
});

const nonBillableDetailsSchema = z
  .object({
    category: z.enum(NON_BILLABLE_CATEGORIES),
    date: dateField,
    description: descriptionField,
  })
  .transform((details) => ({ ...details, ...NON_BILLABLE_FIELDS }));

function getDetailsSchema({ category }: EntryFormValues): z.ZodType<EntryDetails> {
  return category === null ? billableDetailsSchema : nonBillableDetailsSchema;
}

function getQuantitySchema({ category, mode, unit }: EntryFormValues): z.ZodType<EntryQuantity> {
  return getEntryQuantitySchema(mode, category === null ? unit : NON_BILLABLE_FIELDS.unit);
}

/** A range gives hours on the clock. Across a clock change, the editor asks which hours to bill. */
export const entryFormSchema = createDependentSchema<EntryFormValues, EntryFormOutput>((values) =>
  z.intersection(getDetailsSchema(values), getQuantitySchema(values)),
);

/** The quantity to show while the user types, or `null` while its own fields are invalid. */
export function parseEntryQuantity(values: EntryFormValues): EntryQuantity | null {
  return getQuantitySchema(values).safeParse(values).data ?? null;
}

/** What `entry` leaves out gets the value of a new entry. */
export function toEntryFormValues(
  entry: Pick<TimeEntry, 'date'> & Partial<EntryFormOutput>,
): EntryFormValues {
  return {
    clientId: entry.clientId ?? null,
    templateId: entry.templateId ?? null,
    category: entry.category ?? null,
    date: entry.date,
    mode: entry.mode ?? 'quantity',
    quantity: entry.quantityHundredths ? formatQuantityInput(entry.quantityHundredths) : '',
    start: entry.start ?? '',
    end: entry.end ?? '',
    breakMinutes: entry.breakMinutes ? String(entry.breakMinutes) : '',
    description: entry.description ?? '',
    unit: entry.unit ?? 'hour',
    priceCents: entry.priceCents ?? 0,
    vatRate: entry.vatRate ?? 21,
  };
}
