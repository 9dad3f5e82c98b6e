import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmModuleId from 'sql.js/dist/sql-wasm-browser.wasm';

import { isDatabaseBusy } from '@/db/transaction';
import type { Database } from '@/types/database';

const SAVE_INTERVAL_MS = 200;
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON';

/** Opens the in-memory database of `deviceName`, and saves its changes to the Cache API. */
export async function openBrowserDatabase(deviceName: string): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmModuleId).uri });
  const cache = await caches.open('notuur-databases');
  const cacheKey = `/${encodeURIComponent(deviceName)}.db`;

  const savedBytes = await (await cache.match(cacheKey))?.arrayBuffer();
  const connection = new sqlJs.Database(savedBytes && new Uint8Array(savedBytes));
  connection.run(CONNECTION_PRAGMAS);
  const database = drizzle(connection);

  setInterval(() => {
    const changeCount = connection.exec('SELECT total_changes()')[0]?.values[0]?.[0];
    if (changeCount === 0 || isDatabaseBusy(database)) return;
    // `export` reopens the connection, which resets total_changes(), the pragmas and a transaction.
    const bytes = new Uint8Array(connection.export());
    connection.run(CONNECTION_PRAGMAS);
    void cache.put(cacheKey, new Response(bytes));
  }, SAVE_INTERVAL_MS);

  return database;
}
