import { getFirstEntryDate } from '@/db/entry-list';
import { sumHoursByMonth } from '@/db/entry-totals';
import { getPeriod, getYear } from '@/domain/dates';
import { calculateHoursCriterion, type HoursCriterion } from '@/domain/entries/hours-criterion';
import type { Database } from '@/types/database';
import type { IsoDate } from '@/types/records';

export function getHoursCriterion(
  database: Database,
  year: number,
  today: IsoDate,
): HoursCriterion {
  return calculateHoursCriterion(sumHoursByMonth(database, getPeriod(year)), year, today);
}

/** The years from the current one back to that of the first entry. */
export function listCriterionYears(database: Database, today: IsoDate): number[] {
  const currentYear = getYear(today);
  const firstYear = Math.min(getYear(getFirstEntryDate(database) ?? today), currentYear);
  return Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index);
}
