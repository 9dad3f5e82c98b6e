import { desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { Counter } from '@/types/records';

import { counters } from './schema';

export function getLastSequence(database: Database, year: number): number {
  return database.select().from(counters).where(eq(counters.year, year)).get()?.lastSequence ?? 0;
}

/** Returns the counters, latest year first. */
export function listCounters(database: Database): Counter[] {
  return database.select().from(counters).orderBy(desc(counters.year)).all();
}

/** A counter never goes down, so no number is issued twice. */
export function raiseCounter(database: Database, counter: Counter): void {
  database
    .insert(counters)
    .values(counter)
    .onConflictDoUpdate({
      target: counters.year,
      set: { lastSequence: sql`max(${counters.lastSequence}, ${counter.lastSequence})` },
    })
    .run();
}
