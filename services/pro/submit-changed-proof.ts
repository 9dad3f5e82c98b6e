import { getErrorCode } from '@/api/errors';
import { getSetting } from '@/db/settings';
import { submitPurchaseProof } from '@/services/account/purchase-proof';
import { getActiveSession } from '@/services/account/session';
import { saveSetting } from '@/services/save-setting';
import type { PurchaseProof } from '@/types/billing';
import type { ServerContext } from '@/types/dependencies';

/**
 * Submits `proof` unless the server has answered for it during this sign-in. It never moves a
 * purchase between accounts. It rejects on a temporary failure, and the next call tries again.
 */
export async function submitChangedProof(
  context: ServerContext,
  proof: PurchaseProof,
): Promise<void> {
  const { database } = context;
  const session = getActiveSession(database);
  if (!session) return;
  const submittedProof = getSetting(database, 'submittedProof');
  if (submittedProof?.sessionId === session.id && submittedProof.token === proof.token) return;

  try {
    await submitPurchaseProof(context, proof);
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== 'purchase_in_use' && code !== 'invalid_purchase') throw error;
  }
  saveSetting(database, 'submittedProof', { sessionId: session.id, token: proof.token });
}
