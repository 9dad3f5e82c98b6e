import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import migrations from '@/drizzle/migrations';
import type { Database } from '@/types/database';

/** Applies the pending migrations in one transaction, so a failure leaves the data as it was. */
export function migrateDatabase(database: Database): Promise<void> {
  // The migrator uses only the synchronous SQLite dialect, which every `Database` has.
  return migrate(database as ExpoSQLiteDatabase, migrations);
}
