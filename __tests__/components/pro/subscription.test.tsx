import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { spyOnAppState } from '@/__tests__/support/app-state';
import type { TestDependencies } from '@/__tests__/support/dependencies';
import { createDevice } from '@/__tests__/support/pro';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';
import type { FakeBillingState } from '@/dev/fake-billing';
import { saveSetting } from '@/services/save-setting';

const DAY_MS = 24 * 60 * 60 * 1000;

async function renderPro(
  state?: FakeBillingState,
  prepare?: (device: TestDependencies) => unknown,
) {
  const dependencies = await createDevice(state);
  await prepare?.(dependencies);
  await renderApp({ dependencies, url: '/pro' });
  return dependencies;
}

function queryPurchaseButton() {
  return screen.queryByRole('button', { name: /^Neem Pro/ });
}

async function overrideStatus({ billing }: TestDependencies, fields: object) {
  jest.spyOn(billing, 'getStatus').mockResolvedValue({ ...(await billing.getStatus()), ...fields });
}

test("shows the store's price with its period and the renewal terms", async () => {
  await renderPro();

  expect(screen.getByLabelText(/^Per maand, €\s2,99/)).toBeOnTheScreen();
  expect(screen.getByText(/automatisch verlengd/)).toBeOnTheScreen();
});

test('a purchase activates Pro', async () => {
  await renderPro();

  await pressButton('Neem Pro');

  expect(screen.getByText('Huidige periode tot 09-04-2026')).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeNull();
});

test('a cancelled purchase keeps the offer', async () => {
  const { billing } = await renderPro();
  billing.setNextPurchaseResult('cancels');

  await pressButton('Neem Pro');

  expect(screen.getByText(/^Aankoop geannuleerd/)).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeEnabled();
});

test('a failed purchase is explained and keeps the offer', async () => {
  const { billing } = await renderPro();
  billing.setNextPurchaseResult('fails');

  await pressButton('Neem Pro');
  expect(screen.getByText('De aankoop is niet gelukt')).toBeOnTheScreen();
  await pressButton('Oké');

  expect(queryPurchaseButton()).toBeEnabled();
});

test('a pending payment offers no second purchase', async () => {
  const { billing } = await renderPro();
  billing.setNextPurchaseResult('pends');

  await pressButton('Neem Pro');

  expect(screen.getByText('Je betaling is in behandeling')).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeNull();
});

test('a payment that completed in the background shows on foreground', async () => {
  const enterForeground = spyOnAppState();
  const { billing } = await renderPro('pending');
  billing.setState('active');

  await enterForeground();

  expect(screen.getByText('Je hebt Pro')).toBeOnTheScreen();
});

test('an unreachable store offers a retry', async () => {
  const { billing } = await renderPro('unreachable');
  expect(screen.getByText(/^Geen verbinding met/)).toBeOnTheScreen();
  billing.setState('notPurchased');

  await pressButton('Opnieuw proberen');

  expect(queryPurchaseButton()).toBeEnabled();
});

test('offers no purchase without a price', async () => {
  await renderPro('notPurchased', (device) => overrideStatus(device, { displayPrice: null }));

  expect(screen.getByText(/^De prijs kon niet/)).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeNull();
});

test.each([
  ['restorable', 'Je hebt Pro'],
  ['lapsed', 'Geen abonnement gevonden'],
  ['notPurchased', 'Geen abonnement gevonden'],
  ['unreachable', 'Herstellen is niet gelukt'],
] as const)('restoring in state %s shows "%s"', async (state, expectedText) => {
  await renderPro(state);

  await pressButton('Aankoop herstellen');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Pro through the account offers no purchase', async () => {
  await renderPro('notPurchased', ({ database }) =>
    saveSetting(database, 'accountProUntil', '2026-04-01T10:00:00.000Z'),
  );

  expect(screen.getByText(/^Via je account/)).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeNull();
});

test("does not show Google Play's offline limit as a date", async () => {
  await renderPro('active', (device) =>
    overrideStatus(device, { proof: { store: 'google', token: 'token' } }),
  );

  expect(screen.getByText('Je hebt Pro')).toBeOnTheScreen();
  expect(screen.queryByText(/^Huidige periode/)).toBeNull();
});

test("opens the store's subscription page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderPro('active');

  await pressButton('Abonnement beheren');

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('offers a sign-in for a purchase on another platform', async () => {
  await renderPro();

  await pressButton('Elders al betaald? Log in');

  expect(screen).toHavePathname('/account');
});

test('Pro ends on time while the app is open and the store is unreachable', async () => {
  const { clock } = await renderPro('unreachable', ({ database }) =>
    saveSetting(database, 'storeProUntil', '2026-03-11T09:00:00.000Z'),
  );
  expect(screen.getByText('Je hebt Pro')).toBeOnTheScreen();

  clock.setNow('2026-03-11T09:00:00.000Z');
  await advanceTimers(DAY_MS);

  expect(screen.getByText('Je Pro is verlopen')).toBeOnTheScreen();
});
