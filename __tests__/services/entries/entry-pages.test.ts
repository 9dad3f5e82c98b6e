import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, buildEntry } from '@/__tests__/support/factories';
import { getRevision } from '@/db/commits';
import { addDays } from '@/domain/dates';
import type { EntryListItem } from '@/domain/entries/list-items';
import {
  EARLIEST_DATE,
  listEntryPage,
  loadFirstPage,
  loadNextPage,
  refreshVisiblePages,
} from '@/services/entries/entry-pages';
import { saveRecords } from '@/services/save-records';

const SUNDAY = '2026-03-08';
const WEEK_COUNT = 20;
const ENTRIES_PER_DAY = 3;

async function createHistory() {
  const context = await createTestDependencies();
  const client = addClient(context);
  const entries = Array.from({ length: WEEK_COUNT * 7 * ENTRIES_PER_DAY }, (_, index) =>
    buildEntry(context, client, { date: addDays(SUNDAY, -Math.floor(index / ENTRIES_PER_DAY)) }),
  );
  saveRecords(context, 'entry', entries);

  let loaded = loadFirstPage(getRevision(context.database), null);
  while (loaded.pages.at(-1)?.from !== EARLIEST_DATE) {
    loaded = loadNextPage(getRevision(context.database), loaded);
  }
  return { context, client, entries, loaded };
}

function listEntryIds(items: EntryListItem[]) {
  return items.flatMap((item) => (item.type === 'entry' ? [item.entry.id] : []));
}

test('the first page holds only the latest weeks', async () => {
  const { context } = await createHistory();

  const page = listEntryPage(context.database, null);

  expect(page.from).toBe('2026-02-23');
  expect(listEntryIds(page.items)).toHaveLength(2 * 7 * ENTRIES_PER_DAY);
});

test('the pages hold every entry once', async () => {
  const { entries, loaded } = await createHistory();

  const ids = listEntryIds(loaded.pages.flatMap((page) => page.items));

  expect(ids.sort()).toEqual(entries.map((entry) => entry.id).sort());
});

test('every week has one header with its whole subtotal', async () => {
  const { loaded } = await createHistory();

  const weeks = loaded.pages.flatMap((page) => page.items).filter((item) => item.type === 'week');

  expect(weeks.map((week) => week.hourHundredths)).toEqual(
    Array(WEEK_COUNT).fill(7 * ENTRIES_PER_DAY * 800),
  );
});

test('a commit rereads only the pages around the visible one', async () => {
  const { context, client, loaded } = await createHistory();
  saveRecords(context, 'entry', [buildEntry(context, client)]);

  const { pages } = refreshVisiblePages(getRevision(context.database), loaded, 5);

  const rereadIndexes = pages.flatMap((page, index) =>
    page === loaded.pages[index] ? [] : [index],
  );
  expect(rereadIndexes).toEqual([4, 5, 6]);
});

test('a stale page is reread when it becomes visible', async () => {
  const { context, client, loaded } = await createHistory();
  const entry = buildEntry(context, client);
  saveRecords(context, 'entry', [entry]);
  const revision = getRevision(context.database);

  const { pages } = refreshVisiblePages(revision, refreshVisiblePages(revision, loaded, 5), 0);

  expect(listEntryIds(pages[0]!.items)[0]).toBe(entry.id);
});

test('a bulk import restarts at one page', async () => {
  const { context, client, loaded } = await createHistory();
  const importedEntries = Array.from({ length: 500 }, (_, index) =>
    buildEntry(context, client, { date: addDays(SUNDAY, index) }),
  );
  saveRecords(context, 'entry', importedEntries);

  const { pages } = refreshVisiblePages(getRevision(context.database), loaded, 0);

  expect(listEntryIds(pages.flatMap((page) => page.items)).length).toBeLessThan(50);
});
