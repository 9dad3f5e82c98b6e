import { buildErrorResponse, stubServer } from '@/__tests__/support/stub-server';
import { getAccount } from '@/api/account';

const connection = { serverUrl: 'http://127.0.0.1:8000', token: 'secret' };

test('sends the token as a bearer token', async () => {
  const server = stubServer({ 'GET /account': () => ({ data: {} }) });

  await getAccount(connection);

  expect(server.requests[0]?.authorization).toBe('Bearer secret');
});

test.each([
  ['no response', undefined, { code: 'unreachable', status: null }],
  ['an error body', buildErrorResponse(403, 'pro_required'), { code: 'pro_required', status: 403 }],
  ["a proxy's page", { status: 502, data: '<html>' }, { code: 'unexpected_response', status: 502 }],
  [
    'a Retry-After header',
    { ...buildErrorResponse(429, 'throttled'), headers: { 'retry-after': '90' } },
    { code: 'throttled', retryAfterSeconds: 90 },
  ],
])('converts %s to an ApiError', async (_, response, expectedError) => {
  stubServer({ 'GET /account': response && (() => response) });

  await expect(getAccount(connection)).rejects.toMatchObject(expectedError);
});
