import { createHash } from 'node:crypto';

import { addClient, addEntry, addInvoice, buildEntry } from '@/__tests__/support/factories';
import { getClient } from '@/db/clients';
import { getInvoice } from '@/db/invoices';
import { getLogo, storeLogo } from '@/db/logos';
import { countPendingChanges } from '@/db/pending-changes';
import { MAX_DESCRIPTION_LENGTH, MAX_INVOICE_LINE_COUNT } from '@/domain/limits';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { markReminded, setPaidOn } from '@/services/invoices/invoice-state';
import { saveRecords, updateRecord } from '@/services/save-records';
import { listNotices } from '@/services/sync/notices';
import { renumberInvoice } from '@/services/sync/renumbering';
import { runSync } from '@/services/sync/run-sync';
import { PROFILE_ID } from '@/types/records';
import type { SyncProgress } from '@/types/sync';

import {
  createSignedInDevice,
  createSyncedPair,
  type Device,
  getSyncedData,
  listAllRecords,
  startEngine,
  syncInTurn,
} from './support/device';
import { backUpServer, waitUntil } from './support/stack';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

function addLogo(device: Device, base64 = PNG_BASE64) {
  const hash = createHash('sha256').update(Buffer.from(base64, 'base64')).digest('hex');
  const logo = { hash, base64, mimeType: 'image/png' } as const;
  storeLogo(device.database, logo);
  updateRecord(device, 'profile', PROFILE_ID, { logoHash: hash });
  return logo;
}

test('acceptance check 11: a client added on the phone reaches the tablet within 10 s', async () => {
  const { phone, tablet } = await createSyncedPair();
  const engines = [startEngine(phone), startEngine(tablet)];
  // The sync that follows connecting could deliver the first client. Only a signal brings the next.
  const firstClient = addClient(phone);
  await waitUntil(() => getClient(tablet.database, firstClient.id));
  await waitUntil(() => engines.every(({ getPhase }) => getPhase() === 'idle'));

  const client = addClient(phone, { name: 'Zorggroep De Linde' });

  expect(await waitUntil(() => getClient(tablet.database, client.id), 10_000)).toEqual(client);
});

test('a payment and a reminder from two offline devices both survive', async () => {
  const { phone, tablet, client } = await createSyncedPair();
  const { id } = addInvoice(phone, client);
  await syncInTurn(phone, tablet);

  setPaidOn(phone, id, '2026-03-11');
  markReminded(tablet, id);
  await syncInTurn(phone, tablet, phone);

  expect(getInvoice(phone.database, id)).toMatchObject({
    paidOn: '2026-03-11',
    remindedAt: expect.any(String),
  });
  expect(getSyncedData(tablet)).toEqual(getSyncedData(phone));
});

test('an invalid record is rejected alone', async () => {
  const { phone, tablet, client } = await createSyncedPair();
  const invalidEntry = addEntry(phone, client, { date: '2026-02-30' });
  const validEntry = addEntry(phone, client);

  await syncInTurn(phone, tablet);

  expect(listAllRecords(tablet, 'entry')).toEqual([validEntry]);
  expect(listNotices(phone.database)).toMatchObject([{ rejected: { record: invalidEntry } }]);
});

describe('a 409', () => {
  async function createNumberConflict() {
    const pair = await createSyncedPair();
    addInvoice(pair.phone, pair.client);
    await runSync(pair.phone);
    return { ...pair, invoice: addInvoice(pair.tablet, pair.client) };
  }

  test('stops neither the rest of the batch nor the pull', async () => {
    const { phone, tablet, client, invoice } = await createNumberConflict();
    const entry = addEntry(tablet, client);

    await syncInTurn(tablet, phone);

    expect(listAllRecords(phone, 'entry')).toEqual([entry]);
    expect(listAllRecords(tablet, 'invoice')).toHaveLength(2);
    expect(listNotices(tablet.database)).toMatchObject([{ kind: 'numberConflict', invoice }]);
  });

  test('ends with the renumbering, which the credit note follows', async () => {
    const { phone, tablet, invoice } = await createNumberConflict();
    const creditNoteId = createCreditNote(tablet, invoice.id);
    await runSync(tablet);

    renumberInvoice(tablet, invoice.id);
    await syncInTurn(tablet, phone);

    expect(getInvoice(phone.database, invoice.id)).toMatchObject({
      number: '2026-0003',
      previousNumber: '2026-0001',
    });
    expect(getInvoice(phone.database, creditNoteId)).toMatchObject({
      number: '2026-0002',
      creditOfNumber: '2026-0003',
    });
  });
});

