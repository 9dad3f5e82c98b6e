import { and, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import { getYear, type Period } from '@/domain/dates';
import type { Database } from '@/types/database';
import type { TimeEntry } from '@/types/records';

import { entryColumns } from './entries';
import { matchLiveEntries } from './entry-list';
import { clients, entries, entryLinks, invoices, templates } from './schema';

interface ExportedEntry extends TimeEntry {
  clientName: string | null;
  templateName: string | null;
  invoiceNumber: string | null;
}

function matchPeriod({ from, to }: Period): SQL | undefined {
  return and(matchLiveEntries(null), between(entries.date, from, to));
}

/** Returns the entries dated within `period` with their invoice numbers, oldest first. */
export function listExportedEntries(database: Database, period: Period): ExportedEntry[] {
  // There are two numbers if two offline devices each billed the entry.
  const invoiceNumber = sql<string | null>`(
    select group_concat(${invoices.number}, ', ') from ${entryLinks}
    join ${invoices} on ${invoices.id} = ${entryLinks.documentId}
    where ${entryLinks.entryId} = ${entries.id})`;

  return database
    .select({
      ...entryColumns,
      clientName: clients.name,
      templateName: templates.name,
      invoiceNumber,
    })
    .from(entries)
    .leftJoin(clients, eq(clients.id, entries.clientId))
    .leftJoin(templates, eq(templates.id, entries.templateId))
    .where(matchPeriod(period))
    .orderBy(entries.date, entries.start)
    .all();
}

export function countEntriesInPeriod(database: Database, period: Period): number {
  return (
    database.select({ count: count() }).from(entries).where(matchPeriod(period)).get()?.count ?? 0
  );
}

/** Returns the years that have entries, latest first, with one index lookup per year. */
export function listEntryYears(database: Database, lastYear = 9999): number[] {
  const latestEntry = database
    .select({ date: entries.date })
    .from(entries)
    .where(matchPeriod({ from: '', to: `${String(lastYear).padStart(4, '0')}-12-31` }))
    .orderBy(desc(entries.date))
    .limit(1)
    .get();
  if (!latestEntry) return [];
  const year = getYear(latestEntry.date);
  return [year, ...listEntryYears(database, year - 1)];
}
