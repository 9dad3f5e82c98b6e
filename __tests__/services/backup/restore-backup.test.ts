import { SAMPLE_LOGO } from '@/dev/sample-data/records';
import { createBackupFile, listItems } from '@/__tests__/support/backup';
import { createTestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addProfile,
} from '@/__tests__/support/factories';
import { getConcept } from '@/db/concepts';
import { getLastSequence } from '@/db/counters';
import { getEntryStatus } from '@/db/entries';
import { storeLogo } from '@/db/logos';
import { countRecords, getRecord } from '@/db/records';
import { entries, pendingChanges } from '@/db/schema';
import { loadSampleData } from '@/dev/sample-data';
import { restoreBackup } from '@/services/backup/restore-backup';
import { deleteAllData } from '@/services/data/delete-all-data';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { setPaidOn } from '@/services/invoices/invoice-state';
import { issueInvoice } from '@/services/invoices/issue-invoice';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { saveRecords, updateRecord } from '@/services/save-records';
import { TIMER_ID } from '@/types/records';

const LATER = '2026-04-01T09:00:00.000Z';
const RUNNING_TIMER = { id: TIMER_ID, startedAt: '2026-03-10T07:00:00.000Z', clientId: null };

async function createDevice() {
  const device = await createTestDependencies();
  addProfile(device);
  return { device, database: device.database, client: addClient(device) };
}

test('backup, wipe and restore return every record, the timer included', async () => {
  const { device, client } = await createDevice();
  loadSampleData(device);
  addEntry(device, client, { deleted: true, description: 'Één "regel"\n\u2028😀' });
  createCreditNote(device, addInvoice(device, client).id);
  saveRecords(device, 'timer', [RUNNING_TIMER]);
  storeLogo(device.database, SAMPLE_LOGO);
  const listContents = () =>
    listItems(device).map(({ type, record }) => ({ type, ...record, updatedAt: null }));
  const expectedContents = listContents();
  const file = await createBackupFile(device);

  deleteAllData(device);
  await restoreBackup(device, file);

  expect(new Set(expectedContents.map((item) => item.type)).size).toBe(9);
  expect(listContents()).toEqual(expectedContents);
});

test('derives the same entry statuses', async () => {
  const { device, database } = await createDevice();
  loadSampleData(device);
  const listStatuses = () =>
    database.select({ status: entries.status }).from(entries).orderBy(entries.id).all();
  const expectedStatuses = listStatuses();
  const file = await createBackupFile(device);

  deleteAllData(device);
  await restoreBackup(device, file);

  expect(listStatuses()).toEqual(expectedStatuses);
});

test('overwrites a changed record as a local edit', async () => {
  const { device, database, client } = await createDevice();
  const file = await createBackupFile(device);
  updateRecord(device, 'client', client.id, { name: 'Andere naam' });
  database.delete(pendingChanges).run();
  device.clock.setNow(LATER);

  await restoreBackup(device, file);

  expect(getRecord(database, 'client', client.id)).toEqual({ ...client, updatedAt: LATER });
  expect(database.select().from(pendingChanges).all()).toContainEqual(
    expect.objectContaining({ recordId: client.id }),
  );
});

test('restores a record that was deleted after the backup', async () => {
  const { device, database, client } = await createDevice();
  const entry = addEntry(device, client);
  const file = await createBackupFile(device);
  updateRecord(device, 'entry', entry.id, { deleted: true });

  await restoreBackup(device, file);

  expect(getRecord(database, 'entry', entry.id)?.deleted).toBe(false);
});

test("the backup's tombstone does not delete the device's record", async () => {
  const { device, database, client } = await createDevice();
  const entry = addEntry(device, client, { deleted: true });
  const file = await createBackupFile(device);
  updateRecord(device, 'entry', entry.id, { deleted: false });

  await restoreBackup(device, file);

  expect(getRecord(database, 'entry', entry.id)?.deleted).toBe(false);
});

test("a restored tombstone keeps its updatedAt, so it cannot delete the account's later edit", async () => {
  const { device, client } = await createDevice();
  const tombstone = addEntry(device, client, { deleted: true });
  const newDevice = await createTestDependencies({ now: LATER });

  await restoreBackup(newDevice, await createBackupFile(device));

  expect(getRecord(newDevice.database, 'entry', tombstone.id)).toEqual(tombstone);
});

test('leaves a sent invoice on the device as it is', async () => {
  const { device, database, client } = await createDevice();
  const { id } = addInvoice(device, client);
  const file = await createBackupFile(device);
  setPaidOn(device, id, '2026-03-20');
  const expectedInvoice = getRecord(database, 'invoice', id);

  await restoreBackup(device, file);

  expect(getRecord(database, 'invoice', id)).toEqual(expectedInvoice);
});

test('an old backup does not free an issued number', async () => {
  const { device, database, client } = await createDevice();
  addInvoice(device, client);
  const file = await createBackupFile(device);
  addInvoice(device, client);

  await restoreBackup(device, file);

  expect(getLastSequence(database, 2026)).toBe(2);
});

test('leaves an entry that the device has invoiced as it was billed', async () => {
  const { device, database, client } = await createDevice();
  const { id } = addEntry(device, client, { quantityHundredths: 800 });
  const file = await createBackupFile(device);
  updateRecord(device, 'entry', id, { quantityHundredths: 600 });
  addInvoice(device, client);

  await restoreBackup(device, file);

  expect(getRecord(database, 'entry', id)?.quantityHundredths).toBe(600);
  expect(getEntryStatus(database, id)).toBe('invoiced');
});

test('does not restore a concept that was sent', async () => {
  const { device, database, client } = await createDevice();
  const concept = addConcept(device, client);
  const file = await createBackupFile(device);
  const { content } = prepareInvoice(database, concept, device.clock.getNow())!;
  issueInvoice(device, content, { id: device.createId(), sourceConceptId: concept.id });

  await restoreBackup(device, file);

  expect(getConcept(database, concept.id)).toBeUndefined();
});

test('leaves an entry in the newer concept that holds it on the device', async () => {
  const { device, database, client } = await createDevice();
  addEntry(device, client);
  const oldConcept = addConcept(device, client);
  const file = await createBackupFile(device);
  updateRecord(device, 'concept', oldConcept.id, { deleted: true });
  const newConcept = addConcept(device, client);

  await restoreBackup(device, file);

  expect(getConcept(database, oldConcept.id)?.entries).toEqual([]);
  expect(getConcept(database, newConcept.id)?.entries).toHaveLength(1);
});

test('keeps both invoices when two have one number', async () => {
  const source = await createDevice();
  const target = await createDevice();
  addInvoice(source.device, source.client);
  addInvoice(target.device, target.client);

  await restoreBackup(target.device, await createBackupFile(source.device));

  expect(countRecords(target.database, 'invoice')).toBe(2);
});

test('does not stop a running timer', async () => {
  const { device, database } = await createDevice();
  saveRecords(device, 'timer', [{ ...RUNNING_TIMER, startedAt: null }]);
  const file = await createBackupFile(device);
  saveRecords(device, 'timer', [RUNNING_TIMER]);

  await restoreBackup(device, file);

  expect(getRecord(database, 'timer', TIMER_ID)).toMatchObject(RUNNING_TIMER);
});
