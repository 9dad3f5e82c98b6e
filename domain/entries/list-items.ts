import { getWeekStart } from '@/domain/dates';
import { calculateLineCents } from '@/domain/money';
import type { EntryTotals, ListedEntry } from '@/types/entry';
import type { IsoDate, TimeEntry } from '@/types/records';

export interface WeekItem extends EntryTotals {
  type: 'week';
  key: string;
  weekStart: IsoDate;
}

interface EntryItem {
  type: 'entry';
  key: string;
  weekStart: IsoDate;
  entry: ListedEntry;
  isFirst: boolean;
  isLast: boolean;
}

export type EntryListItem = WeekItem | EntryItem;

interface WeekGroup {
  weekStart: IsoDate;
  week: ListedEntry[];
}

function calculateTotals(entries: TimeEntry[]): EntryTotals {
  const totals = { hourHundredths: 0, amountCents: 0 };
  for (const { unit, quantityHundredths, priceCents } of entries) {
    if (unit === 'hour') totals.hourHundredths += quantityHundredths;
    totals.amountCents += calculateLineCents(quantityHundredths, priceCents);
  }
  return totals;
}

function groupByWeek(entries: ListedEntry[]): WeekGroup[] {
  const groups: WeekGroup[] = [];
  for (const entry of entries) {
    const group = groups.at(-1);
    if (group && entry.date >= group.weekStart) group.week.push(entry);
    else groups.push({ weekStart: getWeekStart(entry.date), week: [entry] });
  }
  return groups;
}

/** Puts a header with subtotals before each ISO week. `entries` holds whole weeks, latest first. */
export function buildListItems(entries: ListedEntry[]): EntryListItem[] {
  return groupByWeek(entries).flatMap(({ weekStart, week }): EntryListItem[] => [
    { type: 'week', key: weekStart, weekStart, ...calculateTotals(week) },
    ...week.map((entry, index): EntryItem => ({
      type: 'entry',
      // An entry that moved to another week can still be in a stale page under its old date.
      key: `${weekStart}/${entry.id}`,
      weekStart,
      entry,
      isFirst: index === 0,
      isLast: index === week.length - 1,
    })),
  ]);
}
