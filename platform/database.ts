import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/types/database';

import { createFinalizingClient } from './finalizing-client';

export function openDatabase(): Database {
  const connection = openDatabaseSync('notuur.db');
  // secure_delete overwrites deleted rows, so that deleting all data leaves none in the file.
  connection.execSync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  try {
    connection.execSync('PRAGMA journal_mode = WAL;');
  } catch (error) {
    // This is the first file access. The migration meets the same fault and offers a retry.
    console.warn('Could not set journal_mode to WAL.', error);
  }
  return drizzle(createFinalizingClient(connection));
}
