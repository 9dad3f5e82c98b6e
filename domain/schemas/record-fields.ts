/** The values in stored records. Unlike a form field, none of them changes its input. */
import { z } from 'zod';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_PRICE_CENTS,
  MAX_QUANTITY_HUNDREDTHS,
  MAX_SEQUENCE,
} from '@/domain/limits';
import { isStorableText } from '@/domain/text';
import { CLOCK_TIME_PATTERN } from '@/domain/time-range';
import { LINE_GROUPINGS, UNITS, VAT_RATES, VAT_STATUSES } from '@/types/records';

export const id = z.guid().lowercase();
export const unlimitedText = z.string().refine(isStorableText);
export const text = unlimitedText.max(MAX_DESCRIPTION_LENGTH);
export const date = z.iso.date();
/** Timestamps are compared as text, so they need one precision. */
export const timestamp = z.iso.datetime({ precision: 3 });
export const clockTime = z.string().regex(CLOCK_TIME_PATTERN);
export const logoHash = z.string().regex(/^[0-9a-f]{64}$/);
export const year = z.int().min(1).max(9999);
export const sequence = z.int().min(1).max(MAX_SEQUENCE);
export const priceCents = z.int().min(0).max(MAX_PRICE_CENTS);
export const signedPriceCents = z.int().min(-MAX_PRICE_CENTS).max(MAX_PRICE_CENTS);
export const quantityHundredths = z.int().min(1).max(MAX_QUANTITY_HUNDREDTHS);
export const breakMinutes = z.int().min(0);
export const unit = z.enum(UNITS);
export const vatRate = z.literal(VAT_RATES);
export const lineGrouping = z.enum(LINE_GROUPINGS);

export const syncedRecord = z.object({ id, updatedAt: timestamp });
export const deletableRecord = syncedRecord.extend({ deleted: z.boolean() });

const party = z.object({
  street: text,
  postcode: text,
  city: text,
  country: text,
  email: text,
  kvk: text,
  vatId: text,
});

export const profileDetails = party.extend({
  tradeName: text,
  iban: text,
  vatStatus: z.enum(VAT_STATUSES),
});
export const clientDetails = party.extend({ name: text, contact: text });
