import { sql } from 'drizzle-orm';
import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Refusal } from '@/types/sync';
import type { RecordType } from '@/types/sync-record';

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  /** JSON text. */
  value: text('value').notNull(),
});

/** The sync queue: one row per record that changed here since the server acknowledged it. */
export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    recordType: text('record_type').$type<RecordType>().notNull(),
    recordId: text('record_id').notNull(),
    /** Why the server did not store the record. The next local edit clears it. */
    refusal: text('refusal').$type<Refusal>(),
  },
  (table) => [
    primaryKey({ columns: [table.recordType, table.recordId] }),
    index('pending_changes_by_refusal')
      .on(table.refusal)
      .where(sql`refusal is not null`),
  ],
);
