import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import type { FakeBillingState } from '@/dev/fake-billing';
import { calculateLogoHash } from '@/domain/logo-hash';

import { createTestDependencies } from './dependencies';
import { addProfile } from './factories';
import { fillFields } from './form-events';
import { advanceTimers } from './render-app';
import { pressButton } from './render-routes';
import { buildErrorResponse, buildPullResponse, stubServer, SYNC_STATE } from './stub-server';

export const EMAIL = 'sanne@vandalen.example';
export const LOGO = {
  hash: calculateLogoHash('bG9nbw=='),
  mimeType: 'image/png',
  base64: 'bG9nbw==',
} as const;

/** Returns a device with a profile, whose store is in `billingState`. */
export async function createDevice(billingState: FakeBillingState = 'notPurchased') {
  const device = await createTestDependencies();
  addProfile(device);
  device.billing.setState(billingState);
  return device;
}

/** Stubs one account. It answers 403 to a sync until it has Pro, which any proof grants. */
export function stubAccountServer({ isPro }: { isPro: boolean }) {
  const account = { id: 'account', email: EMAIL, proUntil: isPro ? SYNC_STATE.proUntil : null };
  const server = stubServer({
    'POST /auth/request': () => ({ status: 204 }),
    'POST /auth/verify': () => ({ data: { token: 'token', account: { ...account } } }),
    'GET /account': () => ({ data: { ...account } }),
    'DELETE /account': () => ({ status: 204 }),
    'POST /billing/verify': grantPro,
  });
  const acceptPush = server.handlers['POST /sync/push']!;
  const refusal = buildErrorResponse(403, 'pro_required');
  server.handlers['POST /sync/push'] = (request) =>
    account.proUntil ? acceptPush(request) : refusal;
  server.handlers['GET /sync/pull'] = () => (account.proUntil ? buildPullResponse() : refusal);

  function grantPro() {
    account.proUntil = SYNC_STATE.proUntil;
    return { data: { ...account } };
  }

  return { ...server, grantPro };
}

export async function requestCode(email = EMAIL) {
  await fillFields({ 'E-mailadres': email });
  await pressButton('Stuur code');
}

export function enterCode(text = '123456') {
  return fillFields({ 'Code van zes cijfers': text });
}

export async function signIn() {
  await requestCode();
  await enterCode();
  await advanceTimers(1000);
}

/** Call it before rendering. The result brings the app to the foreground. */
export function spyOnAppState() {
  const listeners: ((state: 'active') => void)[] = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.push(listener);
    return { remove: jest.fn() };
  });
  return async function enterForeground() {
    act(() => listeners.forEach((listener) => listener('active')));
    await advanceTimers();
  };
}
