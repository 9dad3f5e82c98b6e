import { useCallback, useMemo, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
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
  const { database } = useDependencies();
  const [storedPages, setStoredPages] = useState(() =>
    loadFirstPage(getRevision(database), clientId),
  );
  const [visibleIndex, setVisibleIndex] = useState(0);

  // All revisions of a database are deeply equal, so only changed items cause a render.
  const loaded = useQuery(
    useCallback(
      (connection) =>
        storedPages.clientId === clientId
          ? refreshVisiblePages(getRevision(connection), storedPages, visibleIndex)
          : loadFirstPage(getRevision(connection), clientId),
      [storedPages, clientId, visibleIndex],
    ),
  );
  if (loaded !== storedPages) setStoredPages(loaded);

  return {
    items: useMemo(() => listLoadedItems(loaded), [loaded]),
    loadMore: () => setStoredPages((pages) => loadNextPage(getRevision(database), pages)),
    setVisibleWeek: (weekStart) =>
      setVisibleIndex(loaded.pages.findIndex((page) => page.from <= weekStart)),
  };
}
