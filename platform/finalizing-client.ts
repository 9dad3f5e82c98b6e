import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult } from 'expo-sqlite';

type ExecuteMethod = 'executeSync' | 'executeForRawResultSync';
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
  function execute(method: ExecuteMethod, sql: string, params: SQLiteBindParams): StatementResult {
    const statement = connection.prepareSync(sql);
    try {
      const result = statement[method](params);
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
      executeSync: (params: SQLiteBindParams) => execute('executeSync', sql, params),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        execute('executeForRawResultSync', sql, params),
    }),
  } as SQLiteDatabase;
}
