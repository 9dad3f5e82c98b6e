import { compareText } from '@/domain/text';
import {
  calculateRangeHundredths,
  calculateWorkedHundredths,
  type DatedRange,
  type RangeWithBreak,
} from '@/domain/time-range';
import type { TimeEntry } from '@/types/records';

export type EntryRange = DatedRange & RangeWithBreak;

type EntryStart = Pick<TimeEntry, 'date' | 'start'>;

export interface ClockChange {
  clockHundredths: number;
  /** `null` when the elapsed time is not above 0 and at most 24 hours. */
  workedHundredths: number | null;
}

/** Returns `null` for an entry with a typed quantity. */
export function getEntryRange({
  date,
  start,
  end,
  breakMinutes,
}: Pick<TimeEntry, keyof EntryRange>): EntryRange | null {
  return start !== null && end !== null ? { date, start, end, breakMinutes } : null;
}

export function isSameRange(first: EntryRange | null, second: EntryRange | null): boolean {
  if (!first || !second) return false;
  return (['date', 'start', 'end', 'breakMinutes'] as const).every(
    (key) => first[key] === second[key],
  );
}

/** Returns both figures when a clock change makes the hours on the clock and the elapsed differ. */
export function findClockChange(range: EntryRange): ClockChange | null {
  const clockHundredths = calculateRangeHundredths(range);
  const workedHundredths = calculateWorkedHundredths(range);
  if (clockHundredths === null || clockHundredths === workedHundredths) return null;
  return { clockHundredths, workedHundredths };
}

/** Orders by date, then by start time. Within a day, entries without a start time come last. */
export function compareByStart(first: EntryStart, second: EntryStart): number {
  return (
    compareText(first.date, second.date) ||
    compareText(first.start ?? '24:00', second.start ?? '24:00')
  );
}
