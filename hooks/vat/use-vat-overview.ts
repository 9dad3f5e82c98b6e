import { useCallback } from 'react';

import { getProfile } from '@/db/profile';
import { getPeriod } from '@/domain/dates';
import type { VatOverview } from '@/domain/vat-overview';
import { useQuery } from '@/hooks/use-query';
import { useYearChoice, type YearChoice } from '@/hooks/use-year-choice';
import { getSmallBusinessRevenueCents } from '@/services/vat/small-business-limit';
import { getVatOverview, listInvoiceYears } from '@/services/vat/vat-overview';
import type { Database } from '@/types/database';

interface YearOverview {
  overview: VatOverview;
  /** `null` unless the profile is under the KOR. */
  smallBusinessRevenueCents: number | null;
}

function getYearOverview(database: Database, year: number): YearOverview {
  const isSmallBusiness = getProfile(database)?.vatStatus === 'smallBusiness';
  return {
    overview: getVatOverview(database, getPeriod(year)),
    smallBusinessRevenueCents: isSmallBusiness
      ? getSmallBusinessRevenueCents(database, year)
      : null,
  };
}

export function useVatOverview(): YearChoice & YearOverview {
  const yearChoice = useYearChoice(listInvoiceYears);
  const { year } = yearChoice;
  const yearOverview = useQuery(useCallback((database) => getYearOverview(database, year), [year]));
  return { ...yearChoice, ...yearOverview };
}
