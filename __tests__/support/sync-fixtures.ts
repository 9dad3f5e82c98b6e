import { randomUUID } from 'node:crypto';

import { getRecord, listRecordPage, storeRecords } from '@/db/records';
import { addSession } from '@/dev/sample-data/account';
import { runSync } from '@/services/sync/run-sync';
import { RECORD_TYPES, type RecordType, type TypedRecord } from '@/types/sync-record';

import { createTestDependencies, type TestDependencies } from './dependencies';
import { addClient, addEntry, addProfile } from './factories';
import { buildPullResponse, stubServer, SYNC_STATE } from './stub-server';

type StubServer = ReturnType<typeof stubServer>;

/** Returns a signed-in device that has synced a profile, a client and an entry. */
export async function createSyncedDevice() {
  const device = await createTestDependencies();
  const server = stubServer();
  addProfile(device);
  const client = addClient(device);
  const entry = addEntry(device, client);
  await addSession(device);
  await runSync(device);
  server.requests.length = 0;
  return { device, server, client, entry };
}

/** Returns another device with the same records, whose clock is an hour ahead. */
export async function copyDevice({ database }: TestDependencies) {
  const copy = await createTestDependencies({ now: '2026-03-10T10:00:00Z' });
  for (const type of RECORD_TYPES) {
    storeRecords(copy.database, type, listRecordPage(database, type, { afterId: '', limit: 1000 }));
  }
  return copy;
}

export function readTypedRecord({ database }: TestDependencies, type: RecordType, id: string) {
  return { type, record: getRecord(database, type, id) } as TypedRecord;
}

/** Runs a sync whose pull brings `records`. */
export async function pullRecords(
  device: TestDependencies,
  server: StubServer,
  records: TypedRecord[],
) {
  server.handlers['GET /sync/pull'] = () => buildPullResponse({ records });
  await runSync(device);
  server.handlers['GET /sync/pull'] = () => buildPullResponse();
}

/** Makes the server answer each pushed record with its result in `resultsById`, or accept it. */
export function setPushResults(server: StubServer, resultsById: Record<string, unknown>) {
  server.handlers['POST /sync/push'] = ({ body }) => ({
    data: {
      ...SYNC_STATE,
      results: body.records.map(
        ({ record }: TypedRecord) => resultsById[record.id] ?? { outcome: 'accepted' },
      ),
    },
  });
}

export function listPushedRecords(server: StubServer): TypedRecord[] {
  return server.listRequests('POST /sync/push').flatMap(({ body }) => body.records);
}

export const NUMBER_CONFLICT = { outcome: 'numberConflict', conflictingInvoiceId: randomUUID() };
export const REJECTION = { outcome: 'rejected', code: 'invalid', attr: 'date' };
