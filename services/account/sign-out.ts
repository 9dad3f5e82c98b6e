import * as accountApi from '@/api/account';
import { getSetting, setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import type { Database } from '@/types/database';
import type { ServerContext } from '@/types/dependencies';

import { bindRecords } from './account-binding';
import { runInSession } from './session';

function clearSession(database: Database): void {
  setSetting(database, 'session', null);
  setSetting(database, 'accountProUntil', null);
}

/** Keeps the records and their queue, and does not wait for the server. */
export async function signOut({ database, tokenStore, serverUrl }: ServerContext): Promise<void> {
  runTransaction(database, () => clearSession(database));
  const token = await tokenStore.getToken();
  await tokenStore.deleteToken();
  // If this fails, the server's session expires unused: no copy of its token is left.
  if (token) accountApi.revokeSession({ serverUrl, token }).catch(() => undefined);
}

/** Deletes the account on the server. The local records stay, bound to no account. */
export function deleteAccount(context: ServerContext): Promise<void> {
  const { database, tokenStore } = context;
  return runInSession(context, async ({ connection, session }) => {
    await accountApi.deleteAccount(connection);
    // No session check: the deletion closes the socket, so a sync may have met its 401 already.
    runTransaction(database, () => {
      clearSession(database);
      if (getSetting(database, 'accountBinding')?.accountId === session.accountId) {
        bindRecords(database, null);
      }
    });
    await tokenStore.deleteToken();
  });
}
