import { pullChanges } from '@/api/sync';
import { getSetting, setSetting } from '@/db/settings';
import { assertSessionActive, writeInSession } from '@/services/account/session';

import { applyPulledRecords } from './pulled-records';
import { storeServerState } from './server-state';
import type { SyncRun } from './sync-run';

/** Storing a page blocks the UI thread, so pages are far smaller than the server allows. */
const MAX_PAGE_BYTES = 128 * 1024;

/** Pulls to the end. Each page commits with its cursor, so an interrupted pull resumes there. */
export async function pullPages(run: SyncRun): Promise<void> {
  const { database, connection, onProgress } = run;
  let recordCount = 0;
  let hasMore = true;

  while (hasMore) {
    assertSessionActive(run);
    const page = await pullChanges(connection, {
      since: getSetting(database, 'syncCursor') ?? undefined,
      checkpoint: getSetting(database, 'syncCheckpoint') ?? undefined,
      maxBytes: MAX_PAGE_BYTES,
    });
    writeInSession(run, () => {
      applyPulledRecords(database, page.records);
      storeServerState(database, page);
      setSetting(database, 'syncCursor', page.cursor);
    });

    recordCount += page.records.length;
    hasMore = page.hasMore;
    if (hasMore) {
      onProgress({ direction: 'pull', recordCount, totalCount: recordCount + page.remainingCount });
    }
  }
}
