import { deepEqual } from 'fast-equals';
import { useCallback } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import { useDependencies } from '@/context/DependenciesProvider';
import { type DatabaseRevision, getRevision, subscribeToCommits } from '@/db/commits';
import type { Database } from '@/types/database';

/**
 * Returns the result of `query` and runs it again after every commit. `query` must be stable: a
 * module's function, or one from `useCallback`. A database error reaches the error boundary.
 *
 * While the result stays deeply equal, it keeps its identity and the component does not re-render.
 */
export function useQuery<T>(query: (database: Database) => T): T {
  const { database } = useDependencies();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToCommits(database, listener),
    [database],
  );
  const getSnapshot = useCallback(() => getRevision(database), [database]);
  const runQuery = useCallback((revision: DatabaseRevision) => query(revision.database), [query]);
  return useSyncExternalStoreWithSelector(subscribe, getSnapshot, null, runQuery, deepEqual);
}
