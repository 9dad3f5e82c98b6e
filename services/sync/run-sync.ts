import { getErrorStatus } from '@/api/errors';
import type { Connection } from '@/api/request';
import { listUsedLogoHashes } from '@/db/logos';
import { hasPushableChanges } from '@/db/pending-changes';
import { getSetting, setSetting } from '@/db/settings';
import { getBoundSession, resetSyncState } from '@/services/account/account-binding';
import { isProfileSettled, settleProfile } from '@/services/account/profile-choice';
import { renewTokenIfDue } from '@/services/account/renew-token';
import { runInSession, writeInSession } from '@/services/account/session';
import type { Database } from '@/types/database';
import type { ServerContext } from '@/types/dependencies';

import { runConflictChecks } from './conflict-checks';
import { archiveDeletedClientsInUse } from './deleted-clients';
import { downloadMissingLogos, uploadLogos } from './logos';
import { pullPages } from './pull';
import { pushQueue } from './push';
import { retryCreditNotes } from './renumbering';
import type { SyncRun } from './sync-run';

type SyncOptions = Pick<Connection, 'signal' | 'timeoutMs'> & Partial<Pick<SyncRun, 'onProgress'>>;

/** Whether there are changes to push, or a first sync to finish after the profile choice. */
export function hasUnfinishedWork(database: Database): boolean {
  if (!isProfileSettled(database)) return false;
  return hasPushableChanges(database) || getSetting(database, 'lastSyncAt') === null;
}

async function exchangeRecords(run: SyncRun): Promise<void> {
  const { database, clock } = run;

  // The first run pulls before it pushes, to learn whether the account has a profile of its own.
  if (!isProfileSettled(database)) {
    await pullPages(run);
    if (getSetting(database, 'accountProfile')) return;
    writeInSession(run, () => settleProfile(database));
  }

  await pushQueue(run);
  await pullPages(run);
  await runConflictChecks(run);
  // A backup can bring the logo of an invoice that is already synced.
  await uploadLogos(run, listUsedLogoHashes(database));
  await downloadMissingLogos(run);
  writeInSession(run, () => {
    retryCreditNotes(run);
    archiveDeletedClientsInUse(run);
    setSetting(database, 'lastSyncAt', clock.getNow().toISOString());
  });
}

/**
 * Pushes, then pulls. It does nothing unless the local records belong to the signed-in account.
 * Runs must not overlap, so the app starts them through the sync engine.
 */
export async function runSync(
  context: ServerContext,
  { signal, timeoutMs, onProgress = () => undefined }: SyncOptions = {},
): Promise<void> {
  if (!getBoundSession(context.database)) return;

  await runInSession(context, async (sessionContext) => {
    const connection = { ...sessionContext.connection, signal, timeoutMs };
    const run = { ...sessionContext, connection, onProgress };
    await renewTokenIfDue(run);
    try {
      await exchangeRecords(run);
    } catch (error) {
      // 410: the server was restored from a backup, and may lack anything that it acknowledged.
      if (getErrorStatus(error) !== 410) throw error;
      writeInSession(run, () => resetSyncState(run.database));
      await exchangeRecords(run);
    }
  });
}
