import { addConcept, addInvoice } from '@/__tests__/support/factories';
import {
  copyDevice,
  createSyncedDevice,
  NUMBER_CONFLICT,
  pullRecords,
  readTypedRecord,
  setPushResults,
} from '@/__tests__/support/sync-fixtures';
import { getConcept } from '@/db/concepts';
import { getLastSequence, raiseCounter } from '@/db/counters';
import { getInvoice } from '@/db/invoices';
import { hasPushableChanges } from '@/db/pending-changes';
import { getSetting } from '@/db/settings';
import { MAX_SEQUENCE } from '@/domain/limits';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { updateRecord } from '@/services/save-records';
import { createCorrectionConcept, revertEntryChanges } from '@/services/sync/corrections';
import { dismissNotice, listNotices } from '@/services/sync/notices';
import { renumberInvoice } from '@/services/sync/renumbering';
import { runSync } from '@/services/sync/run-sync';
import type { TimeEntry } from '@/types/records';
import type { SyncNoticeOf } from '@/types/sync';

test('an invoice without a conflict is not checked again on later commits', async () => {
  const { device, server, client } = await createSyncedDevice();
  const record = addInvoice(await copyDevice(device), client);

  await pullRecords(device, server, [{ type: 'invoice', record }]);

  expect(getSetting(device.database, 'conflictInvoiceIds')).toEqual([]);
});

test('a concept whose typed number another device sent gets a notice', async () => {
  const { device, server, client } = await createSyncedDevice();
  const record = addInvoice(await copyDevice(device), client, { sequence: 7 });
  const concept = addConcept(device, client, { sequence: 7 });

  await pullRecords(device, server, [{ type: 'invoice', record }]);

  expect(listNotices(device.database)).toMatchObject([{ kind: 'conceptNumberConflict', concept }]);
});

describe('an entry billed on two devices', () => {
  async function billTwice() {
    const { device, server, client, entry } = await createSyncedDevice();
    const second = addInvoice(await copyDevice(device), client, { sequence: 2 });
    const first = addInvoice(device, client);
    await pullRecords(device, server, [{ type: 'invoice', record: second }]);
    return { device, entry, first, second };
  }

  test('gets one notice that names both invoices', async () => {
    const { device, entry, first, second } = await billTwice();

    expect(listNotices(device.database)).toMatchObject([
      { kind: 'billedTwice', invoices: [first, second], entries: [{ entryId: entry.id }] },
    ]);
  });

  test.each(['first', 'second'] as const)('is settled by crediting the %s', async (name) => {
    const fixture = await billTwice();

    createCreditNote(fixture.device, fixture[name].id);

    expect(listNotices(fixture.device.database)).toEqual([]);
  });
});

describe('an invoice credited on two devices', () => {
  async function creditTwice() {
    const { device, server, client } = await createSyncedDevice();
    const invoice = addInvoice(device, client);
    const tablet = await copyDevice(device);
    createCreditNote(device, invoice.id);
    const record = readTypedRecord(tablet, 'invoice', createCreditNote(tablet, invoice.id));
    await pullRecords(device, server, [record]);
    const [notice] = listNotices(device.database) as [SyncNoticeOf<'creditedTwice'>];
    return { device, invoice, notice };
  }

  test('is settled by a concept for the same total', async () => {
    const { device, invoice, notice } = await creditTwice();

    const concept = getConcept(device.database, createCorrectionConcept(device, notice))!;

    const prepared = prepareInvoice(device.database, concept, device.clock.getNow());
    expect(prepared).toMatchObject({ content: { totalCents: invoice.totalCents }, problems: [] });
    expect(listNotices(device.database)).toEqual([]);
  });

  test('gets its notice again when that concept is deleted', async () => {
    const { device, notice } = await creditTwice();

    updateRecord(device, 'concept', createCorrectionConcept(device, notice), { deleted: true });

    expect(listNotices(device.database)).toEqual([notice]);
  });
});

describe('an entry that another device billed', () => {
  async function changeBilledEntry(changes: Partial<TimeEntry>) {
    const { device, server, client, entry } = await createSyncedDevice();
    const record = addInvoice(await copyDevice(device), client);
    updateRecord(device, 'entry', entry.id, changes);
    await pullRecords(device, server, [{ type: 'invoice', record }]);
    const [notice] = listNotices(device.database) as [SyncNoticeOf<'entriesChanged'>];
    return { device, server, entry, notice };
  }

  test.each([
    { quantityHundredths: 900 },
    { priceCents: 1 },
    { deleted: true },
    { clientId: null },
  ])('gets a notice after the change %j, until it is reverted', async (changes) => {
    const { device, notice } = await changeBilledEntry(changes);
    expect(notice.changes).toMatchObject([{ current: changes }]);

    revertEntryChanges(device, notice.changes);

    expect(listNotices(device.database)).toEqual([]);
  });

  test('gets a new notice after a dismissal when it changes again', async () => {
    const { device, server, entry, notice } = await changeBilledEntry({ quantityHundredths: 900 });
    dismissNotice(device.database, notice.id);
    expect(listNotices(device.database)).toEqual([]);

    const record = { ...entry, deleted: true, updatedAt: '2026-04-01T00:00:00.000Z' };
    await pullRecords(device, server, [{ type: 'entry', record }]);

    expect(listNotices(device.database)).toMatchObject([{ kind: 'entriesChanged' }]);
  });
});

describe('renumbering', () => {
  test('renders the invoice with its new number and the one that it replaces', async () => {
    const { device, server, client } = await createSyncedDevice();
    const { id } = addInvoice(device, client);
    setPushResults(server, { [id]: NUMBER_CONFLICT });
    await runSync(device);

    renumberInvoice(device, id);

    const { html } = getInvoice(device.database, id)!;
    expect(html).toContain('2026-0002');
    expect(html).toMatch(/vervangt[^]*2026-0001/i);
  });

  test('refuses a sequence above the limit, which would invalidate every push', async () => {
    const { device, server, client } = await createSyncedDevice();
    const { id } = addInvoice(device, client);
    setPushResults(server, { [id]: NUMBER_CONFLICT });
    await runSync(device);
    raiseCounter(device.database, { year: 2026, lastSequence: MAX_SEQUENCE });

    expect(() => renumberInvoice(device, id)).toThrow('exceeds');
    expect(getLastSequence(device.database, 2026)).toBe(MAX_SEQUENCE);
  });

  test('leaves a number that the server accepted', async () => {
    const { device, client } = await createSyncedDevice();
    const invoice = addInvoice(device, client);
    await runSync(device);

    expect(renumberInvoice(device, invoice.id)).toBe(false);
    expect(getInvoice(device.database, invoice.id)).toEqual(invoice);
  });

  test('makes a credit note follow a number that another device chose', async () => {
    const { device, server, client } = await createSyncedDevice();
    const invoice = addInvoice(device, client);
    const creditNoteId = createCreditNote(device, invoice.id);
    const record = { ...invoice, sequence: 9, number: '2026-0009', renumberedAt: invoice.sentAt };
    setPushResults(server, {
      [invoice.id]: { outcome: 'superseded', winner: { type: 'invoice', record } },
      [creditNoteId]: { outcome: 'creditConflict', storedNumber: '2026-0009' },
    });

    await runSync(device);

    expect(getInvoice(device.database, creditNoteId)?.creditOfNumber).toBe('2026-0009');
    expect(hasPushableChanges(device.database)).toBe(true);
  });
});
