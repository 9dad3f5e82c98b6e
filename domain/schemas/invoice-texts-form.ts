import { z } from 'zod';

import type { InvoiceDraft } from '@/types/invoice';

import { descriptionField, shortTextField } from './fields';

export type InvoiceTexts = Pick<InvoiceDraft, 'reference' | 'note'>;

export const invoiceTextsFormSchema = z.object({
  reference: shortTextField,
  note: descriptionField,
});
