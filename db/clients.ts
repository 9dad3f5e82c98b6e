import { eq } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { Client } from '@/types/records';

import { clients } from './schema';

const nameCollator = new Intl.Collator('nl');

/** Also returns a deleted client: entries from another device may still refer to it. */
export function getClient(database: Database, id: string): Client | undefined {
  return database.select().from(clients).where(eq(clients.id, id)).get();
}

/** Returns the clients by name, archived ones included. */
export function listClients(database: Database): Client[] {
  return database
    .select()
    .from(clients)
    .where(eq(clients.deleted, false))
    .all()
    .sort((left, right) => nameCollator.compare(left.name, right.name));
}

export function listDeletedClients(database: Database): Client[] {
  return database.select().from(clients).where(eq(clients.deleted, true)).all();
}
