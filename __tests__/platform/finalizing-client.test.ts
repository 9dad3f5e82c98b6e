import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type BindParams } from 'sql.js';

import { createFinalizingClient } from '@/platform/finalizing-client';

const numbers = sqliteTable('numbers', { value: integer().primaryKey() });

/** Runs Drizzle's Expo driver on sql.js, behind expo-sqlite's statement API. */
async function createDatabase() {
  const sqlite = new (await initSqlJs()).Database();
  const openStatements = new Set<unknown>();

  function prepareSync(source: string) {
    const statement = sqlite.prepare(source);
    openStatements.add(statement);
    const createExecute = (readRow: () => unknown) => (params: BindParams) => {
      const rows: unknown[] = [];
      statement.bind(params);
      while (statement.step()) rows.push(readRow());
      return { changes: sqlite.getRowsModified(), getAllSync: () => rows };
    };
    return {
      executeSync: createExecute(() => statement.getAsObject()),
      executeForRawResultSync: createExecute(() => statement.get()),
      finalizeSync() {
        statement.free();
        openStatements.delete(statement);
      },
    };
  }

  const database = drizzle(createFinalizingClient({ prepareSync } as unknown as SQLiteDatabase));
  database.run(sql`CREATE TABLE numbers (value INTEGER PRIMARY KEY)`);
  database.transaction(() => database.insert(numbers).values({ value: 7 }).run());
  return { database, openStatements };
}

test('mapped and raw queries return their rows', async () => {
  const { database } = await createDatabase();

  expect(database.select().from(numbers).all()).toEqual([{ value: 7 }]);
  expect(database.get(sql`SELECT value FROM numbers`)).toEqual({ value: 7 });
});

test('a prepared query can run more than once', async () => {
  const { database } = await createDatabase();
  const query = database.select().from(numbers).prepare();

  expect([query.get(), query.get()]).toEqual([{ value: 7 }, { value: 7 }]);
});

test('no statement stays open, also after a failure', async () => {
  const { database, openStatements } = await createDatabase();

  expect(() => database.insert(numbers).values({ value: 7 }).run()).toThrow('UNIQUE');

  expect(openStatements.size).toBe(0);
});
