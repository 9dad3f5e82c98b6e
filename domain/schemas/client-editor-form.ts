import { z } from 'zod';

import { type ClientFormOutput, clientFormSchema, type ClientFormValues } from './client-form';
import { optionalPriceField } from './number-fields';

export interface ClientEditorValues extends ClientFormValues {
  /** The price of a new client's first template, or `null` when the form does not ask for it. */
  hourlyRate: string | null;
}

export interface ClientEditorOutput extends ClientFormOutput {
  /** In cents. With `null`, the client gets no hourly template. */
  hourlyRate: number | null;
}

export const clientEditorSchema: z.ZodType<ClientEditorOutput, ClientEditorValues> = z.intersection(
  clientFormSchema,
  z.object({ hourlyRate: optionalPriceField.nullable() }),
);
