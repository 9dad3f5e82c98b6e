import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { DEFAULT_NOW } from '@/__tests__/support/dependencies';
import { getErrorCode } from '@/api/errors';
import { countPendingChanges } from '@/db/pending-changes';
import { renumberInvoice } from '@/services/sync/renumbering';
import { runSync } from '@/services/sync/run-sync';
import type { Invoice } from '@/types/invoice';
import type { TimeEntry } from '@/types/records';

import {
  createSignedInDevice,
  createSyncedPair,
  type Device,
  getSqlJsDatabase,
  listAllRecords,
  syncInTurn,
} from './device';
import { startLossyProxy } from './lossy-proxy';
import { createRandom } from '@/dev/random';
import { editQueuedEntry, EDITS, getNumberConflicts } from './random-edits';
import { backUpServer, stack } from './stack';

const STEP_COUNT = 120;
const MAX_SETTLING_ROUND_COUNT = 30;
const MAX_CLOCK_SKEW_MS = 60 * 60 * 1000;
const LOSS_PERCENTAGE = 10;

/** Continues from the bytes of the database, as a new process does. */
async function restartDevice(device: Device) {
  const client = getSqlJsDatabase(device);
  const bytes = client.export();
  client.close();
  device.database = drizzle(new (await initSqlJs()).Database(bytes));
}

/** Lets three devices edit and sync at random on a bad network, and then on a good one. */
export async function simulateDevices(
  seed: number,
  { restoresServer }: { restoresServer: boolean },
) {
  const random = createRandom(seed);
  const { email, phone, tablet } = await createSyncedPair();
  const devices = [phone, tablet, await createSignedInDevice(email)];
  await syncInTurn(...devices);

  // Every version that a device ever held, by id, in the order of their appearance.
  const invoiceVersions = new Map<string, Invoice[]>();
  const entryVersions = new Map<string, TimeEntry[]>();
  const offlineDevices = new Set<Device>();
  const syncingDevices: Device[] = [];
  let elapsedMs = 0;

  for (const device of devices) {
    const startTime = Date.parse(DEFAULT_NOW) + random.drawInteger(MAX_CLOCK_SKEW_MS);
    device.clock = { ...device.clock, getNow: () => new Date(startTime + elapsedMs) };
    device.createId = random.drawId;
  }

  function recordVersions<T extends { id: string }>(versions: Map<string, T[]>, records: T[]) {
    for (const record of records)
      versions.set(record.id, [...(versions.get(record.id) ?? []), record]);
  }

  function editDevice(device: Device, edit: () => void) {
    elapsedMs += 1 + random.drawInteger(60_000);
    edit();
    recordVersions(invoiceVersions, listAllRecords(device, 'invoice'));
    recordVersions(entryVersions, listAllRecords(device, 'entry'));
  }

  function applyRandomEdit(device: Device) {
    editDevice(device, () => random.drawItem(EDITS)!(device, random));
  }

  async function attemptSync(device: Device) {
    if (offlineDevices.has(device) || syncingDevices.includes(device)) return;
    syncingDevices.push(device);
    try {
      await runSync(device);
    } catch (error) {
      if (getErrorCode(error) !== 'unreachable') throw error;
      // The run stopped halfway, and so does the process.
      if (random.drawChance(50)) await restartDevice(device);
    } finally {
      syncingDevices.pop();
    }
  }

  const proxy = await startLossyProxy({
    dropsRequest: () => random.drawChance(LOSS_PERCENTAGE),
    async dropsResponse() {
      // While a response is under way, its user edits on and another device syncs.
      const device = syncingDevices.at(-1)!;
      if (random.drawChance(25)) applyRandomEdit(device);
      if (random.drawChance(25)) editDevice(device, () => editQueuedEntry(device, random));
      if (random.drawChance(10)) await attemptSync(random.drawItem(devices)!);
      return random.drawChance(LOSS_PERCENTAGE);
    },
  });
  devices.forEach((device) => (device.serverUrl = proxy.url));

  try {
    let restoreServer: (() => Promise<void>) | undefined;
    for (let step = 0; step < STEP_COUNT; step += 1) {
      if (restoresServer && step === STEP_COUNT / 3) restoreServer = await backUpServer(email);
      if (step === (STEP_COUNT * 2) / 3) await restoreServer?.();

      const device = random.drawItem(devices)!;
      if (random.drawChance(10) && !offlineDevices.delete(device)) offlineDevices.add(device);
      if (random.drawChance(35)) await attemptSync(device);
      else applyRandomEdit(device);
    }
  } finally {
    proxy.stop();
  }

  devices.forEach((device) => (device.serverUrl = stack.serverUrl));
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    for (const device of devices) {
      await runSync(device);
      editDevice(device, () =>
        getNumberConflicts(device).forEach(({ id }) => renumberInvoice(device, id)),
      );
    }
    if (devices.every((device) => countPendingChanges(device.database) === 0)) break;
  }

  // A new device holds exactly what the server has.
  const newDevice = await createSignedInDevice(email);
  await syncInTurn(...devices, newDevice);
  return { devices, newDevice, invoiceVersions, entryVersions };
}
