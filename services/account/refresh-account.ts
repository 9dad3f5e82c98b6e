import { getAccount } from '@/api/account';
import type { ServerContext } from '@/types/dependencies';

import { getActiveSession, runInSession, storeAccountProUntil } from './session';

/** Stores the account's current end of Pro. Does nothing without an active session. */
export async function refreshAccount(context: ServerContext): Promise<void> {
  if (!getActiveSession(context.database)) return;
  await runInSession(context, async (sessionContext) => {
    const account = await getAccount(sessionContext.connection);
    storeAccountProUntil(sessionContext, account.proUntil);
  });
}
