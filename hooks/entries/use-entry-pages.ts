import { useMemo, useState } from 'react';

import { getRevision } from '@/db/commits';
import type { EntryListItem } from '@/domain/entries/list-items';
import { useQuery } from '@/hooks/use-query';
import {
  listLoadedItems,
  loadFirstPage,
  loadNextPage,
  refreshVisiblePages,
} from '@/services/entries/entry-pages';
import type { IsoDate } from '@/types/records';

interface EntryPages {
  items: EntryListItem[];
  loadMore: () => void;
  /** Reports the first week on screen. Only the pages around it are kept current. */
  setVisibleWeek: (weekStart: IsoDate) => void;
}

export function useEntryPages(clientId: string | null): EntryPages {
  const revision = useQuery(getRevision);
  const [storedPages, setStoredPages] = useState(() => loadFirstPage(revision, clientId));
  const [visibleIndex, setVisibleIndex] = useState(0);

  const loaded =
    storedPages.clientId === clientId
      ? refreshVisiblePages(revision, storedPages, visibleIndex)
      : loadFirstPage(revision, clientId);
  if (loaded !== storedPages) setStoredPages(loaded);

  return {
    items: useMemo(() => listLoadedItems(loaded), [loaded]),
    loadMore: () => setStoredPages((pages) => loadNextPage(revision, pages)),
    setVisibleWeek: (weekStart) =>
      setVisibleIndex(loaded.pages.findIndex((page) => page.from <= weekStart)),
  };
}
