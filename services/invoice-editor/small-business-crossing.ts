import { getCountedRevenueCents, SMALL_BUSINESS_LIMIT_CENTS } from '@/domain/small-business-limit';
import { getSmallBusinessRevenueCents } from '@/services/vat/small-business-limit';
import type { Database } from '@/types/database';
import type { InvoiceContent } from '@/types/invoice';

/** Returns the year's revenue including `content` if that crosses the KOR limit, or else `null`. */
export function getCrossingRevenueCents(
  database: Database,
  content: InvoiceContent,
): number | null {
  if (content.profileSnapshot.vatStatus !== 'smallBusiness') return null;
  const beforeCents = getSmallBusinessRevenueCents(database, content.year);
  const afterCents = beforeCents + getCountedRevenueCents(content);
  const isCrossing =
    beforeCents <= SMALL_BUSINESS_LIMIT_CENTS && afterCents > SMALL_BUSINESS_LIMIT_CENTS;
  return isCrossing ? afterCents : null;
}
