import { z } from 'zod';

import { formatEuroInput } from '@/domain/money';
import { type Template, UNITS, VAT_RATES } from '@/types/records';

import { nameField } from './fields';
import { priceField } from './number-fields';

export type TemplateFormOutput = Pick<Template, 'name' | 'unit' | 'priceCents' | 'vatRate'>;

export const templateFormSchema = z
  .object({
    name: nameField,
    unit: z.enum(UNITS),
    price: priceField,
    vatRate: z.literal(VAT_RATES),
  })
  .transform(({ price, ...fields }): TemplateFormOutput => ({ ...fields, priceCents: price }));

export type TemplateFormValues = z.input<typeof templateFormSchema>;

/** What `template` leaves out gets the value of a new template. */
export function toTemplateFormValues(
  template?: Partial<TemplateFormOutput> | null,
): TemplateFormValues {
  return {
    name: template?.name ?? '',
    unit: template?.unit ?? 'hour',
    price: template?.priceCents === undefined ? '' : formatEuroInput(template.priceCents),
    vatRate: template?.vatRate ?? 21,
  };
}
