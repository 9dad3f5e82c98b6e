import type { ClockTime, IsoDate } from '@/types/records';

import { addDays, countDaysBetween, toInstant } from './dates';
import { MAX_HOURS_HUNDREDTHS } from './limits';
import { convertMinutesToHundredths } from './quantity';

interface ClockRange {
  start: ClockTime;
  end: ClockTime;
}

export interface RangeWithBreak extends ClockRange {
  breakMinutes: number;
}

export interface DatedRange extends ClockRange {
  /** The day of `start`. */
  date: IsoDate;
}

export const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** `9`, `930`, `9:30`, `9.30` or `9u30`. */
const TYPED_TIME_PATTERN = /^(\d{1,2})(?:[:.,u]?(\d{2}))?$/;
const MINUTES_PER_DAY = 1440;
const MINUTE_MS = 60_000;

/** Parses a typed time into `HH:mm`. `24:00` is midnight. */
export function parseClockTime(text: string): ClockTime | null {
  const match = TYPED_TIME_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return null;

  const [, hours = '', minutes = '00'] = match;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') return '00:00';
  return CLOCK_TIME_PATTERN.test(time) ? time : null;
}

function getMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function countClockMinutes(range: ClockRange): number {
  const minutes = getMinuteOfDay(range.end) - getMinuteOfDay(range.start);
  return endsNextDay(range) ? minutes + MINUTES_PER_DAY : minutes;
}

function isWellFormed({ start, end, breakMinutes }: RangeWithBreak): boolean {
  const isBreakValid = Number.isInteger(breakMinutes) && breakMinutes >= 0;
  return isBreakValid && CLOCK_TIME_PATTERN.test(start) && CLOCK_TIME_PATTERN.test(end);
}

function toBillableHundredths(minutes: number): number | null {
  const hundredths = convertMinutesToHundredths(minutes);
  return hundredths > 0 && hundredths <= MAX_HOURS_HUNDREDTHS ? hundredths : null;
}

/** Equal times count as 24 hours, so they end on the next day too. */
export function endsNextDay({ start, end }: ClockRange): boolean {
  return getMinuteOfDay(end) <= getMinuteOfDay(start);
}

/** Hours on the clock minus the break, or `null` unless that is above 0 and at most 24. */
export function calculateRangeHundredths(range: RangeWithBreak): number | null {
  if (!isWellFormed(range)) return null;
  return toBillableHundredths(countClockMinutes(range) - range.breakMinutes);
}

/** Like `calculateRangeHundredths`, but in elapsed time, which differs across a clock change. */
export function calculateWorkedHundredths(range: DatedRange & RangeWithBreak): number | null {
  if (!isWellFormed(range)) return null;

  const endDate = endsNextDay(range) ? addDays(range.date, 1) : range.date;
  const elapsedMs =
    toInstant(endDate, range.end).getTime() - toInstant(range.date, range.start).getTime();
  return toBillableHundredths(elapsedMs / MINUTE_MS - range.breakMinutes);
}

/** A range that starts when the other ends does not overlap it. */
export function doRangesOverlap(first: DatedRange, second: DatedRange): boolean {
  const firstStart = getMinuteOfDay(first.start);
  const secondStart =
    countDaysBetween(first.date, second.date) * MINUTES_PER_DAY + getMinuteOfDay(second.start);
  return (
    firstStart < secondStart + countClockMinutes(second) &&
    secondStart < firstStart + countClockMinutes(first)
  );
}
