import { useCallback } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { getSetting } from '@/db/settings';
import { saveSetting } from '@/services/save-setting';
import type { DeviceSettings } from '@/types/settings';

import { useQuery } from './use-query';

export function useSetting<K extends keyof DeviceSettings>(
  key: K,
): [DeviceSettings[K], (value: DeviceSettings[K]) => void] {
  const { database } = useDependencies();
  const value = useQuery(useCallback((connection) => getSetting(connection, key), [key]));
  const setValue = useCallback(
    (nextValue: DeviceSettings[K]) => saveSetting(database, key, nextValue),
    [database, key],
  );
  return [value, setValue];
}
