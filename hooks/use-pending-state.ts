import { useState } from 'react';

type TrackAction = <T>(action: () => Promise<T>) => Promise<T>;

/** Returns a flag, and a function that sets it until the promise from `action` has settled. */
export function usePendingState(): [boolean, TrackAction] {
  const [isPending, setIsPending] = useState(false);

  async function trackAction<T>(action: () => Promise<T>): Promise<T> {
    setIsPending(true);
    try {
      return await action();
    } finally {
      setIsPending(false);
    }
  }

  return [isPending, trackAction];
}
