import type { Database } from '@/types/database';

import { announceCommit } from './commits';

type Synchronous<T> = T extends PromiseLike<unknown> ? never : T;

const databasesInTransaction = new WeakSet<Database>();

/**
 * Runs `write` atomically, then refreshes every open query. A nested call joins the outer
 * transaction. The type rejects an async `write`: the driver would commit before it had finished.
 */
export function runTransaction<T>(database: Database, write: () => Synchronous<T>): T {
  if (databasesInTransaction.has(database)) return write();

  let result: T;
  databasesInTransaction.add(database);
  try {
    result = database.transaction(() => write());
  } finally {
    databasesInTransaction.delete(database);
  }
  announceCommit(database);
  return result;
}
