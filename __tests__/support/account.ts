import { advanceTimers } from './render-app';
import { buildErrorResponse, buildPullResponse, stubServer, SYNC_STATE } from './stub-server';
import { fillFields, pressButton } from './user-events';

export const EMAIL = 'sanne@vandalen.example';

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
