import { createBackupText, createTextFile } from '@/__tests__/support/backup';
import { createTestDependencies, DEFAULT_NOW } from '@/__tests__/support/dependencies';
import {
  addClient,
  addEntry,
  addInvoice,
  addProfile,
  buildEntry,
} from '@/__tests__/support/factories';
import { getSetting } from '@/db/settings';
import { createBackup, shareBackup } from '@/services/backup/create-backup';
import { inspectBackup } from '@/services/backup/inspect-backup';
import { TaskCancelledError } from '@/services/report-progress';
import { saveRecords } from '@/services/save-records';
import { saveSetting } from '@/services/save-setting';

/** Returns a device with about 1 MB of entries, which makes the writer pause several times. */
async function createLargeDevice() {
  const device = await createTestDependencies();
  addProfile(device);
  const client = addClient(device);
  const description = 'é'.repeat(500);
  const entries = Array.from({ length: 700 }, () => buildEntry(device, null, { description }));
  saveRecords(device, 'entry', entries);
  return { device, client };
}

test('names the file after the date', async () => {
  const file = await createBackup(await createTestDependencies());

  expect(file.name).toBe('Notuur back-up 10-03-2026.notuur');
});

test('holds no token and no Pro status', async () => {
  const device = await createTestDependencies();
  addProfile(device);
  await device.tokenStore.setToken('secret-token');
  saveSetting(device.database, 'storeProUntil', '2031-05-06T00:00:00.000Z');

  expect(await createBackupText(device)).not.toMatch(/secret-token|2031-05-06/);
});

test('holds the records of every page', async () => {
  const { device } = await createLargeDevice();

  const file = createTextFile(await createBackupText(device));

  expect((await inspectBackup(device.database, file)).counts.entry).toBe(700);
});

test('reports rising progress', async () => {
  const { device } = await createLargeDevice();
  const fractions: number[] = [];

  await createBackup(device, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort());
});

test('holds the latest state when a commit arrives in every pause', async () => {
  const { device, client } = await createLargeDevice();
  let invoiceCount = 0;
  function sendInvoice() {
    addEntry(device, client);
    addInvoice(device, client);
    invoiceCount += 1;
  }

  const file = await createBackup(device, { onProgress: sendInvoice });

  const bytes = await device.files.readBytes(file);
  const summary = await inspectBackup(
    device.database,
    createTextFile(Buffer.from(bytes).toString()),
  );
  expect(invoiceCount).toBeGreaterThan(1);
  expect(summary.counts).toMatchObject({ invoice: invoiceCount, entry: 700 + invoiceCount });
});

test('leaves no file when cancelled', async () => {
  const { device } = await createLargeDevice();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0 && controller.abort();

  await expect(createBackup(device, { onProgress, signal: controller.signal })).rejects.toThrow(
    TaskCancelledError,
  );
  expect(device.files.listFileNames()).toEqual([]);
});

test('writes no backup that a restore would refuse', async () => {
  const device = await createTestDependencies();
  addEntry(device, null, { date: '2026-02-30' });

  await expect(createBackup(device)).rejects.toMatchObject({ refusal: 'damaged' });
  expect(device.files.listFileNames()).toEqual([]);
});

test('records the date once the backup is shared', async () => {
  const device = await createTestDependencies();

  await shareBackup(device, await createBackup(device));

  expect(getSetting(device.database, 'lastBackupAt')).toBe(DEFAULT_NOW);
});

test('records no date when sharing fails', async () => {
  const device = await createTestDependencies();
  jest.spyOn(device.shareSheet, 'shareFile').mockRejectedValue(new Error('unavailable'));

  await expect(shareBackup(device, await createBackup(device))).rejects.toThrow('unavailable');
  expect(getSetting(device.database, 'lastBackupAt')).toBeNull();
});
