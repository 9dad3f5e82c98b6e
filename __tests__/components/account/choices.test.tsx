import { screen } from 'expo-router/testing-library';

import { signIn, stubAccountServer } from '@/__tests__/support/account';
import { createDevice } from '@/__tests__/support/pro';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { buildPullResponse } from '@/__tests__/support/stub-server';
import { pressButton, pressRadio } from '@/__tests__/support/user-events';
import { getProfile } from '@/db/profile';
import { saveSetting } from '@/services/save-setting';

async function renderProfileChoice() {
  const dependencies = await createDevice();
  const record = { ...getProfile(dependencies.database), tradeName: 'Sanne van Dalen' };
  const server = stubAccountServer({ isPro: true });
  server.handlers['GET /sync/pull'] = ({ params }) =>
    buildPullResponse({ records: params.since ? [] : [{ type: 'profile', record }] });
  await renderApp({ dependencies, url: '/account' });
  await signIn();
  return dependencies;
}

async function renderAccountChoice() {
  const dependencies = await createDevice();
  const binding = { accountId: 'previous', email: 'sanne@oud.example', isProfileSettled: true };
  saveSetting(dependencies.database, 'accountBinding', binding);
  const server = stubAccountServer({ isPro: true });
  await renderApp({ dependencies, url: '/account' });
  await signIn();
  return { dependencies, server };
}

async function startReplacing() {
  await pressRadio(/^Vervangen/);
  await pressButton('Vervangen');
}

test('the profile choice shows only the fields that differ', async () => {
  await renderProfileChoice();

  expect(screen.getByLabelText('Handelsnaam, Sanne van Dalen')).toBeOnTheScreen();
  expect(screen.queryByText('IBAN')).toBeNull();
});

test.each([
  ['Van je account', 'Sanne van Dalen'],
  ['Van dit apparaat', 'Van Dalen Advies'],
])('choosing "%s" keeps the name %s', async (option, expectedName) => {
  const { database } = await renderProfileChoice();

  await pressRadio(option);
  await pressButton('Deze gegevens gebruiken');

  expect(getProfile(database)?.tradeName).toBe(expectedName);
});

test('merging pushes the local records', async () => {
  const { server } = await renderAccountChoice();

  await pressButton('Samenvoegen');
  await advanceTimers(1000);

  expect(server.listRequests('POST /sync/push')[0]?.body.records).toMatchObject([
    { type: 'profile' },
  ]);
});

test('cancelling signs out and pushes nothing', async () => {
  const { dependencies, server } = await renderAccountChoice();

  await pressButton('Annuleren en uitloggen');

  expect(dependencies.tokenStore.token).toBeNull();
  expect(server.listRequests('POST /sync/push')).toEqual([]);
});

test('replacing shares a backup before it deletes the local records', async () => {
  const { dependencies } = await renderAccountChoice();
  await startReplacing();

  await pressButton('Back-up maken');
  await advanceTimers(1000);
  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
  await pressButton('Ja, vervangen');

  expect(getProfile(dependencies.database)).toBeUndefined();
});

test('a failed backup stops the replacement', async () => {
  const { dependencies } = await renderAccountChoice();
  jest.spyOn(dependencies.shareSheet, 'shareFile').mockRejectedValueOnce(new Error('No space.'));
  await startReplacing();

  await pressButton('Back-up maken');
  await advanceTimers(1000);
  await pressButton('Oké');

  expect(screen.getByText('Je wisselt van account')).toBeOnTheScreen();
  expect(getProfile(dependencies.database)).toBeDefined();
});
