import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { getRevision, subscribeToCommits } from '@/db/commits';
import type { Database } from '@/types/database';

/**
 * Returns the result of `query` and runs it again after every commit. `query` must be stable: a
 * module's function, or one from `useCallback`. A database error reaches the error boundary.
 */
export function useQuery<T>(query: (database: Database) => T): T {
  const { database } = useDependencies();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToCommits(database, listener),
    [database],
  );
  const revision = useSyncExternalStore(subscribe, () => getRevision(database));
  return useMemo(() => query(revision.database), [query, revision]);
}
