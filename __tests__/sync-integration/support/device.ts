import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import axios from 'axios';
import type { Database as SqlJsDatabase } from 'sql.js';
import { WebSocket } from 'ws';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addProfile } from '@/__tests__/support/factories';
import { listCounters } from '@/db/counters';
import { listRecordPage } from '@/db/records';
import { submitPurchaseProof } from '@/services/account/purchase-proof';
import { requestCode, verifyCode } from '@/services/account/sign-in';
import { runSync } from '@/services/sync/run-sync';
import { SyncEngine } from '@/services/sync/sync-engine';
import type { SyncStatus } from '@/types/sync';
import { RECORD_TYPES, type RecordType } from '@/types/sync-record';

import { createEmail, receiveCode, stack } from './stack';

// While a test blocks the event loop, Node misses that the server closed an idle connection.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

export async function createDevice() {
  return { ...(await createTestDependencies()), serverUrl: stack.serverUrl, WebSocket };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

export function getSqlJsDatabase(device: Device): SqlJsDatabase {
  return Reflect.get(device.database, 'session').client;
}

export async function signIn(device: Device, email: string) {
  await requestCode(device, email);
  await verifyCode(device, email, await receiveCode(email));
}

/** Buys Pro in the fake store, which the stack's verifier accepts. */
export function buyPro(device: Device) {
  const token = `fake/${randomUUID()}/2099-01-01T00:00:00.000Z`;
  return submitPurchaseProof(device, { store: 'apple', token });
}

export async function createSignedInDevice(email: string) {
  const device = await createDevice();
  await signIn(device, email);
  return device;
}

export async function syncInTurn(...devices: Device[]) {
  for (const device of devices) await runSync(device);
}

/** Returns two synced devices of one Pro account that has a profile and a client. */
export async function createSyncedPair() {
  const email = createEmail();
  const phone = await createSignedInDevice(email);
  const tablet = await createSignedInDevice(email);
  await buyPro(phone);
  addProfile(phone);
  const client = addClient(phone);
  await syncInTurn(phone, tablet);
  return { email, phone, tablet, client };
}

export function listAllRecords<T extends RecordType>(device: Device, type: T) {
  return listRecordPage(device.database, type, { afterId: '', limit: Number.MAX_SAFE_INTEGER });
}

/** Returns everything that must be equal on all devices after a sync. */
export function getSyncedData(device: Device) {
  return {
    records: RECORD_TYPES.map((type) => listAllRecords(device, type)),
    counters: listCounters(device.database),
  };
}

const stopFunctions: (() => void)[] = [];

export function startEngine(device: Device) {
  const statuses: SyncStatus[] = [];
  const engine = new SyncEngine(device, (status) => statuses.push(status));
  stopFunctions.push(engine.start());
  return { engine, getPhase: () => statuses.at(-1)?.phase };
}

afterEach(() => stopFunctions.splice(0).forEach((stopEngine) => stopEngine()));
