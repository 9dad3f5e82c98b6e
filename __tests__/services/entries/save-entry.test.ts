import { createTestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addProfile,
} from '@/__tests__/support/factories';
import { getConcept } from '@/db/concepts';
import { getEntryStatus } from '@/db/entries';
import { getRecord } from '@/db/records';
import { getNewEntryValues } from '@/services/entries/entry-defaults';
import { getEntryOverview } from '@/services/entries/entry-overview';
import { getRepeatedEntry } from '@/services/entries/repeat-entry';
import { deleteEntries, restoreEntry, saveEntry } from '@/services/entries/save-entry';
import { getRunningTimer, startTimer } from '@/services/entries/timer';
import { updateRecord } from '@/services/save-records';

async function createEntry() {
  const context = await createTestDependencies();
  addProfile(context);
  const client = addClient(context);
  const otherClient = addClient(context, { name: 'De Linde' });
  return { context, client, otherClient, entry: addEntry(context, client) };
}

test('refuses to change or delete an invoiced entry', async () => {
  const { context, client, entry } = await createEntry();
  addInvoice(context, client);

  const fields = { ...entry, quantityHundredths: 100 };
  expect(saveEntry(context, { id: entry.id, fields })).toBe('invoiced');
  expect(deleteEntries(context, [entry.id])).toBe('invoiced');
  expect(getRecord(context.database, 'entry', entry.id)).toEqual(entry);
});

test('an edited entry stays in its concept', async () => {
  const { context, client, entry } = await createEntry();
  addConcept(context, client);

  saveEntry(context, { id: entry.id, fields: { ...entry, quantityHundredths: 100 } });

  expect(getEntryStatus(context.database, entry.id)).toBe('concept');
});

test('moving an entry to another client takes it out of its concept', async () => {
  const { context, client, otherClient, entry } = await createEntry();
  const concept = addConcept(context, client);

  saveEntry(context, { id: entry.id, fields: { ...entry, clientId: otherClient.id } });

  expect(getConcept(context.database, concept.id)?.entries).toEqual([]);
  expect(getEntryStatus(context.database, entry.id)).toBe('open');
});

test('a restored entry is back in its concept', async () => {
  const { context, client, entry } = await createEntry();
  addConcept(context, client);
  deleteEntries(context, [entry.id]);

  restoreEntry(context, entry.id);

  expect(getEntryStatus(context.database, entry.id)).toBe('concept');
});

test('saving leaves a timer that was started later', async () => {
  const { context, entry } = await createEntry();
  startTimer(context, { startedAt: '2026-03-10T09:00:00.000Z', clientId: null });

  saveEntry(context, { id: entry.id, fields: entry, timerStartedAt: '2026-03-10T07:00:00.000Z' });

  expect(getRunningTimer(context.database)).not.toBeNull();
});

test('a new entry starts with the last used client, also after a backdated entry', async () => {
  const { context, otherClient, entry } = await createEntry();
  const fields = { ...entry, clientId: otherClient.id, date: '2025-01-01' };

  saveEntry(context, { id: context.createId(), fields });

  expect(getNewEntryValues(context.database, {}, '2026-03-10').clientId).toBe(otherClient.id);
});

test('a new entry does not start with an archived client', async () => {
  const { context, client, otherClient } = await createEntry();

  updateRecord(context, 'client', client.id, { archived: true });

  expect(getNewEntryValues(context.database, {}, '2026-03-10').clientId).toBe(otherClient.id);
});

test('a repetition keeps the stored rate when the template has another unit now', async () => {
  const { context, entry } = await createEntry();

  updateRecord(context, 'template', entry.templateId!, { unit: 'day', priceCents: 64_000 });

  expect(getRepeatedEntry(context.database, entry)).toMatchObject({
    unit: 'hour',
    priceCents: 8000,
  });
});

test('the amount to invoice rounds each entry like an invoice line', async () => {
  const { context, otherClient } = await createEntry();
  addEntry(context, otherClient, { quantityHundredths: 150, priceCents: 4015 });
  addEntry(context, otherClient, { quantityHundredths: 250, priceCents: 3333 });

  const { unbilled } = getEntryOverview(context.database, otherClient.id);

  expect(unbilled).toMatchObject({ hourHundredths: 400, amountCents: 6023 + 8333 });
});
