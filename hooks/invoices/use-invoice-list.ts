import { useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { getRevision } from '@/db/commits';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { appendNextPage, getInvoiceList } from '@/services/invoices/invoice-list';
import { useInvoiceFilterStore } from '@/store/invoice-filter-store';
import type { InvoiceList } from '@/types/invoice-list';

/** Reloads the loaded pages after a commit or a change of day, and starts over for a new filter. */
export function useInvoiceList(): { list: InvoiceList; loadMore: () => void } {
  const { database, clock } = useDependencies();
  const revision = useQuery(getRevision);
  const today = useToday();
  const filter = useInvoiceFilterStore((state) => state.filter);

  function loadList(loadedCount: number): InvoiceList {
    return getInvoiceList(database, { filter, now: clock.getNow(), loadedCount });
  }

  const [loaded, setLoaded] = useState(() => ({ revision, today, list: loadList(0) }));
  if (loaded.list.filter !== filter) {
    setLoaded({ revision, today, list: loadList(0) });
  } else if (loaded.revision !== revision || loaded.today !== today) {
    setLoaded({ revision, today, list: loadList(loaded.list.invoices.length) });
  }

  return {
    list: loaded.list,
    loadMore: () =>
      setLoaded((current) => ({ ...current, list: appendNextPage(database, current.list) })),
  };
}
