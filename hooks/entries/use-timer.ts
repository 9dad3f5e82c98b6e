import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { countElapsedSeconds, MIN_TIMER_SECONDS, type RunningTimer } from '@/domain/entries/timer';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { useQuery } from '@/hooks/use-query';
import { useToast } from '@/hooks/use-toast';
import { clearTimer, getRunningTimer, startTimer } from '@/services/entries/timer';
import type { IsoTimestamp } from '@/types/records';

const TICK_INTERVAL_MS = 1000;

interface TimerActions {
  start: (clientId: string | null) => boolean;
  discard: (timer: RunningTimer) => void;
  /** Calls `openEditor`, or offers to discard a timer that is too short to record. */
  stop: (timer: RunningTimer, openEditor: () => void) => Promise<void>;
}

export function useRunningTimer(): RunningTimer | null {
  return useQuery(getRunningTimer);
}

/** Renders the calling component again every second. */
export function useElapsedSeconds(startedAt: IsoTimestamp): number {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return countElapsedSeconds(startedAt, now);
}

export function useTimerActions(): TimerActions {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const attemptWrite = useAttemptWrite();

  function start(clientId: string | null): boolean {
    const startedAt = dependencies.clock.getNow().toISOString();
    return attemptWrite(() => startTimer(dependencies, { startedAt, clientId }));
  }

  function discard(timer: RunningTimer): void {
    if (!attemptWrite(() => clearTimer(dependencies, timer.startedAt))) return;
    showToast({
      message: t('entries.timer.discarded'),
      onUndo: () => attemptWrite(() => startTimer(dependencies, timer)),
    });
  }

  async function stop(timer: RunningTimer, openEditor: () => void): Promise<void> {
    const elapsedSeconds = countElapsedSeconds(timer.startedAt, dependencies.clock.getNow());
    if (elapsedSeconds >= MIN_TIMER_SECONDS) return openEditor();

    const shouldDiscard = await confirm({
      title: t('entries.timer.tooShortTitle'),
      message: t('entries.timer.tooShortMessage'),
      confirmLabel: t('entries.timer.discard'),
      cancelLabel: t('entries.timer.keepRunning'),
    });
    if (shouldDiscard) discard(timer);
  }

  return { start, discard, stop };
}
