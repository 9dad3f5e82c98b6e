import { createTestDependencies } from '@/__tests__/support/dependencies';
import { buildErrorResponse, stubServer, SYNC_STATE } from '@/__tests__/support/stub-server';
import { addSession } from '@/dev/sample-data/account';
import { ProEngine } from '@/services/pro/pro-engine';
import { getProStatus } from '@/services/pro/pro-status';
import type { BillingStatus } from '@/types/billing';

const VERIFY_ROUTE = 'POST /billing/verify';

async function createEngine() {
  const device = await createTestDependencies();
  const server = stubServer({
    [VERIFY_ROUTE]: () => ({ data: { proUntil: SYNC_STATE.proUntil } }),
  });
  return {
    device,
    server,
    engine: new ProEngine(device, () => undefined),
    getStatus: () => getProStatus(device.database, device.clock.getNow()),
  };
}

async function createSignedInEngine() {
  const result = await createEngine();
  result.device.billing.setState('active');
  await addSession(result.device);
  return result;
}

test('Pro holds while the store is unreachable', async () => {
  const { device, engine, getStatus } = await createEngine();
  await engine.purchase();
  device.billing.setState('unreachable');

  await engine.refresh();

  expect(getStatus().isPro).toBe(true);
});

test('a subscription that the store no longer reports has lapsed', async () => {
  const { device, engine, getStatus } = await createEngine();
  await engine.purchase();
  device.billing.setState('notPurchased');

  await engine.refresh();

  expect(getStatus()).toMatchObject({ isPro: false, hasLapsed: true });
});

test('a slow check from before a purchase does not undo it', async () => {
  const { device, engine, getStatus } = await createEngine();
  const staleStatus = await device.billing.getStatus();
  let resolveCheck: (status: BillingStatus) => void = () => undefined;
  jest
    .spyOn(device.billing, 'getStatus')
    .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
  const slowRefresh = engine.refresh();
  await engine.purchase();

  resolveCheck(staleStatus);
  await slowRefresh;

  expect(getStatus().isPro).toBe(true);
});

test('a purchase whose status check fails is unconfirmed', async () => {
  const { device, engine } = await createEngine();
  jest.spyOn(device.billing, 'getStatus').mockRejectedValueOnce(new Error('Timeout.'));

  expect(await engine.purchase()).toBe('unconfirmed');
});

test('sends nothing without an account', async () => {
  const { engine, server } = await createEngine();

  await engine.purchase();
  await engine.refresh();

  expect(server.requests).toEqual([]);
});

test('overlapping refreshes submit a proof once', async () => {
  const { engine, server } = await createSignedInEngine();

  await Promise.all([engine.refresh(), engine.refresh()]);

  expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('submits the changed proof of a renewal', async () => {
  const { device, engine, server } = await createSignedInEngine();
  await engine.refresh();
  device.clock.setNow('2026-04-09T09:00:00Z');
  device.billing.setState('active');

  await engine.refresh();

  expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(2);
});

test('submits the same proof again after a new sign-in', async () => {
  const { device, engine, server } = await createSignedInEngine();
  await engine.refresh();
  await addSession(device);

  await engine.refresh();

  expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(2);
});

test.each([
  [503, 'store_unavailable', 2],
  [429, 'throttled', 2],
  [409, 'purchase_in_use', 1],
  [422, 'invalid_purchase', 1],
])('with a %i %s, two refreshes make %i requests', async (status, code, expectedCount) => {
  const { engine, server } = await createSignedInEngine();
  server.handlers[VERIFY_ROUTE] = () => buildErrorResponse(status, code);

  await engine.refresh();
  await engine.refresh();

  expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(expectedCount);
});
