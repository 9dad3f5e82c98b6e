import { and, between, count, eq, sql } from 'drizzle-orm';

import type { Period } from '@/domain/dates';
import type { MonthlyHours } from '@/domain/entries/hours-criterion';
import type { Database } from '@/types/database';
import type { EntryStatus, EntryTotals } from '@/types/entry';

import { matchLiveEntries } from './entry-list';
import { entries, entryLinks } from './schema';

/** Integer division. It equals calculateLineCents, because an entry is never negative. */
export const totalAmountCents = sql<number>`total((${entries.quantityHundredths} * ${entries.priceCents} + 50) / 100)`;

export function sumEntriesWithStatus(
  database: Database,
  status: EntryStatus,
  clientId: string | null,
): EntryTotals & { entryCount: number } {
  const { unit, quantityHundredths } = entries;
  const totals = database
    .select({
      entryCount: count(),
      hourHundredths: sql<number>`total(${quantityHundredths}) filter (where ${unit} = 'hour')`,
      amountCents: totalAmountCents,
    })
    .from(entries)
    .where(and(matchLiveEntries(clientId), eq(entries.status, status)))
    .get();
  return totals ?? { entryCount: 0, hourHundredths: 0, amountCents: 0 };
}

/** Returns the concepts that hold entries of `clientId`, or of any client for `null`. */
export function listConceptIdsWithEntries(database: Database, clientId: string | null): string[] {
  return database
    .selectDistinct({ id: entryLinks.documentId })
    .from(entries)
    .innerJoin(entryLinks, eq(entryLinks.entryId, entries.id))
    .where(and(matchLiveEntries(clientId), eq(entries.status, 'concept')))
    .all()
    .map((concept) => concept.id);
}

export function sumHoursByMonth(database: Database, { from, to }: Period): MonthlyHours[] {
  const month = sql<number>`cast(substr(${entries.date}, 6, 2) as integer)`;
  return database
    .select({
      month,
      category: entries.category,
      hundredths: sql<number>`sum(${entries.quantityHundredths})`,
    })
    .from(entries)
    .where(and(matchLiveEntries(null), between(entries.date, from, to), eq(entries.unit, 'hour')))
    .groupBy(month, entries.category)
    .all();
}
