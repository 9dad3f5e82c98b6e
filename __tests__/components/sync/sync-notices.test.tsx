import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { addConcept, addEntry, addInvoice } from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { buildErrorResponse, buildPullResponse } from '@/__tests__/support/stub-server';
import {
  copyDevice,
  createSyncedDevice,
  NUMBER_CONFLICT,
  pullRecords,
  readTypedRecord,
  REJECTION,
  setPushResults,
} from '@/__tests__/support/sync-fixtures';
import { pressButton } from '@/__tests__/support/user-events';
import { getConcept, listConcepts } from '@/db/concepts';
import { countPendingChanges } from '@/db/pending-changes';
import { getRecord } from '@/db/records';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { updateRecord } from '@/services/save-records';
import { runSync } from '@/services/sync/run-sync';

async function openNotice(dependencies: Parameters<typeof renderApp>[0]['dependencies']) {
  await renderApp({ dependencies });
  await pressButton('Bekijken');
}

test('shows no banner without a sync problem', async () => {
  const { device } = await createSyncedDevice();

  await renderApp({ dependencies: device });

  expect(screen.getByText('Studio Noorderlicht')).toBeOnTheScreen();
  expect(screen.queryByText('Bekijken')).toBeNull();
});

test('asks for a new sign-in after a 401', async () => {
  const { device, server } = await createSyncedDevice();
  server.handlers['GET /sync/pull'] = () => buildErrorResponse(401, 'invalid_token');

  await renderApp({ dependencies: device });

  expect(await screen.findByText('Log opnieuw in')).toBeOnTheScreen();
});

test('updates an open screen with what it pulls on foreground', async () => {
  const { device, server, client } = await createSyncedDevice();
  const addListener = jest.spyOn(AppState, 'addEventListener');
  await renderApp({ dependencies: device, url: '/clients' });
  const record = { ...client, name: 'Nieuwe naam', updatedAt: '2026-03-11T00:00:00.000Z' };
  server.handlers['GET /sync/pull'] = () =>
    buildPullResponse({ records: [{ type: 'client', record }] });

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Nieuwe naam')).toBeOnTheScreen();
});

describe('a number conflict', () => {
  async function openNumberConflict({ isCredited = false } = {}) {
    const { device, server, client } = await createSyncedDevice();
    const { id } = addInvoice(device, client);
    if (isCredited) createCreditNote(device, id);
    setPushResults(server, { [id]: NUMBER_CONFLICT });
    await runSync(device);
    setPushResults(server, {});
    await openNotice(device);
    return device;
  }

  test('proposes the next number and shares nothing yet', async () => {
    const device = await openNumberConflict();

    expect(screen.getByText('2026-0002')).toBeOnTheScreen();
    expect(device.shareSheet.sharedFiles).toEqual([]);
  });

  test('shares the renumbered invoice after confirmation', async () => {
    const device = await openNumberConflict();

    await pressButton('Nummer wijzigen en delen');

    expect(screen.getByText('Factuur 2026-0002 delen')).toBeOnTheScreen();
    expect(device.shareSheet.sharedFiles).toMatchObject([
      { name: 'Factuur 2026-0002 Studio Noorderlicht.pdf' },
    ]);
  });

  test('then offers the credit note, which names the new number', async () => {
    const device = await openNumberConflict({ isCredited: true });
    await pressButton('Nummer wijzigen en delen');

    await pressButton('Creditnota 2026-0002 delen');

    expect(device.printer.printedDocuments.at(-1)).toMatchObject({
      name: expect.stringContaining('Creditnota'),
      html: expect.stringContaining('2026-0003'),
    });
  });
});

test('gives a concept the next number after confirmation', async () => {
  const { device, client } = await createSyncedDevice();
  addInvoice(device, client);
  const { id } = addConcept(device, client, { sequence: 1 });
  await openNotice(device);

  await pressButton('Volgende nummer gebruiken');

  expect(getConcept(device.database, id)?.sequence).toBeNull();
});

describe('an entry billed twice', () => {
  async function openDoubleBilling() {
    const { device, server, client } = await createSyncedDevice();
    const record = addInvoice(await copyDevice(device), client, { sequence: 2 });
    addInvoice(device, client);
    await pullRecords(device, server, [{ type: 'invoice', record }]);
    await openNotice(device);
    return record;
  }

  test('leads to a credit note for the later invoice', async () => {
    const laterInvoice = await openDoubleBilling();

    await pressButton('Crediteer 2026-0002');

    expect(screen).toHavePathname(`/invoice/${laterInvoice.id}/credit-note`);
  });

  test('can be dismissed', async () => {
    await openDoubleBilling();

    await pressButton('Laat het zo');
    await pressButton('Verbergen');

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Bekijken')).toBeNull();
  });
});

test('opens a correcting concept for an invoice credited twice', async () => {
  const { device, server, client } = await createSyncedDevice();
  const { id } = addInvoice(device, client);
  const tablet = await copyDevice(device);
  createCreditNote(device, id);
  const creditNote = readTypedRecord(tablet, 'invoice', createCreditNote(tablet, id));
  await pullRecords(device, server, [creditNote]);
  await openNotice(device);

  await pressButton('Correctiefactuur maken');

  expect(screen).toHavePathname(`/concept/${listConcepts(device.database)[0]?.id}`);
});

test('restores an entry that was deleted while another device billed it', async () => {
  const { device, server, client, entry } = await createSyncedDevice();
  const record = addInvoice(await copyDevice(device), client);
  updateRecord(device, 'entry', entry.id, { deleted: true });
  await pullRecords(device, server, [{ type: 'invoice', record }]);
  await openNotice(device);
  expect(screen.getByText('Verwijderd')).toBeOnTheScreen();

  await pressButton('Uren terugzetten');

  expect(getRecord(device.database, 'entry', entry.id)?.deleted).toBe(false);
});

test('pushes a rejected record again on request', async () => {
  const { device, server, entry } = await createSyncedDevice();
  updateRecord(device, 'entry', entry.id, { description: 'Overleg' });
  setPushResults(server, { [entry.id]: REJECTION });
  await runSync(device);
  setPushResults(server, {});
  await openNotice(device);

  await pressButton('Opnieuw proberen');
  await advanceTimers(1000);

  expect(countPendingChanges(device.database)).toBe(0);
});

test('lists several notices', async () => {
  const { device, server, client } = await createSyncedDevice();
  const [first, second] = [addEntry(device, client), addEntry(device, client)];
  setPushResults(server, { [first.id]: REJECTION, [second.id]: REJECTION });
  await runSync(device);

  await openNotice(device);

  expect(screen.getAllByRole('button', { name: /^Niet gesynchroniseerd/ })).toHaveLength(2);
});
