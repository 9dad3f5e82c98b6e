import { useCallback, useState } from 'react';

import { getYear } from '@/domain/dates';
import type { HoursCriterion } from '@/domain/entries/hours-criterion';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { getHoursCriterion, listCriterionYears } from '@/services/entries/hours-criterion';

interface HoursCriterionState {
  criterion: HoursCriterion;
  years: number[];
  selectYear: (year: number) => void;
}

export function useHoursCriterion(): HoursCriterionState {
  const today = useToday();
  const [year, selectYear] = useState(getYear(today));
  const criterion = useQuery(
    useCallback((database) => getHoursCriterion(database, year, today), [year, today]),
  );
  const years = useQuery(useCallback((database) => listCriterionYears(database, today), [today]));
  return { criterion, years, selectYear };
}
