import { format } from 'date-fns/format';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';

import { addDays, getWeekStart, getYear } from '@/domain/dates';
import type { IsoDate } from '@/types/records';

const LONGEST_MONTH_DAY_COUNT = 31;

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function getPreviousMonthStart(monthStart: IsoDate): IsoDate {
  return getMonthStart(addDays(monthStart, -1));
}

export function getNextMonthStart(monthStart: IsoDate): IsoDate {
  return getMonthStart(addDays(monthStart, LONGEST_MONTH_DAY_COUNT));
}

export function listWeekDays(weekStart: IsoDate): IsoDate[] {
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

/** The Mondays of the weeks that have a day in the month. */
export function listWeekStarts(monthStart: IsoDate): IsoDate[] {
  const nextMonthStart = getNextMonthStart(monthStart);
  const weekStarts = [];
  for (let date = getWeekStart(monthStart); date < nextMonthStart; date = addDays(date, 7)) {
    weekStarts.push(date);
  }
  return weekStarts;
}

function formatShortMonth(date: IsoDate): string {
  return format(parseISO(date), 'LLL', { locale: nl }).replace('.', '');
}

/** `mrt`, `mrt–apr`, `dec 2026` or `dec 2026–jan 2027`. It omits a year equal to `currentYear`. */
export function formatWeekMonths(weekStart: IsoDate, currentYear: number): string {
  const weekEnd = addDays(weekStart, 6);
  const [startMonth, endMonth] = [formatShortMonth(weekStart), formatShortMonth(weekEnd)];
  const [startYear, endYear] = [getYear(weekStart), getYear(weekEnd)];
  if (startYear !== endYear) return `${startMonth} ${startYear}–${endMonth} ${endYear}`;

  const months = startMonth === endMonth ? startMonth : `${startMonth}–${endMonth}`;
  return startYear === currentYear ? months : `${months} ${startYear}`;
}