test('after a 410 the device gives the restored server its records and logos again', async () => {
  const { email, phone, client } = await createSyncedPair();
  const restoreServer = await backUpServer(email);
  const logo = addLogo(phone);
  addEntry(phone, client);
  addInvoice(phone, client);
  await runSync(phone);
  await restoreServer();

  const newDevice = await createSignedInDevice(email);
  await syncInTurn(phone, newDevice);

  expect(getSyncedData(newDevice)).toEqual(getSyncedData(phone));
  expect(getLogo(newDevice.database, logo.hash)).toEqual(logo);
});

describe('a logo', () => {
  test('of the profile reaches the other device', async () => {
    const { phone, tablet } = await createSyncedPair();
    const logo = addLogo(phone);

    await syncInTurn(phone, tablet);

    expect(getLogo(tablet.database, logo.hash)).toEqual(logo);
  });

  test('that only a sent invoice uses reaches the other device', async () => {
    const { phone, tablet, client } = await createSyncedPair();
    const logo = addLogo(phone);
    addInvoice(phone, client);
    updateRecord(phone, 'profile', PROFILE_ID, { logoHash: null });

    await syncInTurn(phone, tablet);

    expect(getLogo(tablet.database, logo.hash)).toEqual(logo);
  });

  test('that the server refuses gets a notice and blocks no record', async () => {
    const { phone, tablet } = await createSyncedPair();
    addLogo(phone, Buffer.from('not an image').toString('base64'));

    await syncInTurn(phone, tablet);

    expect(getSyncedData(tablet)).toEqual(getSyncedData(phone));
    expect(listNotices(phone.database)).toMatchObject([{ kind: 'logoRejected' }]);
  });
});

test('the largest invoice and its credit note arrive unchanged', async () => {
  const { phone, tablet, client } = await createSyncedPair();
  // These characters grow most in HTML, JSON and UTF-8.
  const description = '"€'.repeat(MAX_DESCRIPTION_LENGTH / 2);
  const entries = Array.from({ length: MAX_INVOICE_LINE_COUNT }, () =>
    buildEntry(phone, client, { description }),
  );
  saveRecords(phone, 'entry', entries);
  const invoice = addInvoice(phone, client);
  const creditNoteId = createCreditNote(phone, invoice.id);

  await syncInTurn(phone, tablet);

  expect(countPendingChanges(phone.database)).toBe(0);
  expect(getInvoice(tablet.database, invoice.id)).toEqual(invoice);
  expect(getInvoice(tablet.database, creditNoteId)).toEqual(
    getInvoice(phone.database, creditNoteId),
  );
});

test('a sync of several pages reports its progress', async () => {
  const { phone, tablet, client } = await createSyncedPair();
  const entries = Array.from({ length: 1200 }, () => buildEntry(phone, client));
  saveRecords(phone, 'entry', entries);
  const reports: SyncProgress[] = [];
  const onProgress = (progress: SyncProgress) => reports.push(progress);

  await runSync(phone, { onProgress });
  await runSync(tablet, { onProgress });

  expect(reports).toContainEqual({ direction: 'push', recordCount: 250, totalCount: 1200 });
  expect(reports.at(-1)).toMatchObject({ direction: 'pull', totalCount: 1200 });
  expect(getSyncedData(tablet)).toEqual(getSyncedData(phone));
});
