import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/context/DependenciesProvider';
import { getToday } from '@/domain/dates';
import type { Unsubscribe } from '@/types/platform';
import type { IsoDate } from '@/types/records';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Today in Europe/Amsterdam, as of this render or the app's last return to the foreground. */
export function useToday(): IsoDate {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToAppState, () => getToday(clock.getNow()));
}
