import { strFromU8, unzipSync } from 'fflate';
import { read, utils } from 'xlsx';

import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addInvoice, addProfile } from '@/__tests__/support/factories';
import { getPeriod } from '@/domain/dates';
import { createHandover } from '@/services/handover/create-handover';
import { TaskCancelledError } from '@/services/report-progress';
import { saveRecords } from '@/services/save-records';

const YEAR = getPeriod(2026);

async function createDevice() {
  const device = await createTestDependencies();
  addProfile(device);
  const client = addClient(device, { name: 'Café Noord' });
  addEntry(device, client);
  return { device, client, invoice: addInvoice(device, client) };
}

async function createAndUnzip(device: TestDependencies, period = YEAR) {
  const { file, omissions } = await createHandover(device, period);
  return { file, omissions, contents: unzipSync(await device.files.readBytes(file)) };
}

test('holds the overview, each invoice as PDF and UBL, and the hours', async () => {
  const { device } = await createDevice();

  const { contents } = await createAndUnzip(device);

  expect(Object.keys(contents).sort()).toEqual([
    'Btw-overzicht 2026.pdf',
    'Btw-overzicht 2026.xlsx',
    'E-facturen/Factuur 2026-0001 Café Noord.xml',
    'Facturen/Factuur 2026-0001 Café Noord.pdf',
    'Uren 2026.xlsx',
  ]);
  expect(strFromU8(contents['E-facturen/Factuur 2026-0001 Café Noord.xml']!)).toContain(
    '<cbc:ID>2026-0001</cbc:ID>',
  );
});

test('marks its entries as Unix files, whose names unzip reads as UTF-8', async () => {
  const { device } = await createDevice();

  const { file } = await createHandover(device, YEAR);

  const bytes = Buffer.from(await device.files.readBytes(file));
  const centralHeaderOffset = bytes.lastIndexOf('PK\x01\x02');
  const hostSystem = bytes[centralHeaderOffset + 5];
  expect(hostSystem).toBe(3);
});

test('holds only the invoices of a chosen quarter', async () => {
  const { device, client } = await createDevice();
  addInvoice(device, client, { invoiceDate: '2026-04-01' });

  const { file, contents } = await createAndUnzip(device, getPeriod(2026, 2));

  expect(file.name).toBe('Administratie 2026 Q2.zip');
  expect(Object.keys(contents).filter((path) => path.startsWith('Facturen/'))).toEqual([
    'Facturen/Factuur 2026-0002 Café Noord.pdf',
  ]);
});

test("lists the period's entries with their invoice numbers", async () => {
  const { device, client } = await createDevice();
  addEntry(device, null, { date: '2026-03-11' });
  addEntry(device, client, { date: '2025-12-31' });
  addEntry(device, client, { deleted: true });

  const { contents } = await createAndUnzip(device);

  const rows = utils.sheet_to_json<Record<string, unknown>>(
    read(contents['Uren 2026.xlsx']).Sheets.Uren!,
  );
  expect(rows.map((row) => [row['Klant of categorie'], row.Factuur])).toEqual([
    ['Café Noord', '2026-0001'],
    ['Administratie', undefined],
  ]);
});

test('names an invoice that cannot be UBL, in the result and in the ZIP', async () => {
  const { device } = await createDevice();
  addInvoice(device, addClient(device, { kvk: '' }));
  const cause = 'Geen e-factuur: op de factuur ontbreekt het KvK-nummer van de klant.';

  const { omissions, contents } = await createAndUnzip(device);

  expect(omissions).toEqual([{ document: 'Factuur 2026-0002', cause }]);
  expect(strFromU8(contents['Ontbrekende bestanden.txt']!)).toContain(
    `Factuur 2026-0002. ${cause}`,
  );
});

test('names an invoice whose logo has not arrived', async () => {
  const { device, invoice } = await createDevice();
  saveRecords(device, 'invoice', [{ ...invoice, id: device.createId(), logoHash: 'a'.repeat(64) }]);

  const { omissions } = await createAndUnzip(device);

  expect(omissions).toEqual([
    { document: 'Factuur 2026-0001', cause: expect.stringContaining('logo') },
  ]);
});

test('gives two invoices with one number their own entries', async () => {
  const { device, invoice } = await createDevice();
  saveRecords(device, 'invoice', [{ ...invoice, id: device.createId() }]);

  const { contents } = await createAndUnzip(device);

  expect(Object.keys(contents)).toContain('Facturen/Factuur 2026-0001 Café Noord (2).pdf');
});

test('leaves only the ZIP in the export directory', async () => {
  const { device } = await createDevice();

  await createHandover(device, YEAR);

  expect(device.files.listFileNames()).toEqual(['Administratie 2026.zip']);
});

test('reports progress per invoice', async () => {
  const { device } = await createDevice();
  const onProgress = jest.fn();

  await createHandover(device, YEAR, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test('leaves no file when cancelled', async () => {
  const { device } = await createDevice();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0 && controller.abort();

  await expect(
    createHandover(device, YEAR, { onProgress, signal: controller.signal }),
  ).rejects.toThrow(TaskCancelledError);
  expect(device.files.listFileNames()).toEqual([]);
});

test('leaves no file when printing fails', async () => {
  const { device } = await createDevice();
  jest.spyOn(device.printer, 'printToPdf').mockRejectedValue(new Error('disk full'));

  await expect(createHandover(device, YEAR)).rejects.toThrow('disk full');
  expect(device.files.listFileNames()).toEqual([]);
});

test('completes an e-invoice with a KvK number that was filled in after sending', async () => {
  const { device } = await createDevice();
  const client = addClient(device, { kvk: '' });
  addInvoice(device, client);
  saveRecords(device, 'client', [{ ...client, kvk: '11223344' }]);

  const { omissions } = await createAndUnzip(device);

  expect(omissions).toEqual([]);
});
