import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import type { Database } from '@/types/database';

/** Opens an empty in-memory database in Node. It has no tables until it is migrated. */
export async function openMemoryDatabase(): Promise<Database> {
  const connection = new (await initSqlJs()).Database();
  connection.run('PRAGMA foreign_keys = ON');
  return drizzle(connection);
}
