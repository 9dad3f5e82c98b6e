import { listInvoicesInPeriod } from '@/db/invoices';
import { getPeriod } from '@/domain/dates';
import { getCountedRevenueCents } from '@/domain/small-business-limit';
import type { Database } from '@/types/database';

/** Returns the revenue of `year` that counts toward the KOR limit, net of credit notes. */
export function getSmallBusinessRevenueCents(database: Database, year: number): number {
  return listInvoicesInPeriod(database, getPeriod(year)).reduce(
    (sum, invoice) => sum + getCountedRevenueCents(invoice),
    0,
  );
}
