import { isEuCountry } from '@/domain/countries';
import type { InvoiceLine, ZeroRateReason } from '@/types/invoice';
import type { Client, VatStatus } from '@/types/records';

/** Returns why the 0% lines among `lines` carry no VAT, unless the user chooses otherwise. */
export function getDefaultZeroRateReason(
  vatStatus: VatStatus,
  client: Pick<Client, 'country' | 'vatId' | 'isVatExempt'>,
  lines: Pick<InvoiceLine, 'vatRate'>[],
): ZeroRateReason {
  if (vatStatus === 'smallBusiness') return 'smallBusiness';
  if (vatStatus === 'exempt' || client.isVatExempt) return 'exempt';
  if (!isEuCountry(client.country)) return 'outsideEu';

  const isEveryLineZeroRated = lines.every((line) => line.vatRate === 0);
  if (client.vatId && (isEveryLineZeroRated || client.country !== 'NL')) return 'reverseCharge';
  return 'zeroRate';
}
