import { useCallback, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import type { Period } from '@/domain/dates';
import type { EntryFormValues } from '@/domain/schemas/entry-form';
import type { DatedRange } from '@/domain/time-range';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { getNewEntryValues, type NewEntryRequest } from '@/services/entries/entry-defaults';
import { findOverlappingEntry, getEntryDetails } from '@/services/entries/entry-details';
import { type EntryOverview, getEntryOverview } from '@/services/entries/entry-overview';
import {
  getRepeatedEntry,
  listRecordedDates,
  listRepeatSuggestions,
} from '@/services/entries/repeat-entry';
import { useEntryFilterStore } from '@/store/entry-filter-store';
import type { EntryDetails, ListedEntry } from '@/types/entry';
import type { IsoDate } from '@/types/records';

export function useEntryOverview(): EntryOverview {
  const filterId = useEntryFilterStore((filter) => filter.clientId);
  return useQuery(useCallback((database) => getEntryOverview(database, filterId), [filterId]));
}

export function useEntryDetails(entryId: string): EntryDetails | undefined {
  return useQuery(useCallback((database) => getEntryDetails(database, entryId), [entryId]));
}

/** Read once, so that no later commit changes the form. */
export function useNewEntryValues(request: NewEntryRequest): EntryFormValues {
  const { database } = useDependencies();
  const today = useToday();
  const [values] = useState(() => getNewEntryValues(database, request, today));
  return values;
}

export function useOverlappingEntry(
  { date, start, end }: DatedRange,
  ownId: string | null,
): ListedEntry | undefined {
  return useQuery(
    useCallback(
      (database) => findOverlappingEntry(database, { date, start, end }, ownId),
      [date, start, end, ownId],
    ),
  );
}

export function useRepeatSuggestions(clientId: string | null): ListedEntry[] {
  return useQuery(useCallback((database) => listRepeatSuggestions(database, clientId), [clientId]));
}

export function useRepeatedEntry(source: ListedEntry): ListedEntry {
  return useQuery(useCallback((database) => getRepeatedEntry(database, source), [source]));
}

export function useRecordedDates(source: ListedEntry, { from, to }: Period): IsoDate[] {
  return useQuery(
    useCallback(
      (database) => listRecordedDates(database, source, { from, to }),
      [source, from, to],
    ),
  );
}
