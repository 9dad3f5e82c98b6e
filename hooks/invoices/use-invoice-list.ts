import { useCallback, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { type DatabaseRevision, getRevision } from '@/db/commits';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { appendNextPage, getInvoiceList } from '@/services/invoices/invoice-list';
import { useInvoiceFilterStore } from '@/store/invoice-filter-store';
import type { InvoiceList } from '@/types/invoice-list';
import type { IsoDate } from '@/types/records';

/** The list after the last `loadMore`, with the revision and day for which it is current. */
interface ExtendedList {
  list: InvoiceList;
  revision: DatabaseRevision;
  today: IsoDate;
}

/** Reloads the loaded pages after a commit or a change of day, and starts over for a new filter. */
export function useInvoiceList(): { list: InvoiceList; loadMore: () => void } {
  const { database, clock } = useDependencies();
  const today = useToday();
  const filter = useInvoiceFilterStore((state) => state.filter);
  const [extended, setExtended] = useState<ExtendedList | null>(null);
  if (extended && extended.list.filter !== filter) setExtended(null);

  const list = useQuery(
    useCallback(
      (connection) => {
        const isCurrent =
          extended?.revision === getRevision(connection) && extended.today === today;
        if (isCurrent) return extended.list;
        const loadedCount = extended?.list.invoices.length;
        return getInvoiceList(connection, { filter, now: clock.getNow(), loadedCount });
      },
      [extended, filter, today, clock],
    ),
  );

  function loadMore(): void {
    setExtended({ list: appendNextPage(database, list), revision: getRevision(database), today });
  }

  return { list, loadMore };
}
