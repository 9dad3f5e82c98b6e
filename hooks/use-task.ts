import { useCallback, useEffect, useRef, useState } from 'react';

import { TaskCancelledError } from '@/services/report-progress';
import type { TaskOptions } from '@/types/task';

export interface Task {
  /** From 0 to 1, or `null` while nothing runs. */
  progress: number | null;
  /** Resolves to `null` if the work was cancelled, or if other work was still running. */
  runTask: <T>(work: (options: TaskOptions) => Promise<T>) => Promise<T | null>;
  cancelTask: () => void;
}

/** Tracks long work that the user can cancel. Leaving the screen cancels it too. */
export function useTask(): Task {
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController | null>(null);
  const cancelTask = useCallback(() => controller.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  async function runTask<T>(work: (options: TaskOptions) => Promise<T>): Promise<T | null> {
    if (controller.current) return null;
    controller.current = new AbortController();
    setProgress(0);
    try {
      return await work({ onProgress: setProgress, signal: controller.current.signal });
    } catch (error) {
      if (error instanceof TaskCancelledError) return null;
      throw error;
    } finally {
      controller.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask };
}
