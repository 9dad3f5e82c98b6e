import { listEntriesInPeriod } from '@/db/entry-list';
import type { Database } from '@/types/database';
import type { ListedEntry } from '@/types/entry';

import { EARLIEST_DATE, LATEST_DATE } from './entry-pages';

const RECENT_ENTRY_COUNT = 50;

/** The latest entries, latest first. */
export function listRecentEntries(
  database: Database,
  clientId: string | null = null,
): ListedEntry[] {
  const filter = { clientId, from: EARLIEST_DATE, to: LATEST_DATE, limit: RECENT_ENTRY_COUNT };
  return listEntriesInPeriod(database, filter);
}
