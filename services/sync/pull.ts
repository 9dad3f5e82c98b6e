import type { Schemas } from '@/api/request';
import { pullChanges } from '@/api/sync';
import { getSetting, setSetting } from '@/db/settings';
import { assertSessionActive, writeInSession } from '@/services/account/session';
import { yieldToUi } from '@/services/report-progress';

import { applyPulledRecords } from './pulled-records';
import { storeServerState } from './server-state';
import type { SyncRun } from './sync-run';

type Page = Schemas['PullResponse'];

/** Storing a page blocks the UI thread, so pages are far smaller than the server allows. */
const MAX_PAGE_BYTES = 128 * 1024;

function requestPage(
  run: SyncRun,
  cursor: string | null,
  checkpoint: string | null,
): Promise<Page> {
  assertSessionActive(run);
  return pullChanges(run.connection, {
    since: cursor ?? undefined,
    checkpoint: checkpoint ?? undefined,
    maxBytes: MAX_PAGE_BYTES,
  });
}

function storePage(run: SyncRun, page: Page): void {
  const { database } = run;
  writeInSession(run, () => {
    applyPulledRecords(database, page.records);
    storeServerState(database, page);
    setSetting(database, 'syncCursor', page.cursor);
  });
}

/** Stores `page` while the next one downloads, and returns that one. */
async function storeAndRequestNext(run: SyncRun, page: Page): Promise<Page> {
  const nextPage = requestPage(run, page.cursor, page.checkpoint);
  // A failed request is thrown by the return below, after `page` is stored.
  nextPage.catch(() => undefined);
  // The request leaves only once the thread is free.
  await yieldToUi();
  storePage(run, page);
  return nextPage;
}

/** Pulls to the end. Each page commits with its cursor, so an interrupted pull resumes there. */
export async function pullPages(run: SyncRun): Promise<void> {
  const { database, onProgress } = run;
  const cursor = getSetting(database, 'syncCursor');
  let page = await requestPage(run, cursor, getSetting(database, 'syncCheckpoint'));
  let recordCount = 0;

  while (page.hasMore) {
    recordCount += page.records.length;
    onProgress({ direction: 'pull', recordCount, totalCount: recordCount + page.remainingCount });
    page = await storeAndRequestNext(run, page);
  }
  storePage(run, page);
}
