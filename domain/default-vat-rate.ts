import type { Client, VatRate, VatStatus } from '@/types/records';

import { HOME_COUNTRY, isEuCountry } from './countries';

export type VatClient = Pick<Client, 'country' | 'vatId' | 'isVatExempt'>;

/** Elsewhere in the EU only a VAT ID shows that a client is a business: a consumer pays Dutch VAT. */
export function isBusinessAbroad({ country, vatId }: Pick<Client, 'country' | 'vatId'>): boolean {
  return country !== HOME_COUNTRY && (!isEuCountry(country) || vatId.trim() !== '');
}

/** The rate of a new template for `client`. */
export function getDefaultVatRate(vatStatus: VatStatus, client: VatClient): VatRate {
  return vatStatus !== 'standard' || client.isVatExempt || isBusinessAbroad(client) ? 0 : 21;
}
