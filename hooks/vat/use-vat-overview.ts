import { useCallback } from 'react';

import { getProfile } from '@/db/profile';
import { getPeriod, getYear } from '@/domain/dates';
import type { VatOverview } from '@/domain/vat-overview';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { useYearChoice, type YearChoice } from '@/hooks/use-year-choice';
import { getSmallBusinessRevenueCents } from '@/services/vat/small-business-limit';
import { getVatOverview, listInvoiceYears } from '@/services/vat/vat-overview';
import type { Database } from '@/types/database';

interface YearOverview {
  overview: VatOverview;
  /** `null` for a year outside the KOR. */
  smallBusinessRevenueCents: number | null;
}

function getYearOverview(database: Database, year: number, currentYear: number): YearOverview {
  const overview = getVatOverview(database, getPeriod(year));
  // The profile has only today's status, so an earlier year takes it from its invoices.
  const isSmallBusiness =
    year < currentYear
      ? overview.total.zeroRates.some(({ reason }) => reason === 'smallBusiness')
      : getProfile(database)?.vatStatus === 'smallBusiness';
  return {
    overview,
    smallBusinessRevenueCents: isSmallBusiness
      ? getSmallBusinessRevenueCents(database, year)
      : null,
  };
}

export function useVatOverview(): YearChoice & YearOverview {
  const yearChoice = useYearChoice(listInvoiceYears);
  const { year } = yearChoice;
  const currentYear = getYear(useToday());
  const yearOverview = useQuery(
    useCallback((database) => getYearOverview(database, year, currentYear), [year, currentYear]),
  );
  return { ...yearChoice, ...yearOverview };
}
