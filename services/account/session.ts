import { ApiError, getErrorStatus } from '@/api/errors';
import type { Connection } from '@/api/request';
import { getSetting, setSetting } from '@/db/settings';
import { assertDatabaseNotBusy, runTransaction } from '@/db/transaction';
import { saveSetting } from '@/services/save-setting';
import type { Session } from '@/types/account';
import type { Database } from '@/types/database';
import type { ServerContext } from '@/types/dependencies';

/** The user signed out, switched accounts or deleted all data while a request was under way. */
export class SessionEndedError extends Error {}

/** The context of work that belongs to one sign-in. */
export interface SessionContext extends ServerContext {
  session: Session;
  connection: Connection;
}

export function getActiveSession(database: Database): Session | null {
  const session = getSetting(database, 'session');
  return session?.isExpired ? null : session;
}

/**
 * Call it after every `await`, before records are read for a request or written from one. It also
 * throws while a backup is being restored, so that no uncommitted record is pushed.
 */
export function assertSessionActive({
  database,
  session,
}: Pick<SessionContext, 'database' | 'session'>): void {
  assertDatabaseNotBusy(database);
  if (getActiveSession(database)?.id !== session.id) {
    throw new SessionEndedError(`Session ${session.id} has ended.`);
  }
}

/** Runs `write` in a transaction, unless the session has ended. */
export function writeInSession(context: SessionContext, write: () => void): void {
  assertSessionActive(context);
  runTransaction(context.database, write);
}

export function storeAccountProUntil(context: SessionContext, proUntil: string | null): void {
  writeInSession(context, () => setSetting(context.database, 'accountProUntil', proUntil));
}

/** Runs `action` with the session's token. A 401 marks the session as expired, and is rethrown. */
export async function runInSession(
  context: ServerContext,
  action: (sessionContext: SessionContext) => Promise<void>,
): Promise<void> {
  const { database, tokenStore, serverUrl } = context;
  const session = getActiveSession(database);
  if (!session) throw new ApiError('invalid_token', 401);

  try {
    const token = await tokenStore.getToken();
    assertSessionActive({ database, session });
    // A system backup restores the database onto a new phone, but not the token.
    if (token === null) throw new ApiError('invalid_token', 401);
    await action({ ...context, session, connection: { serverUrl, token } });
  } catch (error) {
    if (getErrorStatus(error) === 401 && getActiveSession(database)?.id === session.id) {
      saveSetting(database, 'session', { ...session, isExpired: true });
    }
    throw error;
  }
}
