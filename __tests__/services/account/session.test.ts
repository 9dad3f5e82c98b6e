import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { addEntry, addProfile } from '@/__tests__/support/factories';
import { buildErrorResponse, buildPullResponse, stubServer } from '@/__tests__/support/stub-server';
import {
  createSyncedDevice,
  listPushedRecords,
  pullRecords,
} from '@/__tests__/support/sync-fixtures';
import { countPendingChanges } from '@/db/pending-changes';
import { countRecords } from '@/db/records';
import { getSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import { deleteRecordRows, deleteSettingRows } from '@/db/wipe';
import { mergeIntoAccount, replaceWithAccount } from '@/services/account/account-binding';
import { getAccountState } from '@/services/account/account-state';
import { SessionEndedError } from '@/services/account/session';
import { verifyCode } from '@/services/account/sign-in';
import { deleteAccount, signOut } from '@/services/account/sign-out';
import { runSync } from '@/services/sync/run-sync';

async function signIn(device: TestDependencies, server: ReturnType<typeof stubServer>) {
  const account = { id: 'other-account', email: 'ander@example.com', proUntil: null };
  server.handlers['POST /auth/verify'] = () => ({ data: { token: 'other-token', account } });
  await verifyCode(device, account.email, '123456');
}

function deleteAllData({ database }: TestDependencies) {
  runTransaction(database, () => {
    deleteRecordRows(database);
    deleteSettingRows(database);
  });
}

test('sign-out works without the server, and keeps the records and the queue', async () => {
  const { device, client } = await createSyncedDevice();
  addEntry(device, client);

  await signOut(device);

  expect(device.tokenStore.token).toBeNull();
  expect([countRecords(device.database, 'entry'), countPendingChanges(device.database)]).toEqual([
    2, 1,
  ]);
});

test('a failed account deletion leaves the user signed in', async () => {
  const { device } = await createSyncedDevice();

  await expect(deleteAccount(device)).rejects.toMatchObject({ code: 'unreachable' });

  expect(getAccountState(device.database).status).toBe('signedIn');
});

test('a session without its token expires', async () => {
  const { device } = await createSyncedDevice();
  device.tokenStore.token = null;

  await expect(runSync(device)).rejects.toMatchObject({ status: 401 });

  expect(getAccountState(device.database).status).toBe('expired');
});

test.each([
  ['a sign-out', signOut],
  ['deleting all data', deleteAllData],
  ['an account switch', signIn],
])('a run writes nothing after %s', async (_, endSession) => {
  const { device, server, entry } = await createSyncedDevice();
  let expectedCount = 0;
  server.handlers['GET /sync/pull'] = async () => {
    await endSession(device, server);
    expectedCount = countRecords(device.database, 'entry');
    const records = [{ type: 'entry', record: { ...entry, id: 'pulled' } }];
    return buildPullResponse({ records, cursor: 'next' });
  };

  await expect(runSync(device)).rejects.toThrow(SessionEndedError);

  expect(countRecords(device.database, 'entry')).toBe(expectedCount);
  expect(getSetting(device.database, 'syncCursor')).not.toBe('next');
});

test("an old session's 401 does not expire the new session", async () => {
  const { device, server } = await createSyncedDevice();
  server.handlers['GET /sync/pull'] = async () => {
    await signIn(device, server);
    return buildErrorResponse(401, 'invalid_token');
  };

  await expect(runSync(device)).rejects.toMatchObject({ status: 401 });

  expect(getSetting(device.database, 'session')?.isExpired).toBe(false);
});

describe('signing in to another account', () => {
  test('syncs nothing before the user has chosen', async () => {
    const { device, server, client } = await createSyncedDevice();
    addEntry(device, client);
    await signIn(device, server);

    await runSync(device);

    expect(getAccountState(device.database).status).toBe('accountChoice');
    expect(server.requests.map(({ route }) => route)).toEqual(['POST /auth/verify']);
  });

  test('deletes nothing when the choice was already made', async () => {
    const { device, server } = await createSyncedDevice();
    await signIn(device, server);
    mergeIntoAccount(device.database);

    replaceWithAccount(device.database);

    expect(countRecords(device.database, 'entry')).toBe(1);
  });
});

describe('the first sync', () => {
  async function pullProfile(accountTradeName: string) {
    const [device, server] = [await createTestDependencies(), stubServer()];
    const profile = addProfile(device, { tradeName: 'Apparaat' });
    addEntry(device, null);
    await signIn(device, server);
    const record = {
      ...profile,
      tradeName: accountTradeName,
      updatedAt: '2020-01-01T00:00:00.000Z',
    };
    await pullRecords(device, server, [{ type: 'profile', record }]);
    return { device, server };
  }

  test('pushes nothing, on later runs too, while two profiles await a choice', async () => {
    const { device, server } = await pullProfile('Account');

    await runSync(device);

    expect(getAccountState(device.database).status).toBe('profileChoice');
    expect(listPushedRecords(server)).toEqual([]);
  });

  test('asks nothing when both profiles are equal', async () => {
    const { device } = await pullProfile('Apparaat');

    expect(getAccountState(device.database).status).toBe('signedIn');
    expect(countPendingChanges(device.database)).toBe(0);
  });
});
