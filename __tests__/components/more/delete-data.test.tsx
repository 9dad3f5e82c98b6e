import { fireEvent, screen } from 'expo-router/testing-library';

import { listItems } from '@/__tests__/support/backup';
import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addInvoice, addProfile } from '@/__tests__/support/factories';
import {
  advanceTimers,
  PHONE_WIDTH,
  renderApp,
  TABLET_WIDTH,
} from '@/__tests__/support/render-app';
import { addSession } from '@/dev/sample-data/account';
import { getProStatus } from '@/services/pro/pro-status';

async function openScreen({ windowWidth = PHONE_WIDTH, isPro = false, isSignedIn = false } = {}) {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  addInvoice(dependencies, addClient(dependencies));
  if (isPro) dependencies.billing.setState('active');
  if (isSignedIn) await addSession(dependencies);
  await renderApp({ dependencies, url: '/more', windowWidth });
  await pressButton('Alle gegevens verwijderen');
  return dependencies;
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(100);
}

async function confirmWith(text: string) {
  fireEvent.changeText(screen.getByLabelText(/^Typ VERWIJDER/), text);
  await pressButton('Alles verwijderen');
}

test.each(['', 'VERWIJD', 'VERWIJDEREN'])('deletes nothing after typing "%s"', async (text) => {
  const dependencies = await openScreen();
  const expectedItems = listItems(dependencies);

  await confirmWith(text);

  expect(listItems(dependencies)).toEqual(expectedItems);
});

test.each(['VERWIJDER', 'verwijder '])('deletes every record after typing "%s"', async (text) => {
  const dependencies = await openScreen();

  await confirmWith(text);

  expect(listItems(dependencies)).toEqual([]);
});

test.each([PHONE_WIDTH, TABLET_WIDTH])('returns to onboarding at width %i', async (windowWidth) => {
  await openScreen({ windowWidth });

  await confirmWith('VERWIJDER');

  expect(screen).toHavePathname('/onboarding');
});

test('offers a backup first', async () => {
  const { shareSheet } = await openScreen();

  await pressButton('Back-up maken');

  expect(shareSheet.sharedFiles).toMatchObject([{ name: 'Notuur back-up 10-03-2026.notuur' }]);
});

test('says nothing of an account when signed out', async () => {
  await openScreen();

  expect(screen.queryByText('Je account blijft bestaan')).toBeNull();
});

test('leads a signed-in user to deleting the account', async () => {
  await openScreen({ isSignedIn: true });
  expect(screen.getByText('Je account blijft bestaan')).toBeOnTheScreen();

  await pressButton('Ook je account verwijderen');

  expect(screen).toHavePathname('/account');
});

test('deletes the token while the records still exist', async () => {
  const dependencies = await openScreen();
  const itemCount = listItems(dependencies).length;
  const itemCountsAtSignOut: number[] = [];
  jest.spyOn(dependencies.tokenStore, 'deleteToken').mockImplementation(async () => {
    itemCountsAtSignOut.push(listItems(dependencies).length);
  });

  await confirmWith('VERWIJDER');

  expect(itemCountsAtSignOut).toEqual([itemCount]);
});

test("the store's subscription stays active", async () => {
  const { database, clock } = await openScreen({ isPro: true });

  await confirmWith('VERWIJDER');

  expect(getProStatus(database, clock.getNow()).isPro).toBe(true);
});

test('says so when deleting fails', async () => {
  const { tokenStore } = await openScreen();
  jest.spyOn(tokenStore, 'deleteToken').mockRejectedValueOnce(new Error('keychain locked'));

  await confirmWith('VERWIJDER');

  expect(screen.getByText(/Niet alles kon worden verwijderd/)).toBeOnTheScreen();
});
