import { sql } from 'drizzle-orm';

import type { Database } from '@/types/database';

import { announceCommit } from './commits';

type Synchronous<T> = T extends PromiseLike<unknown> ? never : T;

/** A stepwise transaction is open, so the connection shows rows that may be rolled back. */
export class DatabaseBusyError extends Error {}

/** The databases whose transaction has a callback or a step on the call stack. */
const databasesInTransaction = new WeakSet<Database>();
/** Has a key for as long as that database's stepwise transaction is open. */
const deferredActionsByDatabase = new WeakMap<Database, (() => void)[]>();

function runJoinable<T>(database: Database, write: () => T): T {
  databasesInTransaction.add(database);
  try {
    return write();
  } finally {
    databasesInTransaction.delete(database);
  }
}

export function isDatabaseBusy(database: Database): boolean {
  return deferredActionsByDatabase.has(database);
}

export function assertDatabaseNotBusy(database: Database): void {
  if (isDatabaseBusy(database)) throw new DatabaseBusyError('A stepwise transaction is open.');
}

/** Runs `action` at once, or when the open stepwise transaction has ended. */
export function deferWhileBusy(database: Database, action: () => void): void {
  const deferredActions = deferredActionsByDatabase.get(database);
  if (deferredActions) deferredActions.push(action);
  else action();
}

/**
 * Runs `write` atomically, then refreshes every open query. A nested call joins the outer
 * transaction. The type rejects an async `write`: the driver would commit before it had finished.
 */
export function runTransaction<T>(database: Database, write: () => Synchronous<T>): T {
  if (databasesInTransaction.has(database)) return write();
  assertDatabaseNotBusy(database);

  const result = runJoinable(database, () => database.transaction(() => write()));
  announceCommit(database);
  return result;
}

/**
 * Runs a long write atomically without blocking the UI. It awaits `pause` with each value that
 * `steps` yields, and rolls back if either throws. Only the steps can join the transaction: every
 * other write gets a `DatabaseBusyError`.
 */
export async function runStepwiseTransaction<T>(
  database: Database,
  steps: Iterator<T, void>,
  pause: (value: T) => Promise<void>,
): Promise<void> {
  assertDatabaseNotBusy(database);
  const deferredActions: (() => void)[] = [];
  const runStep = (): IteratorResult<T, void> => runJoinable(database, () => steps.next());

  database.run(sql`begin immediate`);
  deferredActionsByDatabase.set(database, deferredActions);
  try {
    for (let step = runStep(); !step.done; step = runStep()) await pause(step.value);
    database.run(sql`commit`);
  } catch (error) {
    database.run(sql`rollback`);
    throw error;
  } finally {
    deferredActionsByDatabase.delete(database);
    // After a rollback too: a query that ran during a pause has cached uncommitted rows.
    announceCommit(database);
    deferredActions.forEach((action) => action());
  }
}
