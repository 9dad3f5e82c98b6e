import { z } from 'zod';

import { MAX_INVOICE_TOTAL_CENTS } from '@/domain/limits';
import { calculateLineCents, formatEuroInput } from '@/domain/money';
import { formatQuantityInput } from '@/domain/quantity';
import type { ManualLine } from '@/types/invoice';
import { UNITS, VAT_RATES } from '@/types/records';

import {
  addIssue,
  createDependentSchema,
  dateField,
  descriptionField,
  type ValidationKey,
} from './fields';
import { createQuantityField, signedPriceField } from './number-fields';

export type ManualLineFormOutput = Omit<ManualLine, 'id'>;

export interface ManualLineFormValues extends Omit<
  ManualLineFormOutput,
  'quantityHundredths' | 'priceCents'
> {
  quantity: string;
  price: string;
}

const titleField = descriptionField.refine(
  (title) => title !== '',
  'validation.titleRequired' satisfies ValidationKey,
);

export const manualLineFormSchema = createDependentSchema<
  ManualLineFormValues,
  ManualLineFormOutput
>(({ unit }) =>
  z
    .object({
      date: dateField,
      title: titleField,
      quantity: createQuantityField(unit),
      unit: z.enum(UNITS),
      price: signedPriceField,
      vatRate: z.literal(VAT_RATES),
    })
    .transform(({ quantity, price, ...fields }, context) => {
      if (Math.abs(calculateLineCents(quantity, price)) > MAX_INVOICE_TOTAL_CENTS) {
        return addIssue(context, 'validation.lineTotalTooLarge', 'price');
      }
      return { ...fields, quantityHundredths: quantity, priceCents: price };
    }),
);

/** What `line` leaves out gets the value of a new line. */
export function toManualLineFormValues(
  line: Pick<ManualLine, 'date'> & Partial<ManualLineFormOutput>,
): ManualLineFormValues {
  return {
    date: line.date,
    title: line.title ?? '',
    quantity: formatQuantityInput(line.quantityHundredths ?? 100),
    unit: line.unit ?? 'piece',
    price: line.priceCents === undefined ? '' : formatEuroInput(line.priceCents),
    vatRate: line.vatRate ?? 21,
  };
}
