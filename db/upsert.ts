import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/types/database';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

/**
 * Inserts `rows` through one prepared statement. A row whose id exists is overwritten, or only in
 * `updatableKeys` when those are given.
 */
export function upsertRows<T extends RecordTable>(
  database: Database,
  table: T,
  rows: T['$inferInsert'][],
  updatableKeys?: (keyof T['$inferInsert'])[],
): void {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([key]) => key in firstRow,
  );
  const placeholders = columns.map(([key]) => [key, sql.placeholder(key)]);
  const updates = columns
    .filter(([key]) => updatableKeys?.includes(key) ?? key !== 'id')
    .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]);

  const statement = database
    .insert(table)
    .values(Object.fromEntries(placeholders) as SQLiteInsertValue<T>)
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(updates) })
    .prepare();
  rows.forEach((row) => statement.run(row));
}
