import { countDaysBetween, getPeriod } from '@/domain/dates';
import { type IsoDate, NON_BILLABLE_CATEGORIES, type NonBillableCategory } from '@/types/records';

/** The urencriterium: 1,225 hours a calendar year. */
export const CRITERION_HUNDREDTHS = 122_500;

export interface MonthlyHours {
  /** From 1 to 12. */
  month: number;
  /** `null` for billable hours. */
  category: NonBillableCategory | null;
  hundredths: number;
}

export interface HoursCriterion {
  year: number;
  totalHundredths: number;
  billableHundredths: number;
  categories: { category: NonBillableCategory; hundredths: number }[];
  /** All twelve months, each identified by its first day. */
  months: { firstDay: IsoDate; hundredths: number }[];
  remainingHundredths: number;
  /** The days of `year` from today on, today included. */
  remainingDayCount: number;
}

function sumHundredths(rows: MonthlyHours[]): number {
  return rows.reduce((sum, row) => sum + row.hundredths, 0);
}

export function calculateHoursCriterion(
  rows: MonthlyHours[],
  year: number,
  today: IsoDate,
): HoursCriterion {
  const totalHundredths = sumHundredths(rows);
  return {
    year,
    totalHundredths,
    billableHundredths: sumHundredths(rows.filter((row) => row.category === null)),
    categories: NON_BILLABLE_CATEGORIES.map((category) => ({
      category,
      hundredths: sumHundredths(rows.filter((row) => row.category === category)),
    })),
    months: Array.from({ length: 12 }, (_, index) => ({
      firstDay: `${year}-${String(index + 1).padStart(2, '0')}-01`,
      hundredths: sumHundredths(rows.filter((row) => row.month === index + 1)),
    })),
    remainingHundredths: Math.max(CRITERION_HUNDREDTHS - totalHundredths, 0),
    remainingDayCount: Math.max(countDaysBetween(today, getPeriod(year).to) + 1, 0),
  };
}

/** The whole hours a week that still meet the criterion. `remainingDayCount` must be positive. */
export function calculateWeeklyHours(criterion: HoursCriterion): number {
  return Math.ceil((criterion.remainingHundredths * 7) / (criterion.remainingDayCount * 100));
}
