import type { IsoTimestamp } from '@/types/records';

/** Returns `now`, but always later than `previous`, so that an edit wins on a slow clock too. */
export function getEditTimestamp(now: Date, previous?: IsoTimestamp | null): IsoTimestamp {
  const earliestTime = previous ? Date.parse(previous) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
