import { countPendingChanges } from '@/db/pending-changes';
import { listNotices } from '@/services/sync/notices';
import { renderInvoiceHtml } from '@/templates/invoice-html';
import type { Invoice } from '@/types/invoice';

import { getSqlJsDatabase, getSyncedData, listAllRecords } from './support/device';
import { simulateDevices } from './support/simulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

function getFixedContent(invoice: Invoice) {
  const { updatedAt, paidOn, paidChangedAt, remindedAt, areEntriesUnlinked, ...content } = invoice;
  const { sequence, number, previousNumber, creditOfNumber, renumberedAt, html, ...fixed } =
    content;
  return fixed;
}

function getLatest<T>(versions: T[], key: keyof T) {
  return versions.reduce((left, right) => ((right[key] ?? '') > (left[key] ?? '') ? right : left));
}

describe.each(SEEDS)('three devices with seed %i', (seed) => {
  const restoresServer = seed % 5 === 0;
  let result: Awaited<ReturnType<typeof simulateDevices>>;
  let invoices: Invoice[];

  beforeAll(async () => {
    result = await simulateDevices(seed, { restoresServer });
    invoices = listAllRecords(result.newDevice, 'invoice');
  });

  afterAll(() => {
    for (const device of [...result.devices, result.newDevice]) {
      getSqlJsDatabase(device).close();
    }
    result.invoiceVersions.clear();
    result.entryVersions.clear();
  });

  test('all devices and the server agree', () => {
    for (const device of result.devices) {
      expect(countPendingChanges(device.database)).toBe(0);
      expect(getSyncedData(device)).toEqual(getSyncedData(result.newDevice));
    }
  });

  test('all devices show the same notices', () => {
    const [expectedIds, ...otherIds] = [result.newDevice, ...result.devices].map((device) =>
      listNotices(device.database).map((notice) => notice.id),
    );
    otherIds.forEach((ids) => expect(ids).toEqual(expectedIds));
  });

  test('no sent invoice is lost or altered', () => {
    expect(invoices.map(({ id }) => id)).toEqual([...result.invoiceVersions.keys()].sort());
    for (const invoice of invoices) {
      const versions = result.invoiceVersions.get(invoice.id)!;
      expect(getFixedContent(invoice)).toEqual(getFixedContent(versions[0]!));
      expect(invoice.html).toBe(renderInvoiceHtml(invoice));
      // After a restore, two devices can each renumber the same invoice. The server keeps one.
      const candidates = restoresServer ? versions : [getLatest(versions, 'renumberedAt')];
      expect(candidates.map(({ number }) => number)).toContain(invoice.number);
    }
  });

  test('no number occurs twice', () => {
    expect(new Set(invoices.map(({ number }) => number)).size).toBe(invoices.length);
  });

  test('each credit note names the number of its invoice', () => {
    const numbersById = new Map(invoices.map(({ id, number }) => [id, number]));
    for (const { creditOfId, creditOfNumber } of invoices) {
      expect(creditOfNumber).toBe(creditOfId && numbersById.get(creditOfId));
    }
  });

  test('each invoice keeps its latest payment, reminder and unlinking', () => {
    for (const invoice of invoices) {
      const versions = result.invoiceVersions.get(invoice.id)!;
      expect(invoice).toMatchObject({
        paidChangedAt: getLatest(versions, 'paidChangedAt').paidChangedAt,
        remindedAt: getLatest(versions, 'remindedAt').remindedAt,
        areEntriesUnlinked: versions.some((version) => version.areEntriesUnlinked),
      });
    }
  });

  test('each entry ends in its latest version', () => {
    const entries = listAllRecords(result.newDevice, 'entry');
    expect(entries).toHaveLength(result.entryVersions.size);
    for (const entry of entries) {
      const versions = result.entryVersions.get(entry.id)!;
      expect(versions).toContainEqual(entry);
      expect(entry.updatedAt).toBe(getLatest(versions, 'updatedAt').updatedAt);
    }
  });
});
