import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous Drizzle connection, or a transaction on one. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
