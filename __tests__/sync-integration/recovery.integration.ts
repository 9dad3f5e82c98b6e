import { createBackupFile } from '@/__tests__/support/backup';
import { addEntry, addInvoice } from '@/__tests__/support/factories';
import { getClient } from '@/db/clients';
import { getInvoice } from '@/db/invoices';
import { getRecord } from '@/db/records';
import { listTemplates } from '@/db/templates';
import { restoreBackup } from '@/services/backup/restore-backup';
import { removeClient } from '@/services/clients/remove-client';
import { updateRecord } from '@/services/save-records';
import { renumberInvoice } from '@/services/sync/renumbering';

import {
  createDevice,
  createSyncedPair,
  getSyncedData,
  listAllRecords,
  signIn,
  syncInTurn,
} from './support/device';
import { backUpServer } from './support/stack';

const LATER = '2026-03-12T09:00:00.000Z';

describe('restoring a backup', () => {
  async function createOutdatedBackup() {
    const pair = await createSyncedPair();
    const entry = addEntry(pair.phone, pair.client, { quantityHundredths: 800 });
    await syncInTurn(pair.phone, pair.tablet);
    const file = await createBackupFile(pair.phone);
    updateRecord(pair.phone, 'entry', entry.id, { quantityHundredths: 600 });
    return { ...pair, file, entryId: entry.id };
  }

  test("onto a new device before sign-in keeps the account's later edit", async () => {
    const { email, phone, file, entryId } = await createOutdatedBackup();
    const newDevice = await createDevice();
    newDevice.clock.setNow(LATER);

    await restoreBackup(newDevice, file);
    await signIn(newDevice, email);
    await syncInTurn(phone, newDevice, phone);

    expect(getRecord(phone.database, 'entry', entryId)?.quantityHundredths).toBe(600);
    expect(getSyncedData(newDevice)).toEqual(getSyncedData(phone));
  });

  test("keeps another device's unsynced edit", async () => {
    const { phone, tablet, file, entryId } = await createOutdatedBackup();
    tablet.clock.setNow(LATER);

    await restoreBackup(tablet, file);
    await syncInTurn(tablet, phone, tablet);

    expect(getRecord(tablet.database, 'entry', entryId)?.quantityHundredths).toBe(600);
  });

  test('over a later edit reverts it on every device', async () => {
    const { phone, tablet, file, entryId } = await createOutdatedBackup();
    await syncInTurn(phone, tablet);

    await restoreBackup(tablet, file);
    await syncInTurn(tablet, phone);

    expect(getRecord(phone.database, 'entry', entryId)?.quantityHundredths).toBe(800);
  });

  test('from before a renumbering ends with the accepted number', async () => {
    const { email, phone, tablet, client } = await createSyncedPair();
    addInvoice(phone, client);
    const { id } = addInvoice(tablet, client);
    const file = await createBackupFile(tablet);
    await syncInTurn(phone, tablet);
    renumberInvoice(tablet, id);
    const newDevice = await createDevice();

    await restoreBackup(newDevice, file);
    await signIn(newDevice, email);
    await syncInTurn(newDevice, tablet, newDevice, newDevice);

    expect(getInvoice(newDevice.database, id)?.number).toBe('2026-0002');
    expect(getSyncedData(newDevice)).toEqual(getSyncedData(tablet));
  });
});

test('a client that one device deleted while another used it is archived instead', async () => {
  const { phone, tablet, client } = await createSyncedPair();
  removeClient(phone, client.id);
  addEntry(tablet, client);

  await syncInTurn(phone, tablet, tablet, phone);

  expect(getClient(phone.database, client.id)).toMatchObject({ deleted: false, archived: true });
  expect(listTemplates(phone.database, client.id)).toHaveLength(1);
});

test('an invoice whose new number is taken too is renumbered again', async () => {
  const { phone, tablet, client } = await createSyncedPair();
  addInvoice(phone, client);
  const { id } = addInvoice(tablet, client);
  await syncInTurn(phone, tablet);
  renumberInvoice(tablet, id);
  addInvoice(phone, client);
  await syncInTurn(phone, tablet);

  renumberInvoice(tablet, id);
  await syncInTurn(tablet, phone);

  expect(getInvoice(phone.database, id)).toMatchObject({
    number: '2026-0003',
    previousNumber: '2026-0002',
  });
});

test('a server that is restored twice gets every record back', async () => {
  const { email, phone, tablet, client } = await createSyncedPair();
  const restoreServer = await backUpServer(email);
  addEntry(phone, client);
  await syncInTurn(phone);
  await restoreServer();
  addEntry(tablet, client);
  await syncInTurn(tablet, phone);

  await restoreServer();
  await syncInTurn(tablet, phone, tablet);

  expect(listAllRecords(tablet, 'entry')).toHaveLength(2);
  expect(getSyncedData(tablet)).toEqual(getSyncedData(phone));
});

test('an edit from a clock years ahead does not block the next edit', async () => {
  const { phone, tablet, client } = await createSyncedPair();
  phone.clock.setNow('2040-01-01T00:00:00Z');
  updateRecord(phone, 'client', client.id, { name: 'Eerste naam' });
  await syncInTurn(phone, tablet);

  updateRecord(tablet, 'client', client.id, { name: 'Tweede naam' });
  await syncInTurn(tablet, phone);

  expect(getClient(phone.database, client.id)?.name).toBe('Tweede naam');
});
