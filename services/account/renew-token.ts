import { renewToken } from '@/api/account';
import { setSetting } from '@/db/settings';

import { assertSessionActive, type SessionContext, writeInSession } from './session';

const RENEWAL_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

/** Keeps the 90-day token alive while the app is in use. The previous token stays valid. */
export async function renewTokenIfDue(context: SessionContext): Promise<void> {
  const { database, clock, tokenStore, session, connection } = context;
  const now = clock.getNow();
  // The absolute value covers a clock that was set back.
  if (Math.abs(now.getTime() - Date.parse(session.tokenRenewedAt)) < RENEWAL_INTERVAL_MS) return;

  const { token } = await renewToken(connection);
  assertSessionActive(context);
  await tokenStore.setToken(token);
  writeInSession(context, () =>
    setSetting(database, 'session', { ...session, tokenRenewedAt: now.toISOString() }),
  );
}
