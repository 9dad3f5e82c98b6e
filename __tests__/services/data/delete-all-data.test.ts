import { SAMPLE_LOGO } from '@/dev/sample-data/records';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addInvoice, addProfile } from '@/__tests__/support/factories';
import { storeLogo } from '@/db/logos';
import { migrateDatabase } from '@/db/migrate';
import * as schema from '@/db/schema';
import { getSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import { deleteRecordRows } from '@/db/wipe';
import { loadSampleData } from '@/dev/sample-data';
import { createBackup } from '@/services/backup/create-backup';
import { deleteAllData } from '@/services/data/delete-all-data';

test('empties every table, so that no tombstone is left to push', async () => {
  const device = await createTestDependencies();
  loadSampleData(device);
  storeLogo(device.database, SAMPLE_LOGO);

  deleteAllData(device);

  const rows = Object.values(schema).flatMap((table) => device.database.select().from(table).all());
  expect(rows).toEqual([]);
});

test('deletes the exported files', async () => {
  const device = await createTestDependencies();
  await createBackup(device);

  deleteAllData(device);

  expect(device.files.listFileNames()).toEqual([]);
});

test('leaves no deleted text in the database file', async () => {
  const connection = new (await initSqlJs()).Database();
  const device = { ...(await createTestDependencies()), database: drizzle(connection) };
  await migrateDatabase(device.database);
  loadSampleData(device);
  const hasClientName = () => Buffer.from(connection.export()).includes('Noorderlicht');
  expect(hasClientName()).toBe(true);

  deleteAllData(device);

  expect(hasClientName()).toBe(false);
});

test('deleteRecordRows enables the delete trigger again', async () => {
  const device = await createTestDependencies();
  runTransaction(device.database, () => deleteRecordRows(device.database));
  addProfile(device);
  addInvoice(device, addClient(device));

  expect(() => device.database.delete(schema.invoices).run()).toThrow();
});

test('deleteRecordRows keeps the device settings', async () => {
  const device = await createTestDependencies();
  addProfile(device);

  runTransaction(device.database, () => deleteRecordRows(device.database));

  expect(getSetting(device.database, 'hasSeenOnboarding')).toBe(true);
});
