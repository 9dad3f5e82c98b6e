import type { TaskOptions } from '@/types/task';

/** How much of a file a task reads or writes between two calls of `reportProgress`. */
export const PROGRESS_INTERVAL_BYTES = 256 * 1024;

export class TaskCancelledError extends Error {}

/** Lets React render and touches arrive in the middle of long work on the JavaScript thread. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reports `fraction` and pauses. It throws a `TaskCancelledError` if the task was cancelled. */
export async function reportProgress(options: TaskOptions, fraction: number): Promise<void> {
  options.onProgress?.(Math.min(fraction, 1));
  await yieldToUi();
  if (options.signal?.aborted) throw new TaskCancelledError('options.signal was aborted.');
}
