import { addClient, addEntry, addProfile } from '@/__tests__/support/factories';
import { getAccount } from '@/api/account';
import { countPendingChanges } from '@/db/pending-changes';
import { getProfile } from '@/db/profile';
import { getSetting } from '@/db/settings';
import { mergeIntoAccount, replaceWithAccount } from '@/services/account/account-binding';
import { getAccountState } from '@/services/account/account-state';
import { chooseProfile } from '@/services/account/profile-choice';
import { requestCode, verifyCode } from '@/services/account/sign-in';
import { deleteAccount, signOut } from '@/services/account/sign-out';
import { runSync } from '@/services/sync/run-sync';

import {
  buyPro,
  createDevice,
  createSignedInDevice,
  createSyncedPair,
  getSyncedData,
  listAllRecords,
  signIn,
  startEngine,
  syncInTurn,
} from './support/device';
import { createEmail, receiveCode, runManageCommand, waitUntil } from './support/stack';

describe('sign-in', () => {
  test('succeeds with the mailed code', async () => {
    const email = createEmail();

    const device = await createSignedInDevice(email);

    expect(getAccountState(device.database)).toEqual({ status: 'signedIn', email });
  });

  test('refuses another code', async () => {
    const [email, device] = [createEmail(), await createDevice()];
    await requestCode(device, email);
    const otherCode = (await receiveCode(email)) === '000000' ? '000001' : '000000';

    await expect(verifyCode(device, email, otherCode)).rejects.toMatchObject({
      code: 'code_incorrect',
    });
    expect(getAccountState(device.database).status).toBe('signedOut');
  });

  test('renews a token that is a week old', async () => {
    const { phone } = await createSyncedPair();
    const oldToken = phone.tokenStore.token;
    phone.clock.setNow('2026-03-18T09:00:00Z');

    await syncInTurn(phone, phone);

    expect(phone.tokenStore.token).not.toBe(oldToken);
  });

  test.each([
    ['device', 'Nieuwe naam'],
    ['account', 'Van Dalen Advies'],
  ] as const)('gives every device the profile of the %s', async (source, tradeName) => {
    const { email, phone } = await createSyncedPair();
    const device = await createDevice();
    device.clock.setNow('2020-01-01T00:00:00Z');
    addProfile(device, { tradeName: 'Nieuwe naam' });
    await signIn(device, email);
    await runSync(device);

    chooseProfile(device, source);
    await syncInTurn(device, phone);

    expect(getProfile(phone.database)?.tradeName).toBe(tradeName);
    expect(getSyncedData(device)).toEqual(getSyncedData(phone));
  });
});

test('sign-out revokes the token', async () => {
  const { phone } = await createSyncedPair();
  const connection = { serverUrl: phone.serverUrl, token: phone.tokenStore.token! };
  const socket = new phone.WebSocket(`${phone.serverUrl.replace('http', 'ws')}/sync/live`, [
    'notuur.bearer',
    connection.token,
  ]);
  await waitUntil(() => socket.readyState === socket.OPEN);

  await signOut(phone);

  await waitUntil(() => socket.readyState === socket.CLOSED);
  await expect(getAccount(connection)).rejects.toMatchObject({ status: 401 });
});

test('a 401 stops sync until a new sign-in, and keeps the queue', async () => {
  const { email, phone, tablet, client } = await createSyncedPair();
  const entry = addEntry(phone, client);
  phone.tokenStore.token = 'revoked';

  await expect(runSync(phone)).rejects.toMatchObject({ status: 401 });
  expect(getAccountState(phone.database)).toEqual({ status: 'expired', email });

  await signIn(phone, email);
  await syncInTurn(phone, tablet);
  expect(listAllRecords(tablet, 'entry')).toEqual([entry]);
});

describe('a 403', () => {
  test('after a lapse keeps the records and the queue', async () => {
    const email = createEmail();
    const device = await createSignedInDevice(email);
    await runManageCommand('set_pro_until', '2099-01-01T00:00:00Z', email);
    await runSync(device);
    await runManageCommand('set_pro_until', '2020-01-01T00:00:00Z', email);
    addEntry(device, null);

    const { getPhase } = startEngine(device);

    await waitUntil(() => getPhase() === 'proRequired');
    expect(countPendingChanges(device.database)).toBe(1);
    expect(getSetting(device.database, 'accountProUntil')).toMatch(/^2020-01-01/);
  });

  test('ends when the listener submits a purchase', async () => {
    const device = await createSignedInDevice(createEmail());
    addClient(device);
    const { engine } = startEngine(device);

    engine.subscribeToProRequired(() => void buyPro(device));

    await waitUntil(() => getSetting(device.database, 'lastSyncAt'));
    expect(countPendingChanges(device.database)).toBe(0);
  });
});

describe('account deletion', () => {
  test('signs the other device out at once, and both keep their records', async () => {
    const { phone, tablet, client } = await createSyncedPair();
    const { getPhase } = startEngine(tablet);
    await waitUntil(() => getPhase() === 'idle');

    await deleteAccount(phone);

    await waitUntil(() => getAccountState(tablet.database).status === 'expired');
    expect(getAccountState(phone.database).status).toBe('signedOut');
    expect(listAllRecords(phone, 'client')).toEqual([client]);
    expect(listAllRecords(tablet, 'client')).toEqual([client]);
  });

  test('leaves no records on the server', async () => {
    const { email, phone } = await createSyncedPair();
    await deleteAccount(phone);

    const device = await createSignedInDevice(email);
    await buyPro(device);
    await runSync(device);

    expect(getSyncedData(device).records.flat()).toEqual([]);
  });
});

describe('signing in to another account', () => {
  async function switchAccounts() {
    const [own, other] = [await createSyncedPair(), await createSyncedPair()];
    await signOut(own.phone);
    await signIn(own.phone, other.email);
    return { own, other };
  }

  test('merges the records into it', async () => {
    const { own, other } = await switchAccounts();

    mergeIntoAccount(own.phone.database);
    await syncInTurn(own.phone, other.phone);

    expect(listAllRecords(other.phone, 'client')).toHaveLength(2);
    expect(getSyncedData(own.phone)).toEqual(getSyncedData(other.phone));
  });

  test('replaces the records, and deletes none in either account', async () => {
    const { own, other } = await switchAccounts();

    replaceWithAccount(own.phone.database);
    await syncInTurn(own.phone, other.phone, own.tablet);

    expect(listAllRecords(own.phone, 'client')).toEqual([other.client]);
    expect(listAllRecords(own.tablet, 'client')).toEqual([own.client]);
  });
});
