import { type Connection, type Schemas, sendRequest } from './request';

// The server waits up to 30 seconds for each of its two calls to the store.
const PURCHASE_TIMEOUT_MS = 65_000;

export function requestCode(connection: Connection, data: Schemas['SignInRequest']): Promise<void> {
  return sendRequest(connection, { method: 'POST', url: '/auth/request', data });
}

export function verifyCode(
  connection: Connection,
  data: Schemas['VerificationRequest'],
): Promise<Schemas['Session']> {
  return sendRequest(connection, { method: 'POST', url: '/auth/verify', data });
}

export function renewToken(connection: Connection): Promise<Schemas['Session']> {
  return sendRequest(connection, { method: 'POST', url: '/auth/renew' });
}

export function revokeSession(connection: Connection): Promise<void> {
  return sendRequest(connection, { method: 'POST', url: '/auth/sign-out' });
}

export function getAccount(connection: Connection): Promise<Schemas['Account']> {
  return sendRequest(connection, { method: 'GET', url: '/account' });
}

export function deleteAccount(connection: Connection): Promise<void> {
  return sendRequest(connection, { method: 'DELETE', url: '/account' });
}

export function verifyPurchase(
  connection: Connection,
  data: Schemas['PurchaseProofRequest'],
): Promise<Schemas['Account']> {
  return sendRequest(connection, {
    method: 'POST',
    url: '/billing/verify',
    data,
    timeout: PURCHASE_TIMEOUT_MS,
  });
}
