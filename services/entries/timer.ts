import { getRecord } from '@/db/records';
import type { RunningTimer } from '@/domain/entries/timer';
import { saveRecords } from '@/services/save-records';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import { type IsoTimestamp, TIMER_ID } from '@/types/records';

export function getRunningTimer(database: Database): RunningTimer | null {
  const timer = getRecord(database, 'timer', TIMER_ID);
  return timer?.startedAt ? { startedAt: timer.startedAt, clientId: timer.clientId } : null;
}

/** Leaves a running timer as it is. */
export function startTimer(context: WriteContext, timer: RunningTimer): void {
  if (getRunningTimer(context.database)) return;
  saveRecords(context, 'timer', [{ id: TIMER_ID, ...timer }]);
}

/** Clears the timer that started at `startedAt`, and no timer that was started after it. */
export function clearTimer(context: WriteContext, startedAt: IsoTimestamp): void {
  if (getRunningTimer(context.database)?.startedAt !== startedAt) return;
  saveRecords(context, 'timer', [{ id: TIMER_ID, startedAt: null, clientId: null }]);
}
