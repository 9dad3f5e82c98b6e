import { useCallback, useState } from 'react';

import { listInvoicesInPeriod } from '@/db/invoices';
import { countEntriesInPeriod, listEntryYears } from '@/db/period-entries';
import { getPeriod, type Period } from '@/domain/dates';
import { useQuery } from '@/hooks/use-query';
import { useYearChoice, type YearChoice } from '@/hooks/use-year-choice';
import { listInvoiceYears } from '@/services/vat/vat-overview';
import type { Database } from '@/types/database';

export const WHOLE_YEAR = 0;

interface PeriodContents {
  period: Period;
  invoiceCount: number;
  entryCount: number;
}

interface HandoverPeriod extends YearChoice, PeriodContents {
  /** 1 to 4, or `WHOLE_YEAR`. */
  quarter: number;
  selectQuarter: (quarter: number) => void;
}

function listDataYears(database: Database): number[] {
  return [...listInvoiceYears(database), ...listEntryYears(database)];
}

function getPeriodContents(database: Database, period: Period): PeriodContents {
  return {
    period,
    invoiceCount: listInvoicesInPeriod(database, period).length,
    entryCount: countEntriesInPeriod(database, period),
  };
}

export function useHandoverPeriod(): HandoverPeriod {
  const yearChoice = useYearChoice(listDataYears);
  const { year } = yearChoice;
  const [quarter, selectQuarter] = useState(WHOLE_YEAR);
  const contents = useQuery(
    useCallback(
      (database) => getPeriodContents(database, getPeriod(year, quarter)),
      [year, quarter],
    ),
  );
  return { ...yearChoice, ...contents, quarter, selectQuarter };
}
