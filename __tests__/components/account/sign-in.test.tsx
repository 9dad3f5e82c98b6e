import { screen } from 'expo-router/testing-library';

import {
  EMAIL,
  enterCode,
  requestCode,
  signIn,
  stubAccountServer,
} from '@/__tests__/support/account';
import { createTestDependencies } from '@/__tests__/support/dependencies';
import { createDevice } from '@/__tests__/support/pro';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { buildErrorResponse, buildPullResponse } from '@/__tests__/support/stub-server';
import { pressButton } from '@/__tests__/support/user-events';
import { getProfile } from '@/db/profile';
import { addSession } from '@/dev/sample-data/account';

async function renderSignIn() {
  const dependencies = await createDevice();
  const server = stubAccountServer({ isPro: true });
  await renderApp({ dependencies, url: '/account' });
  return { dependencies, server };
}

test('a pasted address and code sign in', async () => {
  const { server } = await renderSignIn();

  await requestCode(' Sanne@VanDalen.example ');
  await enterCode('123 456');

  expect(server.listRequests('POST /auth/verify').map(({ body }) => body)).toEqual([
    { email: EMAIL, code: '123456' },
  ]);
  expect(screen.getByLabelText(`Ingelogd als, ${EMAIL}`)).toBeOnTheScreen();
});

test('an invalid address is not sent', async () => {
  const { server } = await renderSignIn();

  await requestCode('sanne@vandalen');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('an unreachable server is explained and keeps the address', async () => {
  const { server } = await renderSignIn();
  server.handlers['POST /auth/request'] = undefined;

  await requestCode();

  expect(screen.getByText(/^De server is niet bereikbaar/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test.each([
  ['40', 'over een minuut'],
  ['1500', 'over 25 minuten'],
  ['3600', 'over 1 uur'],
  ['200000', 'over 3 dagen'],
])('a Retry-After of %s seconds reads "%s"', async (seconds, expectedText) => {
  const { server } = await renderSignIn();
  server.handlers['POST /auth/request'] = () => ({
    ...buildErrorResponse(429, 'throttled'),
    headers: { 'retry-after': seconds },
  });

  await requestCode();

  expect(screen.getByText(new RegExp(expectedText))).toBeOnTheScreen();
});

test.each([
  [400, 'code_incorrect', /^Deze code klopt niet/],
  [400, 'code_expired', /^Deze code is verlopen/],
  [400, 'code_attempts_exceeded', /^Je hebt te vaak een verkeerde code/],
  [429, 'throttled', /^Je hebt dit te vaak geprobeerd/],
  [503, 'service_unavailable', /^De server heeft een storing/],
])('explains a %i %s', async (status, code, expectedText) => {
  const { server } = await renderSignIn();
  server.handlers['POST /auth/verify'] = () => buildErrorResponse(status, code);
  await requestCode();

  await enterCode();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the same code can be retried after a network failure', async () => {
  const { server } = await renderSignIn();
  const acceptCode = server.handlers['POST /auth/verify'];
  server.handlers['POST /auth/verify'] = undefined;
  await requestCode();
  await enterCode();
  server.handlers['POST /auth/verify'] = acceptCode;

  await pressButton('Inloggen');

  expect(screen.getByText('Ingelogd als')).toBeOnTheScreen();
});

test('a new code can be requested after the countdown', async () => {
  const { dependencies, server } = await renderSignIn();
  await requestCode();
  expect(screen.queryByRole('button', { name: 'Stuur een nieuwe code' })).toBeNull();
  dependencies.clock.setNow('2026-03-10T09:00:30Z');
  await advanceTimers(1000);

  await pressButton('Stuur een nieuwe code');

  expect(server.listRequests('POST /auth/request')).toHaveLength(2);
  expect(screen.getByText('Nieuwe code kan over 30 sec.')).toBeOnTheScreen();
});

test('an expired session asks for a sign-in with its address', async () => {
  const dependencies = await createDevice();
  await addSession(dependencies, { isExpired: true });

  await renderApp({ dependencies, url: '/account' });

  expect(screen.getByText('Log opnieuw in')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('signing in from onboarding leads to Uren', async () => {
  const record = getProfile((await createDevice()).database);
  const server = stubAccountServer({ isPro: true });
  server.handlers['GET /sync/pull'] = () =>
    buildPullResponse({ records: [{ type: 'profile', record }] });
  await renderApp({ dependencies: await createTestDependencies() });
  await pressButton(/gebruik Notuur al/);
  await pressButton(/^Inloggen/);

  await signIn();
  await pressButton('Verder');

  expect(screen).toHavePathname('/');
});
