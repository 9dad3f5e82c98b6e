import { act, screen } from 'expo-router/testing-library';

import { signIn, stubAccountServer } from '@/__tests__/support/account';
import { addClient } from '@/__tests__/support/factories';
import { createDevice } from '@/__tests__/support/pro';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { buildErrorResponse } from '@/__tests__/support/stub-server';
import { pressButton } from '@/__tests__/support/user-events';
import { getProfile } from '@/db/profile';
import { useSyncStatusStore } from '@/store/sync-status-store';

const VERIFY_ROUTE = 'POST /billing/verify';

async function renderSignedIn({ isPro = true } = {}) {
  const dependencies = await createDevice();
  const server = stubAccountServer({ isPro });
  await renderApp({ dependencies, url: '/account' });
  await signIn();
  return { dependencies, server };
}

async function renderWithPurchaseInUse() {
  const dependencies = await createDevice('active');
  const server = stubAccountServer({ isPro: false });
  server.handlers[VERIFY_ROUTE] = ({ body }) =>
    body.confirmTransfer ? server.grantPro() : buildErrorResponse(409, 'purchase_in_use');
  await renderApp({ dependencies, url: '/account' });
  await signIn();
  return server;
}

test('"Nu synchroniseren" updates the last sync time', async () => {
  const { dependencies } = await renderSignedIn();
  dependencies.clock.setNow('2026-03-10T13:05:00Z');

  await pressButton('Nu synchroniseren');

  expect(screen.getByLabelText('Laatste synchronisatie, Vandaag om 14:05')).toBeOnTheScreen();
});

test('counts the changes that wait while offline', async () => {
  const { dependencies } = await renderSignedIn();

  act(() => {
    dependencies.network.setOnline(false);
    addClient(dependencies);
  });

  expect(screen.getByText('Je bent offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wachtende wijzigingen, 2')).toBeOnTheScreen();
});

test('shows the progress of a long sync', async () => {
  await renderSignedIn();
  const progress = { direction: 'pull', recordCount: 1000, totalCount: 2650 } as const;

  act(() => useSyncStatusStore.setState({ phase: 'syncing', progress }));

  expect(screen.getByText('1.000 van 2.650 opgehaald')).toBeOnTheScreen();
});

test('buying Pro from the locked state starts sync', async () => {
  await renderSignedIn({ isPro: false });

  await pressButton('Bekijk Notuur Pro');
  await pressButton('Neem Pro');
  await pressButton('Terug');
  await advanceTimers(1000);

  expect(screen.getByText('Alles is bijgewerkt')).toBeOnTheScreen();
});

test('signing in links a purchase made without an account', async () => {
  stubAccountServer({ isPro: false });
  await renderApp({ dependencies: await createDevice('active'), url: '/account' });

  await signIn();

  expect(screen.getByText('Alles is bijgewerkt')).toBeOnTheScreen();
});

test('a 403 submits a proof that the store has gained since', async () => {
  const { dependencies, server } = await renderSignedIn();
  dependencies.billing.setState('active');
  server.handlers['GET /sync/pull'] = () => buildErrorResponse(403, 'pro_required');

  await pressButton('Nu synchroniseren');
  await advanceTimers(60_000);

  expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('a purchase of another account is submitted once, without a transfer', async () => {
  const server = await renderWithPurchaseInUse();

  await advanceTimers(60_000);

  expect(server.listRequests(VERIFY_ROUTE).map(({ body }) => body.confirmTransfer)).toEqual([
    false,
  ]);
  expect(screen.getByText('Pro is niet gekoppeld')).toBeOnTheScreen();
});

test.each([
  ['Verplaatsen', 'Alles is bijgewerkt'],
  ['Annuleren', 'Pro is niet gekoppeld'],
])('answering a restore\'s question with "%s" gives "%s"', async (answer, expectedText) => {
  await renderWithPurchaseInUse();

  await pressButton('Aankoop herstellen');
  await pressButton(answer);
  await advanceTimers(1000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('signing out without Pro deletes the token and keeps the data', async () => {
  const { dependencies } = await renderSignedIn({ isPro: false });

  await pressButton('Uitloggen');
  await pressButton('Uitloggen');

  expect(dependencies.tokenStore.token).toBeNull();
  expect(getProfile(dependencies.database)).toBeDefined();
});

test('deleting the account without Pro explains what stays, and keeps the data', async () => {
  const { dependencies, server } = await renderSignedIn({ isPro: false });

  await pressButton('Account verwijderen');
  expect(screen.getByText('Een Pro-abonnement loopt door')).toBeOnTheScreen();
  await pressButton('Definitief verwijderen');

  expect(server.listRequests('DELETE /account')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Stuur code' })).toBeOnTheScreen();
  expect(getProfile(dependencies.database)).toBeDefined();
});

test('a failed deletion is explained and stays signed in', async () => {
  const { dependencies, server } = await renderSignedIn();
  server.handlers['DELETE /account'] = undefined;

  await pressButton('Account verwijderen');
  await pressButton('Definitief verwijderen');

  expect(screen.getByText(/^De server is niet bereikbaar/)).toBeOnTheScreen();
  expect(dependencies.tokenStore.token).toBe('token');
});
