import { and, between, desc, eq, lte, sql, type SQL } from 'drizzle-orm';

import type { Period } from '@/domain/dates';
import type { Database } from '@/types/database';
import type { ListedEntry } from '@/types/entry';
import type { IsoDate } from '@/types/records';

import { entryColumns } from './entries';
import { clients, entries, templates } from './schema';

/** For `limit`: SQLite reads a negative limit as none. */
const NO_LIMIT = -1;

/** Matches the live entries of `clientId`, or all live entries for `null`. */
export function matchLiveEntries(clientId: string | null): SQL | undefined {
  return and(eq(entries.deleted, false), clientId ? eq(entries.clientId, clientId) : undefined);
}

/** The date indexes end in the rowid, so this order needs no sort. */
function selectListedEntries(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): ListedEntry[] {
  return database
    .select({
      ...entryColumns,
      status: entries.status,
      clientName: clients.name,
      templateName: templates.name,
    })
    .from(entries)
    .leftJoin(clients, eq(clients.id, entries.clientId))
    .leftJoin(templates, eq(templates.id, entries.templateId))
    .where(condition)
    .orderBy(desc(entries.date), desc(sql`${entries}.rowid`))
    .limit(limit)
    .all();
}

/** Also returns a deleted entry. */
export function getListedEntry(database: Database, id: string): ListedEntry | undefined {
  return selectListedEntries(database, eq(entries.id, id), 1)[0];
}

interface PeriodFilter extends Period {
  clientId?: string | null;
  templateId?: string | null;
  limit?: number;
}

/** Returns the live entries in the period, latest first. */
export function listEntriesInPeriod(
  database: Database,
  { from, to, clientId = null, templateId = null, limit = NO_LIMIT }: PeriodFilter,
): ListedEntry[] {
  const condition = and(
    matchLiveEntries(clientId),
    between(entries.date, from, to),
    templateId ? eq(entries.templateId, templateId) : undefined,
  );
  return selectListedEntries(database, condition, limit);
}

/** Counting back from `to`, skips `offset` entries and returns the date of the next one. */
export function getEntryDateAtOffset(
  database: Database,
  { clientId, to, offset }: { clientId: string | null; to: IsoDate; offset: number },
): IsoDate | undefined {
  return database
    .select({ date: entries.date })
    .from(entries)
    .where(and(matchLiveEntries(clientId), lte(entries.date, to)))
    .orderBy(desc(entries.date))
    .limit(1)
    .offset(offset)
    .get()?.date;
}

export function getFirstEntryDate(database: Database): IsoDate | undefined {
  return database
    .select({ date: entries.date })
    .from(entries)
    .where(matchLiveEntries(null))
    .orderBy(entries.date)
    .limit(1)
    .get()?.date;
}
