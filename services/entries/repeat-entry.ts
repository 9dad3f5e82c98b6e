import { listClients } from '@/db/clients';
import { listEntriesInPeriod } from '@/db/entry-list';
import { getRecord } from '@/db/records';
import { setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import type { Period } from '@/domain/dates';
import { getEntryRange } from '@/domain/entries/entry-range';
import { getRate } from '@/domain/entries/entry-rate';
import { calculateRangeHundredths } from '@/domain/time-range';
import { saveRecords } from '@/services/save-records';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import type { ListedEntry } from '@/types/entry';
import type { IsoDate, TimeEntry } from '@/types/records';

import { findOverlappingEntry } from './entry-details';
import { listRecentEntries } from './recent-entries';

const MAX_SUGGESTION_COUNT = 6;

export interface Repetition {
  date: IsoDate;
  quantityHundredths: number;
}

interface RepeatResult {
  ids: string[];
  hasOverlap: boolean;
}

/**
 * Returns `entry` as a repetition would have it: at its template's current rate, and with a range's
 * hours on the clock. The stored rate stays when the template is gone or has another unit now.
 */
export function getRepeatedEntry<Entry extends TimeEntry>(database: Database, entry: Entry): Entry {
  const template = entry.templateId ? getRecord(database, 'template', entry.templateId) : undefined;
  const hasCurrentRate = template && !template.deleted && template.unit === entry.unit;
  const range = getEntryRange(entry);
  return {
    ...entry,
    ...getRate(hasCurrentRate ? template : entry),
    quantityHundredths: (range && calculateRangeHundredths(range)) ?? entry.quantityHundredths,
  };
}

/** The latest entry of each distinct kind of work, without those of archived clients. */
export function listRepeatSuggestions(database: Database, clientId: string | null): ListedEntry[] {
  const entriesByKind = new Map<string, ListedEntry>();
  for (const entry of listRecentEntries(database, clientId)) {
    const kind = [entry.templateId, entry.category, entry.start, entry.end].join();
    if (!entriesByKind.has(kind)) entriesByKind.set(kind, entry);
  }
  const archivedClients = listClients(database).filter((client) => client.archived);
  return [...entriesByKind.values()]
    .filter((entry) => !archivedClients.some((client) => client.id === entry.clientId))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((entry) => getRepeatedEntry(database, entry));
}

/** The days in `period` that have an entry with the template or category of `source`. */
export function listRecordedDates(
  database: Database,
  source: TimeEntry,
  period: Period,
): IsoDate[] {
  return listEntriesInPeriod(database, { ...period, clientId: source.clientId })
    .filter((entry) => entry.templateId === source.templateId && entry.category === source.category)
    .map((entry) => entry.date);
}

export function repeatEntry(
  context: WriteContext,
  sourceId: string,
  repetitions: Repetition[],
): RepeatResult {
  const { database, createId } = context;
  const source = getRecord(database, 'entry', sourceId);
  if (!source) throw new Error(`No entry has sourceId ${sourceId}.`);

  const repeatedEntry = getRepeatedEntry(database, source);
  const copies = repetitions.map((repetition) => ({
    ...repeatedEntry,
    ...repetition,
    id: createId(),
    deleted: false,
  }));
  const hasOverlap = copies.some((copy) => {
    const range = getEntryRange(copy);
    return range !== null && findOverlappingEntry(database, range, null) !== undefined;
  });

  runTransaction(database, () => {
    saveRecords(context, 'entry', copies);
    if (source.clientId) setSetting(database, 'lastUsedClientId', source.clientId);
  });
  return { ids: copies.map((copy) => copy.id), hasOverlap };
}
