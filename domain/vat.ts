import type { VatBreakdown, VatGroup } from '@/types/invoice';
import { VAT_RATES, type VatRate } from '@/types/records';

import { divideRounded } from './money';

interface TaxableLine {
  lineExclCents: number;
  vatRate: VatRate;
}

/** VAT is rounded once per rate group, not per line. */
export function calculateVatBreakdown(lines: readonly TaxableLine[]): VatBreakdown {
  const vatGroups = VAT_RATES.flatMap((vatRate): VatGroup[] => {
    const groupLines = lines.filter((line) => line.vatRate === vatRate);
    if (groupLines.length === 0) return [];

    const baseCents = groupLines.reduce((sum, line) => sum + line.lineExclCents, 0);
    return [{ vatRate, baseCents, vatCents: divideRounded(baseCents * vatRate, 100) }];
  });
  const totalExclCents = vatGroups.reduce((sum, group) => sum + group.baseCents, 0);
  const totalVatCents = vatGroups.reduce((sum, group) => sum + group.vatCents, 0);
  return { vatGroups, totalExclCents, totalVatCents, totalCents: totalExclCents + totalVatCents };
}
