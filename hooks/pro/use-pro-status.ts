import { useCallback } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { useQuery } from '@/hooks/use-query';
import { getProUntil, isProActive } from '@/services/pro/pro-status';
import type { IsoTimestamp } from '@/types/records';

interface ProStatus {
  isPro: boolean;
  proUntil: IsoTimestamp | null;
}

export function useProStatus(): ProStatus {
  const { clock } = useDependencies();
  return useQuery(
    useCallback(
      (database) => ({
        isPro: isProActive(database, clock.getNow()),
        proUntil: getProUntil(database),
      }),
      [clock],
    ),
  );
}
