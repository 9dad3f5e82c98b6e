import { sql } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { RecordType } from '@/types/sync-record';

import { pendingChanges } from './schema';

export function enqueueChanges(database: Database, type: RecordType, ids: string[]): void {
  database
    .insert(pendingChanges)
    // SQLite needs a WHERE clause to tell ON CONFLICT from a join's ON.
    .select(sql`select ${type}, value, null from json_each(${JSON.stringify(ids)}) where true`)
    .onConflictDoUpdate({
      target: [pendingChanges.recordType, pendingChanges.recordId],
      set: { refusal: null },
    })
    .run();
}
