import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import type { Database } from '@/types/database';

/** Opens an in-memory database in Node: a copy of `fileBytes`, or else one without tables. */
export async function openMemoryDatabase(fileBytes?: Uint8Array): Promise<Database> {
  const connection = new (await initSqlJs()).Database(fileBytes);
  connection.run('PRAGMA foreign_keys = ON');
  return drizzle(connection);
}
