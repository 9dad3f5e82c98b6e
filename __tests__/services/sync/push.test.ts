import { addEntry, addInvoice, buildEntry } from '@/__tests__/support/factories';
import { acceptPush, buildErrorResponse } from '@/__tests__/support/stub-server';
import {
  createSyncedDevice,
  listPushedRecords,
  REJECTION,
  setPushResults,
} from '@/__tests__/support/sync-fixtures';
import { countPendingChanges } from '@/db/pending-changes';
import { getRecord } from '@/db/records';
import { MAX_DESCRIPTION_LENGTH } from '@/domain/limits';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { saveRecords, updateRecord } from '@/services/save-records';
import { listNotices } from '@/services/sync/notices';
import { readPushBatch } from '@/services/sync/push-batch';
import { runSync } from '@/services/sync/run-sync';

const MAX_BATCH_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_RECORD_COUNT = 250;

test('keeps a change queued when the response is lost', async () => {
  const { device, server, client } = await createSyncedDevice();
  addEntry(device, client);
  server.handlers['POST /sync/push'] = undefined;

  await expect(runSync(device)).rejects.toMatchObject({ code: 'unreachable' });

  expect(countPendingChanges(device.database)).toBe(1);
});

test('stores the winner of a superseded change', async () => {
  const { device, server, entry } = await createSyncedDevice();
  const winner = { ...entry, description: 'Tablet', updatedAt: '2026-03-11T00:00:00.000Z' };
  updateRecord(device, 'entry', entry.id, { description: 'Telefoon' });
  setPushResults(server, {
    [entry.id]: { outcome: 'superseded', winner: { type: 'entry', record: winner } },
  });

  await runSync(device);

  expect(getRecord(device.database, 'entry', entry.id)).toEqual(winner);
});

test('pushes again a record that was edited during its push', async () => {
  const { device, server, entry } = await createSyncedDevice();
  updateRecord(device, 'entry', entry.id, { description: 'Eerst' });
  server.handlers['POST /sync/push'] = (request) => {
    server.handlers['POST /sync/push'] = acceptPush;
    updateRecord(device, 'entry', entry.id, { description: 'Daarna' });
    return acceptPush(request);
  };

  await runSync(device);

  expect(listPushedRecords(server)).toMatchObject([
    { record: { description: 'Eerst' } },
    { record: { description: 'Daarna' } },
  ]);
});

test('pushes a rejected record again only after an edit', async () => {
  const { device, server, client } = await createSyncedDevice();
  const { id } = addEntry(device, client);
  setPushResults(server, { [id]: REJECTION });
  await runSync(device);

  await runSync(device);
  expect(listPushedRecords(server)).toHaveLength(1);

  updateRecord(device, 'entry', id, { description: 'Verbeterd' });
  await runSync(device);
  expect(listPushedRecords(server)).toHaveLength(2);
});

test('rejects only the record that causes a 413', async () => {
  const { device, server, client } = await createSyncedDevice();
  addEntry(device, client);
  const record = addInvoice(device, client);
  server.handlers['POST /sync/push'] = (request) =>
    JSON.stringify(request.body).length > record.html.length
      ? buildErrorResponse(413, 'request_too_large')
      : acceptPush(request);

  await runSync(device);

  expect(countPendingChanges(device.database)).toBe(1);
  expect(listNotices(device.database)).toMatchObject([{ rejected: { record } }]);
});

test('limits a batch in records', async () => {
  const { device, client } = await createSyncedDevice();
  const length = MAX_BATCH_RECORD_COUNT + 1;
  saveRecords(
    device,
    'entry',
    Array.from({ length }, () => buildEntry(device, client)),
  );

  expect(readPushBatch(device.database)).toHaveLength(MAX_BATCH_RECORD_COUNT);
});

test('puts an invoice that exceeds the byte limit in a batch of its own', async () => {
  const { device, server, client } = await createSyncedDevice();
  const description = '€'.repeat(MAX_DESCRIPTION_LENGTH);
  saveRecords(
    device,
    'entry',
    Array.from({ length: 150 }, () => buildEntry(device, client, { description })),
  );
  addInvoice(device, client);

  await runSync(device);

  const [entryBatch, invoiceBatch] = server.requests.map(({ body }) => body?.records);
  expect(Buffer.byteLength(JSON.stringify(entryBatch))).toBeLessThan(MAX_BATCH_BYTES);
  expect(invoiceBatch).toMatchObject([{ type: 'invoice' }]);
});

test('puts an invoice before its credit note, whatever their ids', async () => {
  const { device, client } = await createSyncedDevice();
  const invoice = addInvoice({ ...device, createId: () => 'z' }, client);
  createCreditNote({ ...device, createId: () => 'a' }, invoice.id);

  expect(readPushBatch(device.database).map(({ record }) => record.id)).toEqual(['z', 'a']);
});
