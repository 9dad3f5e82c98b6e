import { addInvoice } from '@/__tests__/support/factories';
import { buildErrorResponse, buildPullResponse } from '@/__tests__/support/stub-server';
import {
  createSyncedDevice,
  listPushedRecords,
  NUMBER_CONFLICT,
  pullRecords,
  REJECTION,
  setPushResults,
} from '@/__tests__/support/sync-fixtures';
import { getLastSequence } from '@/db/counters';
import { countPendingChanges, hasPushableChanges } from '@/db/pending-changes';
import { getRecord } from '@/db/records';
import { getSetting } from '@/db/settings';
import { updateRecord } from '@/services/save-records';
import { runSync } from '@/services/sync/run-sync';

const LATER = '2026-03-11T00:00:00.000Z';

test('stores a pulled record without queueing it', async () => {
  const { device, server, entry } = await createSyncedDevice();
  const record = { ...entry, description: 'Tablet', updatedAt: LATER };

  await pullRecords(device, server, [{ type: 'entry', record }]);

  expect(getRecord(device.database, 'entry', entry.id)).toEqual(record);
  expect(countPendingChanges(device.database)).toBe(0);
});

test('skips a record that was edited during the pull', async () => {
  const { device, server, entry } = await createSyncedDevice();
  server.handlers['GET /sync/pull'] = () => {
    updateRecord(device, 'entry', entry.id, { description: 'Telefoon' });
    return buildPullResponse({
      records: [{ type: 'entry', record: { ...entry, updatedAt: LATER } }],
    });
  };

  await runSync(device);

  expect(getRecord(device.database, 'entry', entry.id)?.description).toBe('Telefoon');
});

test.each([
  ['a later version replaces', LATER, 'Tablet'],
  ['an earlier version does not replace', '2026-03-01T00:00:00.000Z', 'Telefoon'],
])('%s a rejected change', async (_, updatedAt, expectedDescription) => {
  const { device, server, entry } = await createSyncedDevice();
  updateRecord(device, 'entry', entry.id, { description: 'Telefoon' });
  setPushResults(server, { [entry.id]: REJECTION });

  await pullRecords(device, server, [
    { type: 'entry', record: { ...entry, description: 'Tablet', updatedAt } },
  ]);

  expect(getRecord(device.database, 'entry', entry.id)?.description).toBe(expectedDescription);
});

test('queues a refused invoice again when the pull returns it', async () => {
  const { device, server, client } = await createSyncedDevice();
  const invoice = addInvoice(device, client);
  setPushResults(server, { [invoice.id]: NUMBER_CONFLICT });

  await pullRecords(device, server, [{ type: 'invoice', record: invoice }]);

  expect(hasPushableChanges(device.database)).toBe(true);
});

test('keeps neither the records nor the cursor of a page that fails halfway', async () => {
  const { device, server, client, entry } = await createSyncedDevice();
  const records = [
    { type: 'client', record: { ...client, name: 'Tablet', updatedAt: LATER } },
    { type: 'entry', record: { ...entry, date: null, updatedAt: LATER } },
  ];
  server.handlers['GET /sync/pull'] = () => buildPullResponse({ records, cursor: 'next' });

  await expect(runSync(device)).rejects.toThrow();

  expect(getRecord(device.database, 'client', client.id)).toEqual(client);
  expect(getSetting(device.database, 'syncCursor')).toBe('cursor');
});

test('keeps a page and its cursor when the request for the next page fails', async () => {
  const { device, server, entry } = await createSyncedDevice();
  const record = { ...entry, description: 'Tablet', updatedAt: LATER };
  const firstPage = { records: [{ type: 'entry', record }], cursor: 'next', hasMore: true };
  server.handlers['GET /sync/pull'] = ({ params }) =>
    params.since === 'next' ? buildErrorResponse(503, 'error') : buildPullResponse(firstPage);

  await expect(runSync(device)).rejects.toThrow();

  expect(getRecord(device.database, 'entry', entry.id)).toEqual(record);
  expect(getSetting(device.database, 'syncCursor')).toBe('next');
});

test('ignores a record type of a newer app', async () => {
  const { device, server } = await createSyncedDevice();
  const records = [{ type: 'expense', record: { id: 'x' } }];
  server.handlers['GET /sync/pull'] = () => buildPullResponse({ records, cursor: 'next' });

  await runSync(device);

  expect(getSetting(device.database, 'syncCursor')).toBe('next');
});

test('raises counters to the maximum', async () => {
  const { device, server, client } = await createSyncedDevice();
  addInvoice(device, client, { sequence: 9 });
  const counters = [2025, 2026].map((year) => ({ year, lastSequence: 4 }));
  server.handlers['GET /sync/pull'] = () => buildPullResponse({ counters });

  await runSync(device);

  expect([2025, 2026].map((year) => getLastSequence(device.database, year))).toEqual([4, 9]);
});

test('a 410 pushes every record and pulls from the start', async () => {
  const { device, server } = await createSyncedDevice();
  server.handlers['GET /sync/pull'] = ({ params }) =>
    params.since ? buildErrorResponse(410, 'unknown_checkpoint') : buildPullResponse();

  await runSync(device);

  const pushedTypes = listPushedRecords(server).map(({ type }) => type);
  expect(pushedTypes).toEqual(['profile', 'client', 'template', 'entry']);
});
