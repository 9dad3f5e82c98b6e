import { getClockTime, getToday } from '@/domain/dates';
import { calculateWorkedHundredths } from '@/domain/time-range';
import type { ClockTime, IsoDate, IsoTimestamp } from '@/types/records';

export const MIN_TIMER_SECONDS = 60;
const SECONDS_PER_HUNDREDTH = 36;
/** Cutting the seconds off both times, and rounding, moves a range by less than this. */
const TOLERANCE_HUNDREDTHS = 3;

export interface RunningTimer {
  startedAt: IsoTimestamp;
  clientId: string | null;
}

export interface TimerRange {
  date: IsoDate;
  start: ClockTime;
  /** `null` when the user has to choose it. */
  end: ClockTime | null;
}

/** Never negative, although `startedAt` can come from a device whose clock is ahead. */
export function countElapsedSeconds(startedAt: IsoTimestamp, now: Date): number {
  return Math.max(Math.floor((now.getTime() - Date.parse(startedAt)) / 1000), 0);
}

/** `1:05:09` */
export function formatElapsedTime(seconds: number): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}:${padNumber(seconds % 60)}`;
}

/**
 * The range from `startedAt` to `now`. It has no end when two clock times cannot express the elapsed
 * time: past 24 hours, under a minute, or inside the hour that a clock change repeats.
 */
export function getTimerRange(startedAt: IsoTimestamp, now: Date): TimerRange {
  const startInstant = new Date(startedAt);
  const range = {
    date: getToday(startInstant),
    start: getClockTime(startInstant),
    end: getClockTime(now),
  };
  const elapsedHundredths = countElapsedSeconds(startedAt, now) / SECONDS_PER_HUNDREDTH;
  const rangeHundredths = calculateWorkedHundredths({ ...range, breakMinutes: 0 });
  const matchesElapsedTime =
    rangeHundredths !== null &&
    Math.abs(rangeHundredths - elapsedHundredths) < TOLERANCE_HUNDREDTHS;
  return matchesElapsedTime ? range : { ...range, end: null };
}
