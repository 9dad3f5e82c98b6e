import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/types/database';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

/**
 * Inserts `rows` in one statement. A row whose id exists is overwritten, or only in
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
  const values = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const names = columns.map(([, { name }]) => `"${name}"`);
  const selections = columns.map((_column, index) => `value ->> ${index}`);
  const updates = columns
    .filter(([key]) => updatableKeys?.includes(key) ?? key !== 'id')
    .map(([, { name }]) => `"${name}" = excluded."${name}"`);

  // Unless it is materialized, a row's JSON is rebuilt for every column. SQLite needs the WHERE
  // clause to tell ON CONFLICT from a join's ON.
  database.run(sql`
    with new_rows as materialized (select value from json_each(${JSON.stringify(values)}))
    insert into ${table} (${sql.raw(names.join())})
    select ${sql.raw(selections.join())} from new_rows where true
    on conflict (id) do update set ${sql.raw(updates.join())}`);
}
