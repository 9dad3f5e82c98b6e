import { getMonthStart } from '@/domain/entries/calendar';
import type { BillableEntry } from '@/types/entry';
import type { ConceptEntry } from '@/types/invoice';
import type { IsoDate, VatRate } from '@/types/records';

export interface EntrySelection {
  selected: ConceptEntry[];
  /** Kept so that an entry has its chosen VAT rate again when it is selected again. */
  deselected: ConceptEntry[];
}

interface EntryMonth {
  firstDay: IsoDate;
  entryIds: string[];
}

/** Selects exactly `entryIds`. */
export function selectEntries(selection: EntrySelection, entryIds: string[]): EntrySelection {
  const knownEntries = [...selection.selected, ...selection.deselected];
  const entriesById = new Map(knownEntries.map((entry) => [entry.entryId, entry]));
  const selectedIds = new Set(entryIds);
  return {
    selected: [...selectedIds].map((id) => entriesById.get(id) ?? { entryId: id, vatRate: null }),
    deselected: knownEntries.filter((entry) => !selectedIds.has(entry.entryId)),
  };
}

export function toggleEntry(selection: EntrySelection, entryId: string): EntrySelection {
  const ids = selection.selected.map((entry) => entry.entryId);
  return selectEntries(
    selection,
    ids.includes(entryId) ? ids.filter((id) => id !== entryId) : [...ids, entryId],
  );
}

/** Also selects `entries`. One that already has `vatRate` goes on following its own rate. */
export function setEntryVatRate(
  selection: EntrySelection,
  entries: BillableEntry[],
  vatRate: VatRate,
): EntrySelection {
  const chosenRates = new Map(
    entries.map((entry) => [entry.id, entry.vatRate === vatRate ? null : vatRate]),
  );
  const isUnchanged = (entry: ConceptEntry): boolean => !chosenRates.has(entry.entryId);
  return {
    selected: [
      ...selection.selected.filter(isUnchanged),
      ...[...chosenRates].map(([entryId, chosenRate]) => ({ entryId, vatRate: chosenRate })),
    ],
    deselected: selection.deselected.filter(isUnchanged),
  };
}

/** `entries` must be in date order. Returns the latest month first. */
export function groupEntriesByMonth(entries: BillableEntry[]): EntryMonth[] {
  const months: EntryMonth[] = [];
  for (const { id, date } of entries) {
    const firstDay = getMonthStart(date);
    if (months[0]?.firstDay === firstDay) months[0].entryIds.push(id);
    else months.unshift({ firstDay, entryIds: [id] });
  }
  return months;
}
