import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addConcept, addEntry } from '@/__tests__/support/factories';
import { getClient } from '@/db/clients';
import { getEntryStatus } from '@/db/entries';
import { pendingChanges } from '@/db/schema';
import { updateRecord } from '@/services/save-records';

test('an edit is later than the previous one when the clock went back', async () => {
  const context = await createTestDependencies();
  const client = addClient(context);
  const slowClock = { getNow: () => new Date('2020-01-01T00:00:00Z') };

  updateRecord({ ...context, clock: slowClock }, 'client', client.id, { name: 'Nieuw' });

  const updatedAt = getClient(context.database, client.id)!.updatedAt;
  expect(Date.parse(updatedAt)).toBe(Date.parse(client.updatedAt) + 1);
});

test('an edit is queued for sync', async () => {
  const context = await createTestDependencies();

  const entry = addEntry(context, null);

  expect(context.database.select().from(pendingChanges).all()).toMatchObject([
    { recordType: 'entry', recordId: entry.id },
  ]);
});

test('an entry without a client is non-billable', async () => {
  const context = await createTestDependencies();

  expect(getEntryStatus(context.database, addEntry(context, null).id)).toBe('nonBillable');
});

test('deleting a concept reopens its entries', async () => {
  const context = await createTestDependencies();
  const client = addClient(context);
  const entry = addEntry(context, client);
  const concept = addConcept(context, client);

  updateRecord(context, 'concept', concept.id, { deleted: true });

  expect(getEntryStatus(context.database, entry.id)).toBe('open');
});
