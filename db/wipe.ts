import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/types/database';

import * as schema from './schema';
import { setSetting } from './settings';

const { settings, ...recordTables } = schema;

/** Empties every table but `settings`. Call it in a transaction: it disables the delete trigger. */
export function deleteRecordRows(database: Database): void {
  setSetting(database, 'isDeletingAllData', true);
  Object.values(recordTables).forEach((table) => database.delete(table).run());
  database.delete(settings).where(eq(settings.key, 'isDeletingAllData')).run();
}

export function deleteSettingRows(database: Database): void {
  database.delete(settings).run();
}

/** Removes deleted content from free pages and the write-ahead log. It fails in a transaction. */
export function purgeDeletedContent(database: Database): void {
  database.run(sql`vacuum`);
  database.run(sql`pragma wal_checkpoint(truncate)`);
}
