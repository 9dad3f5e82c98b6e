import { formatIban } from '@/domain/identifiers';
import { formatEuro } from '@/domain/money';
import { t } from '@/locales/i18n';
import type { Profile } from '@/types/records';

export type ProfileSide = 'account' | 'device';

export interface ProfileDifference extends Record<ProfileSide, string> {
  label: string;
}

const FIELD_FORMATTERS = {
  tradeName: (profile) => profile.tradeName,
  address: ({ street, postcode, city, country }) =>
    [street, `${postcode} ${city}`.trim(), country === 'NL' ? '' : country]
      .filter(Boolean)
      .join(', '),
  email: (profile) => profile.email,
  kvk: (profile) => profile.kvk,
  vatId: (profile) => profile.vatId,
  iban: (profile) => formatIban(profile.iban),
  vatStatus: (profile) => t(`account.profileChoice.vatStatuses.${profile.vatStatus}`),
  defaultRate: ({ defaultRateCents }) =>
    defaultRateCents === null ? '' : formatEuro(defaultRateCents),
} satisfies Record<string, (profile: Profile) => string>;

const FIELDS = Object.keys(FIELD_FORMATTERS) as (keyof typeof FIELD_FORMATTERS)[];

/** Lists the fields in which the profiles differ. An empty value is an empty string. */
export function listProfileDifferences(account: Profile, device: Profile): ProfileDifference[] {
  const differences: ProfileDifference[] = FIELDS.map((field) => ({
    label: t(`account.profileChoice.fields.${field}`),
    account: FIELD_FORMATTERS[field](account),
    device: FIELD_FORMATTERS[field](device),
  })).filter((difference) => difference.account !== difference.device);

  if (account.logoHash === device.logoHash) return differences;
  const logoDifference = {
    label: t('account.profileChoice.fields.logo'),
    account: account.logoHash ? t('account.profileChoice.logos.account') : '',
    device: device.logoHash ? t('account.profileChoice.logos.device') : '',
  };
  return [...differences, logoDifference];
}
