import { enqueueAllRecords } from '@/db/pending-changes';
import { getSetting, setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import { deleteRecordRows } from '@/db/wipe';
import type { Session } from '@/types/account';
import type { Database } from '@/types/database';

import { getActiveSession } from './session';

/** Forgets what the server has: the next run pushes every record and pulls from the start. */
export function resetSyncState(database: Database): void {
  setSetting(database, 'syncCursor', null);
  setSetting(database, 'syncCheckpoint', null);
  setSetting(database, 'logoTransfers', {});
  enqueueAllRecords(database);
}

/** Gives the local records to the account of `session`, or to no account for `null`. */
export function bindRecords(database: Database, session: Session | null): void {
  const binding = session && {
    accountId: session.accountId,
    email: session.email,
    isProfileSettled: false,
  };
  setSetting(database, 'accountBinding', binding);
  setSetting(database, 'accountProfile', null);
  setSetting(database, 'lastSyncAt', null);
  resetSyncState(database);
}

/** Returns the active session if the local records belong to its account. Only then may sync run. */
export function getBoundSession(database: Database): Session | null {
  const session = getActiveSession(database);
  const isBound =
    session && session.accountId === getSetting(database, 'accountBinding')?.accountId;
  return isBound ? session : null;
}

/** Does nothing when no choice is open, so that a second tap cannot delete synced records. */
function settleAccountChoice(
  database: Database,
  { keepsRecords }: { keepsRecords: boolean },
): void {
  const session = getActiveSession(database);
  if (!session || getBoundSession(database)) return;
  runTransaction(database, () => {
    if (!keepsRecords) deleteRecordRows(database);
    bindRecords(database, session);
  });
}

export function mergeIntoAccount(database: Database): void {
  settleAccountChoice(database, { keepsRecords: true });
}

/** Deletes the local records without tombstones, so the previous account keeps its copies. */
export function replaceWithAccount(database: Database): void {
  settleAccountChoice(database, { keepsRecords: false });
}
