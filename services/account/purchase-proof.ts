import { verifyPurchase } from '@/api/account';
import type { PurchaseProof } from '@/types/billing';
import type { ServerContext } from '@/types/dependencies';

import { getActiveSession, runInSession, storeAccountProUntil } from './session';

/** Links a store purchase to the account. Does nothing without an active session. */
export async function submitPurchaseProof(
  context: ServerContext,
  proof: PurchaseProof,
  { confirmTransfer = false }: { confirmTransfer?: boolean } = {},
): Promise<void> {
  if (!getActiveSession(context.database)) return;
  await runInSession(context, async (sessionContext) => {
    const account = await verifyPurchase(sessionContext.connection, { ...proof, confirmTransfer });
    storeAccountProUntil(sessionContext, account.proUntil);
  });
}
