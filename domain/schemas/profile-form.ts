import { z } from 'zod';

import { formatIban } from '@/domain/identifiers';
import { formatEuroInput } from '@/domain/money';
import { type Profile, type SyncedRecord, VAT_STATUSES } from '@/types/records';

import { createAddressFields, toAddressFormValues } from './address-fields';
import { optionalEmailField } from './email';
import { createDependentSchema, shortTextField } from './fields';
import { dutchVatIdField, ibanField, kvkField } from './identifier-fields';
import { optionalPriceField } from './number-fields';

export type ProfileFormOutput = Omit<Profile, keyof SyncedRecord | 'logoHash'>;

export interface ProfileFormValues extends Omit<ProfileFormOutput, 'defaultRateCents'> {
  defaultRate: string;
}

/** Any text may be empty, because the profile needs to be complete only to send an invoice. */
export const profileFormSchema = createDependentSchema<ProfileFormValues, ProfileFormOutput>(
  ({ country }) =>
    z
      .object({
        tradeName: shortTextField,
        email: optionalEmailField,
        kvk: kvkField,
        vatId: dutchVatIdField,
        iban: ibanField,
        ...createAddressFields(country),
        vatStatus: z.enum(VAT_STATUSES),
        defaultRate: optionalPriceField,
      })
      .transform(({ defaultRate, ...fields }) => ({ ...fields, defaultRateCents: defaultRate })),
);

/** Without `profile`, the values of an empty form. */
export function toProfileFormValues(profile?: ProfileFormOutput | null): ProfileFormValues {
  const defaultRateCents = profile?.defaultRateCents ?? null;
  return {
    tradeName: profile?.tradeName ?? '',
    email: profile?.email ?? '',
    kvk: profile?.kvk ?? '',
    vatId: profile?.vatId ?? '',
    iban: formatIban(profile?.iban ?? ''),
    ...toAddressFormValues(profile),
    vatStatus: profile?.vatStatus ?? 'standard',
    defaultRate: defaultRateCents === null ? '' : formatEuroInput(defaultRateCents),
  };
}
