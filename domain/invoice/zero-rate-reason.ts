import { HOME_COUNTRY, isEuCountry } from '@/domain/countries';
import type { VatClient } from '@/domain/default-vat-rate';
import type { InvoiceLine, ZeroRateReason } from '@/types/invoice';
import type { VatStatus } from '@/types/records';

/** Returns why the 0% lines among `lines` carry no VAT, unless the user chooses otherwise. */
export function getDefaultZeroRateReason(
  vatStatus: VatStatus,
  client: VatClient,
  lines: Pick<InvoiceLine, 'vatRate'>[],
): ZeroRateReason {
  if (vatStatus === 'smallBusiness') return 'smallBusiness';
  if (vatStatus === 'exempt' || client.isVatExempt) return 'exempt';
  if (!isEuCountry(client.country)) return 'outsideEu';

  const isEveryLineZeroRated = lines.every((line) => line.vatRate === 0);
  const isAbroad = client.country !== HOME_COUNTRY;
  return client.vatId && (isEveryLineZeroRated || isAbroad) ? 'reverseCharge' : 'zeroRate';
}
