import {
  createBackupFile,
  createBackupText,
  createTextFile,
  listItems,
  repairChecksum,
} from '@/__tests__/support/backup';
import { createTestDependencies, DEFAULT_NOW } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addInvoice, addProfile } from '@/__tests__/support/factories';
import { storeLogo } from '@/db/logos';
import { SAMPLE_LOGO } from '@/dev/sample-data/records';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { inspectBackup } from '@/services/backup/inspect-backup';
import { restoreBackup } from '@/services/backup/restore-backup';

async function createDevice() {
  const device = await createTestDependencies();
  addProfile(device);
  const client = addClient(device);
  addEntry(device, client, { description: 'Analyse' });
  addEntry(device, client, { deleted: true });
  addInvoice(device, client);
  storeLogo(device.database, SAMPLE_LOGO);
  return device;
}

test('counts what the backup holds, without tombstones', async () => {
  const device = await createDevice();

  expect(await inspectBackup(device.database, await createBackupFile(device))).toEqual({
    createdAt: DEFAULT_NOW,
    tradeName: 'Van Dalen Advies',
    counts: { profile: 1, client: 1, template: 1, entry: 1, invoice: 1, counter: 1, logo: 1 },
    duplicateNumbers: [],
  });
});

test('names a number that a different invoice on the device has', async () => {
  const file = await createBackupFile(await createDevice());
  const otherDevice = await createDevice();

  const summary = await inspectBackup(otherDevice.database, file);

  expect(summary.duplicateNumbers).toEqual(['2026-0001']);
});

test('refuses an oversized file without reading it', async () => {
  const { database } = await createTestDependencies();
  const file = { name: 'film.mov', byteCount: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

  await expect(inspectBackup(database, file)).rejects.toMatchObject({ refusal: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each<[string, (text: string) => string]>([
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['no final newline', (text) => text.trimEnd()],
  ['trailing blank lines', (text) => `${text}\n\n`],
])('a file saved with %s restores the same records', async (_name, convertText) => {
  const source = await createDevice();
  addEntry(source, null, { description: 'Één\r\nregel € 😀' });
  const device = await createTestDependencies();

  await restoreBackup(device, createTextFile(convertText(await createBackupText(source))));

  expect(listItems(device)).toEqual(listItems(source));
});

const replaceValid = (from: string, to: string) => (text: string) =>
  repairChecksum(text.replace(from, to));

describe.each<[string, string, (text: string) => string]>([
  ['an empty file', 'foreign', () => ''],
  ['a PDF', 'foreign', () => '%PDF-1.7\n'],
  ["another app's JSON", 'foreign', () => '{"format":"other","version":1}\n'],
  ['a newer version', 'newerVersion', (text) => text.replace('"version":1', '"version":2')],
  ['a file cut within a line', 'truncated', (text) => text.slice(0, text.length / 2)],
  ['a file without its trailer', 'truncated', (text) => text.replace(/.*\n$/, '')],
  ['a changed character', 'damaged', (text) => text.replace('Analyse', 'Analysf')],
  ['a missing line', 'damaged', (text) => text.replace(/{"type":"template".*\n/, '')],
  ['a line that is not JSON', 'damaged', (text) => text.replace('{"type":"entry"', '<')],
  ['content after the trailer', 'damaged', (text) => text + text],
  ['an unknown VAT rate', 'damaged', replaceValid('"vatRate":21', '"vatRate":19')],
  ['text that the server would reject', 'damaged', replaceValid('Analyse', 'x'.repeat(2001))],
  [
    'an upper-case id',
    'damaged',
    (text) => repairChecksum(text.replace(/"clientId":"./, '"clientId":"A')),
  ],
  ['a wrong invoice total', 'damaged', replaceValid('"totalCents":77440', '"totalCents":77441')],
  ['a wrong invoice number', 'damaged', replaceValid('"number":"2026-0001"', '"number":"7"')],
  ['a logo with a wrong hash', 'damaged', replaceValid(SAMPLE_LOGO.hash, '0'.repeat(64))],
])('%s', (_name, refusal, corruptText) => {
  async function createCorruptFile() {
    return createTextFile(corruptText(await createBackupText(await createDevice())));
  }

  test(`is refused as ${refusal}`, async () => {
    const { database } = await createTestDependencies();

    await expect(inspectBackup(database, await createCorruptFile())).rejects.toMatchObject({
      refusal,
    });
  });

  test('changes nothing if it reaches the restore', async () => {
    const device = await createTestDependencies();
    const file = await createCorruptFile();

    await expect(restoreBackup(device, file)).rejects.toThrow();
    expect(listItems(device)).toEqual([]);
  });
});
