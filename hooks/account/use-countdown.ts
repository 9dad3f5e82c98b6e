import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Starts on mount. It reads the clock, because timers pause while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useDependencies();
  const [startMs, setStartMs] = useState(() => clock.getNow().getTime());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.floor(Math.abs(nowMs - startMs) / 1000);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNowMs(clock.getNow().getTime()), 1000);
    return () => clearInterval(interval);
  }, [clock, isRunning, startMs]);

  function restart(): void {
    const timeMs = clock.getNow().getTime();
    setStartMs(timeMs);
    setNowMs(timeMs);
  }

  return { remainingSeconds, restart };
}
