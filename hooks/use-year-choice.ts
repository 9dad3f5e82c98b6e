import { useState } from 'react';

import { getYear } from '@/domain/dates';
import type { Database } from '@/types/database';

import { useQuery } from './use-query';
import { useToday } from './use-today';

export interface YearChoice {
  /** The current year and every year with data, latest first. */
  years: number[];
  year: number;
  selectYear: (year: number) => void;
}

/** Starts at the latest year with data, so that January does not open on an empty year. */
export function useYearChoice(listYears: (database: Database) => number[]): YearChoice {
  const today = useToday();
  const [selectedYear, selectYear] = useState<number | null>(null);
  const dataYears = useQuery(listYears);
  const currentYear = getYear(today);
  const years = [...new Set([currentYear, ...dataYears])].sort((left, right) => right - left);
  const defaultYear = years.find((year) => year <= currentYear && dataYears.includes(year));
  return { years, year: selectedYear ?? defaultYear ?? currentYear, selectYear };
}
