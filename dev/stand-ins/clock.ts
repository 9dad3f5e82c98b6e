import type { Clock } from '@/types/platform';

export interface SettableClock extends Clock {
  /** Fixes the clock at `now`. */
  setNow(now: Date | string): void;
}

/** Follows the system's time while no time is fixed. */
export function createSettableClock(initialNow?: Date | string): SettableClock {
  let fixedNow = initialNow;
  return {
    getNow: () => (fixedNow === undefined ? new Date() : new Date(fixedNow)),
    setNow(now) {
      fixedNow = now;
    },
  };
}
