import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addInvoice, addProfile } from '@/__tests__/support/factories';
import { listLogoHashes } from '@/db/logos';
import { MAX_LOGO_BYTES } from '@/domain/limits';
import { calculateLogoHash } from '@/domain/logo-hash';
import { printInvoice } from '@/services/invoices/invoice-files';
import { chooseLogo, getLogoState, saveLogo } from '@/services/pro/logo';
import { saveSetting } from '@/services/save-setting';
import type { Invoice } from '@/types/invoice';

const FIRST_IMAGE = 'Zmlyc3Q=';
const SECOND_IMAGE = 'c2Vjb25k';

async function createProDevice() {
  const device = await createTestDependencies();
  addProfile(device);
  saveSetting(device.database, 'storeProUntil', '2026-04-01T00:00:00.000Z');
  return device;
}

function pickImage(device: TestDependencies, base64: string) {
  device.logoPicker.result = { status: 'picked', mimeType: 'image/png', base64 };
  return chooseLogo(device);
}

function sendInvoice(device: TestDependencies) {
  const client = addClient(device);
  addEntry(device, client);
  return addInvoice(device, client);
}

async function printHtml(device: TestDependencies, invoice: Invoice) {
  await printInvoice(device, invoice);
  return device.printer.printedDocuments.at(-1)?.html;
}

test('asks the picker for at most 600 pixels of width', async () => {
  const device = await createProDevice();
  const pickLogo = jest.spyOn(device.logoPicker, 'pickLogo');

  await chooseLogo(device);

  expect(pickLogo).toHaveBeenCalledWith(600);
});

test.each([
  [MAX_LOGO_BYTES, 'saved', 'present'],
  [MAX_LOGO_BYTES + 1, 'tooLarge', 'none'],
])('an image of %i bytes is %s', async (byteCount, expectedResult, expectedStatus) => {
  const device = await createProDevice();

  const result = await pickImage(device, Buffer.alloc(byteCount).toString('base64'));

  expect([result, getLogoState(device.database).status]).toEqual([expectedResult, expectedStatus]);
});

test('replacing a logo deletes the unused file', async () => {
  const device = await createProDevice();
  await pickImage(device, FIRST_IMAGE);

  await pickImage(device, SECOND_IMAGE);

  expect(listLogoHashes(device.database)).toEqual([calculateLogoHash(SECOND_IMAGE)]);
});

test('picking the same image again keeps it', async () => {
  const device = await createProDevice();
  await pickImage(device, FIRST_IMAGE);

  await pickImage(device, FIRST_IMAGE);

  expect(getLogoState(device.database).status).toBe('present');
});

test('a sent invoice keeps a logo that was removed', async () => {
  const device = await createProDevice();
  await pickImage(device, FIRST_IMAGE);
  const invoice = sendInvoice(device);

  saveLogo(device, null);

  expect(await printHtml(device, invoice)).toContain(FIRST_IMAGE);
});

test('after a lapse a new PDF has no logo, and an earlier one keeps it', async () => {
  const device = await createProDevice();
  await pickImage(device, FIRST_IMAGE);
  const earlierInvoice = sendInvoice(device);

  device.clock.setNow('2026-04-01T00:00:00.000Z');
  const laterInvoice = sendInvoice(device);

  expect(await printHtml(device, earlierInvoice)).toContain(FIRST_IMAGE);
  expect(await printHtml(device, laterInvoice)).not.toContain(FIRST_IMAGE);
});
