import { HOME_COUNTRY } from './countries';
import { getRateTotal, type VatOverviewInvoice } from './vat-overview';

export const SMALL_BUSINESS_LIMIT_CENTS = 2_000_000;

type RevenueSource = Pick<
  VatOverviewInvoice,
  'zeroRateReason' | 'clientSnapshot' | 'vatGroups' | 'totalExclCents'
>;

function isZeroRateCounted({ zeroRateReason, clientSnapshot }: RevenueSource): boolean {
  if (zeroRateReason === 'reverseCharge') return clientSnapshot.country === HOME_COUNTRY;
  return zeroRateReason !== 'exempt' && zeroRateReason !== 'outsideEu';
}

/**
 * The part of an invoice that counts toward the KOR limit: revenue excluding VAT that is taxable in
 * the Netherlands. Exempt work, such as care or teaching, and work that is taxed abroad do not count.
 */
export function getCountedRevenueCents(invoice: RevenueSource): number {
  if (isZeroRateCounted(invoice)) return invoice.totalExclCents;
  return invoice.totalExclCents - getRateTotal(invoice, 0).baseCents;
}
