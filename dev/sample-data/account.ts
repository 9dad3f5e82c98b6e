import { setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import type { Session } from '@/types/account';
import type { ServerContext } from '@/types/dependencies';

/** Signs in without a server, with the local records bound to the account. */
export async function addSession(
  { database, clock, createId, tokenStore }: Omit<ServerContext, 'serverUrl'>,
  fields: Partial<Session> = {},
): Promise<Session> {
  const session = {
    id: createId(),
    accountId: createId(),
    email: 'sanne@vandalen.example',
    tokenRenewedAt: clock.getNow().toISOString(),
    isExpired: false,
    ...fields,
  };
  const { accountId, email } = session;

  await tokenStore.setToken('sample-token');
  runTransaction(database, () => {
    setSetting(database, 'session', session);
    setSetting(database, 'accountBinding', { accountId, email, isProfileSettled: true });
  });
  return session;
}
