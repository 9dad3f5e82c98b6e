import * as accountApi from '@/api/account';
import { getSetting, setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import type { Session } from '@/types/account';
import type { ServerContext } from '@/types/dependencies';

import { bindRecords } from './account-binding';

export function requestCode({ serverUrl }: ServerContext, email: string): Promise<void> {
  return accountApi.requestCode({ serverUrl }, { email });
}

/** Signs in. Records that belong to another account stay bound to it until the user chooses. */
export async function verifyCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const { database, clock, createId, tokenStore, serverUrl } = context;
  const { token, account } = await accountApi.verifyCode({ serverUrl }, { email, code });
  const session: Session = {
    id: createId(),
    accountId: account.id,
    email: account.email,
    tokenRenewedAt: clock.getNow().toISOString(),
    isExpired: false,
  };

  await tokenStore.setToken(token);
  runTransaction(database, () => {
    setSetting(database, 'session', session);
    setSetting(database, 'accountProUntil', account.proUntil);
    if (!getSetting(database, 'accountBinding')) bindRecords(database, session);
  });
}
