import type { Network } from '@/types/platform';

export interface SettableNetwork extends Network {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createSettableNetwork(): SettableNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
