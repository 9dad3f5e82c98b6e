import { useCallback } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { useQuery } from '@/hooks/use-query';
import { getProStatus } from '@/services/pro/pro-status';
import type { ProStatus } from '@/types/billing';

export function useProStatus(): ProStatus {
  const { clock } = useDependencies();
  return useQuery(useCallback((database) => getProStatus(database, clock.getNow()), [clock]));
}
