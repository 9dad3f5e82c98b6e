/**
 * Calendar dates and Europe/Amsterdam time. No result depends on the device's zone: an `IsoDate`
 * is parsed and formatted in the same zone, and instants are shifted in UTC.
 */
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { lastDayOfQuarter } from 'date-fns/lastDayOfQuarter';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { ClockTime, IsoDate, IsoTimestamp } from '@/types/records';

export const QUARTERS = [1, 2, 3, 4] as const;
export type Quarter = (typeof QUARTERS)[number];

interface IsoWeek {
  year: number;
  week: number;
}

/** Both dates are inclusive. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

const TIME_ZONE = 'Europe/Amsterdam';
const HOUR_MS = 3_600_000;
const SUMMER_OFFSET_MS = 2 * HOUR_MS;

/**
 * Only the offset is taken from date-fns-tz. Its conversions pass through the device's zone, and
 * are an hour off for a time that the device's own clock change skips.
 */
function getUtcOffsetMs(epochMs: number): number {
  return Number(formatInTimeZone(epochMs, TIME_ZONE, 'x')) * HOUR_MS;
}

function getWallClock(instant: Date): { date: IsoDate; time: ClockTime } {
  const epochMs = instant.getTime();
  const isoText = new Date(epochMs + getUtcOffsetMs(epochMs)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

function toIsoDate(localDate: Date): IsoDate {
  return formatISO(localDate, { representation: 'date' });
}

export function getToday(now: Date): IsoDate {
  return getWallClock(now).date;
}

export function getClockTime(now: Date): ClockTime {
  return getWallClock(now).time;
}

/**
 * The instant of an Amsterdam wall-clock time. A time that a clock change skips or repeats is read
 * with the offset from before the change.
 */
export function toInstant(date: IsoDate, time: ClockTime): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return new Date(wallClockMs - getUtcOffsetMs(wallClockMs - SUMMER_OFFSET_MS));
}

/** `11-03-2027` */
export function formatDate(date: IsoDate): string {
  return `${date.slice(8, 10)}-${date.slice(5, 7)}-${date.slice(0, 4)}`;
}

/** `do` */
export function formatWeekday(date: IsoDate): string {
  return format(parseISO(date), 'EEEEEE', { locale: nl });
}

/** `do 11-03-2027` */
export function formatDateWithWeekday(date: IsoDate): string {
  return `${formatWeekday(date)} ${formatDate(date)}`;
}

/** `maart 2027` */
export function formatMonth(date: IsoDate): string {
  return format(parseISO(date), 'LLLL yyyy', { locale: nl });
}

/** `maart` */
export function formatMonthName(date: IsoDate): string {
  return format(parseISO(date), 'LLLL', { locale: nl });
}

/** `11-03-2027 14:05`, in Amsterdam time. */
export function formatTimestamp(timestamp: IsoTimestamp): string {
  const { date, time } = getWallClock(new Date(timestamp));
  return `${formatDate(date)} ${time}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDaysToDate(parseISO(date), dayCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function getQuarter(date: IsoDate): Quarter {
  return Math.ceil(Number(date.slice(5, 7)) / 3) as Quarter;
}

export function getIsoWeek(date: IsoDate): IsoWeek {
  const localDate = parseISO(date);
  return { year: getISOWeekYear(localDate), week: getISOWeek(localDate) };
}

/** The Monday of the ISO week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return toIsoDate(startOfISOWeek(parseISO(date)));
}

/** The whole of `year`, or its `quarter` (1 to 4). */
export function getPeriod(year: number, quarter?: number | null): Period {
  if (!quarter) return { from: `${year}-01-01`, to: `${year}-12-31` };

  const firstDay = new Date(year, (quarter - 1) * 3, 1);
  return { from: toIsoDate(firstDay), to: toIsoDate(lastDayOfQuarter(firstDay)) };
}
