import { useEffect, useState } from 'react';

import { migrateDatabase } from '@/db/migrate';
import type { Database } from '@/types/database';

interface Migration {
  status: 'running' | 'succeeded' | 'failed';
  retry: () => void;
}

/** Migrates `database` on mount. The status stays `failed` during a retry. */
export function useMigration(database: Database): Migration {
  const [status, setStatus] = useState<Migration['status']>('running');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    migrateDatabase(database).then(
      () => setStatus('succeeded'),
      (error: unknown) => {
        console.warn('The database migration failed.', error);
        setStatus('failed');
      },
    );
  }, [database, retryCount]);

  return { status, retry: () => setRetryCount((count) => count + 1) };
}
