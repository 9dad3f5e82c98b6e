import { z } from 'zod';

import { MAX_PAYMENT_TERM_DAYS } from '@/domain/limits';
import { type Client, type DeletableRecord, LINE_GROUPINGS } from '@/types/records';

import { createAddressFields, toAddressFormValues } from './address-fields';
import { optionalEmailField } from './email';
import { createDependentSchema, createField, nameField, shortTextField } from './fields';
import { createClientVatIdField, kvkField } from './identifier-fields';

const DEFAULT_PAYMENT_TERM_DAYS = 14;

export type ClientFormOutput = Omit<
  Client,
  keyof DeletableRecord | 'defaultTemplateId' | 'isVatExempt' | 'archived'
>;

export interface ClientFormValues extends Omit<ClientFormOutput, 'paymentTermDays'> {
  paymentTermDays: string;
}

const paymentTermField = createField((text, refuse) => {
  const match = /^(\d+) ?(?:d|dag|dagen)?$/i.exec(text);
  return match && Number(match[1]) <= MAX_PAYMENT_TERM_DAYS
    ? Number(match[1])
    : refuse('validation.paymentTermInvalid');
});

export const clientFormSchema = createDependentSchema<ClientFormValues, ClientFormOutput>(
  ({ country }) =>
    z.object({
      name: nameField,
      contact: shortTextField,
      email: optionalEmailField,
      ...createAddressFields(country),
      kvk: kvkField,
      vatId: createClientVatIdField(country),
      paymentTermDays: paymentTermField,
      defaultReference: shortTextField,
      lineGrouping: z.enum(LINE_GROUPINGS),
    }),
);

/** Without `client`, the values of a new client. */
export function toClientFormValues(client?: ClientFormOutput | null): ClientFormValues {
  return {
    name: client?.name ?? '',
    contact: client?.contact ?? '',
    email: client?.email ?? '',
    ...toAddressFormValues(client),
    kvk: client?.kvk ?? '',
    vatId: client?.vatId ?? '',
    paymentTermDays: String(client?.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS),
    defaultReference: client?.defaultReference ?? '',
    lineGrouping: client?.lineGrouping ?? 'perEntry',
  };
}
