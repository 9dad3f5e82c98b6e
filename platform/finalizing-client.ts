import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult } from 'expo-sqlite';

type StatementResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/**
 * Drizzle never finalizes the statements that it prepares, and neither does expo-sqlite before the
 * connection closes, so each query would leak native memory. The returned client has only what
 * Drizzle's driver calls, and finalizes a statement after each execution.
 */
export function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  function execute(sql: string, params: SQLiteBindParams, isRaw: boolean): StatementResult {
    const statement = connection.prepareSync(sql);
    try {
      const result = isRaw
        ? statement.executeForRawResultSync(params)
        : statement.executeSync(params);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: (sql: string) => ({
      executeSync: (params: SQLiteBindParams) => execute(sql, params, false),
      executeForRawResultSync: (params: SQLiteBindParams) => execute(sql, params, true),
    }),
  } as SQLiteDatabase;
}
