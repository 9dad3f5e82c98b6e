import type { DatabaseRevision } from '@/db/commits';
import { getEntryDateAtOffset, listEntriesInPeriod } from '@/db/entry-list';
import { addDays, getWeekStart, type Period } from '@/domain/dates';
import { buildListItems, type EntryListItem } from '@/domain/entries/list-items';
import type { Database } from '@/types/database';
import type { IsoDate } from '@/types/records';

export const EARLIEST_DATE = '0000-01-01';
export const LATEST_DATE = '9999-12-31';

const MIN_PAGE_SIZE = 40;
/** Only a restore or a first sync makes a loaded page grow to this size. */
const MAX_REFRESH_SIZE = 400;

/** A period of whole ISO weeks, so that no subtotal is partial. */
interface EntryPage extends Period {
  items: EntryListItem[];
}

/** The pages that were loaded so far, latest first, each with the revision it was read at. */
interface LoadedPages {
  clientId: string | null;
  pages: (EntryPage & { revision: DatabaseRevision })[];
}

/** Reads the page that ends on `to`. Its cost does not depend on the size of the table. */
export function listEntryPage(
  database: Database,
  clientId: string | null,
  to: IsoDate = LATEST_DATE,
): EntryPage {
  const lastDate = getEntryDateAtOffset(database, { clientId, to, offset: MIN_PAGE_SIZE });
  const from = lastDate ? getWeekStart(lastDate) : EARLIEST_DATE;
  return { from, to, items: buildListItems(listEntriesInPeriod(database, { clientId, from, to })) };
}

export function loadFirstPage(revision: DatabaseRevision, clientId: string | null): LoadedPages {
  return { clientId, pages: [{ ...listEntryPage(revision.database, clientId), revision }] };
}

/** Returns `loaded` itself when no page is left. */
export function loadNextPage(revision: DatabaseRevision, loaded: LoadedPages): LoadedPages {
  const { clientId, pages } = loaded;
  const from = pages.at(-1)?.from ?? EARLIEST_DATE;
  if (from === EARLIEST_DATE) return loaded;

  const page = listEntryPage(revision.database, clientId, addDays(from, -1));
  return { clientId, pages: [...pages, { ...page, revision }] };
}

/**
 * Rereads the page at `visibleIndex` and its neighbours if they are stale, so that a commit costs
 * the same however far the user has scrolled. Returns `loaded` itself when they are current.
 */
export function refreshVisiblePages(
  revision: DatabaseRevision,
  loaded: LoadedPages,
  visibleIndex: number,
): LoadedPages {
  const { clientId } = loaded;
  const centerIndex = Math.min(visibleIndex, loaded.pages.length - 1);
  const staleIndexes = [centerIndex - 1, centerIndex, centerIndex + 1].filter(
    (index) => (loaded.pages[index]?.revision ?? revision) !== revision,
  );
  if (staleIndexes.length === 0) return loaded;

  const pages = [...loaded.pages];
  for (const [index, { from, to }] of loaded.pages.entries()) {
    if (!staleIndexes.includes(index)) continue;
    const filter = { clientId, from, to, limit: MAX_REFRESH_SIZE };
    const entries = listEntriesInPeriod(revision.database, filter);
    if (entries.length === MAX_REFRESH_SIZE) return loadFirstPage(revision, clientId);
    pages[index] = { from, to, items: buildListItems(entries), revision };
  }
  return { clientId, pages };
}

export function listLoadedItems({ pages }: LoadedPages): EntryListItem[] {
  // `concat` copies whole arrays, several times faster than `flatMap` for thousands of items.
  return new Array<EntryListItem>().concat(...pages.map((page) => page.items));
}
