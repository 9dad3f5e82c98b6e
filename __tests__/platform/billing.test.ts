import { requireBillingModule } from '@/modules/notuur-billing';
import { createBilling } from '@/platform/billing';

jest.mock('@/modules/notuur-billing');

const clock = { getNow: () => new Date('2026-03-10T12:00:00Z') };
const googleEntitlement = { subscription: { store: 'google', token: 'abc' }, isPending: false };

function createAdapter(overrides = {}) {
  jest.mocked(requireBillingModule).mockReturnValue({
    getManagementUrl: () => 'https://store.example/subscriptions',
    getDisplayPrice: async () => '€ 2,99',
    getEntitlement: async () => ({ isPending: false }),
    purchase: async () => 'purchased',
    restore: async () => ({ isPending: false }),
    ...overrides,
  });
  return createBilling(clock);
}

afterEach(() => jest.useRealTimers());

test('reports no period and no proof without a subscription', async () => {
  const status = await createAdapter().getStatus();

  expect(status).toMatchObject({ proUntil: null, proof: null });
});

test("converts Apple's accessEndTime to an ISO timestamp", async () => {
  const subscription = { store: 'apple', token: 'jws', accessEndTime: Date.UTC(2026, 3, 1) };
  const billing = createAdapter({ getEntitlement: async () => ({ subscription }) });

  expect((await billing.getStatus()).proUntil).toBe('2026-04-01T00:00:00.000Z');
});

test('limits the proof to the store and the token', async () => {
  const subscription = { store: 'apple', token: 'jws', accessEndTime: 0 };
  const billing = createAdapter({ getEntitlement: async () => ({ subscription }) });

  expect((await billing.getStatus()).proof).toEqual({ store: 'apple', token: 'jws' });
});

test('grants seven days for a Google subscription', async () => {
  const billing = createAdapter({ getEntitlement: async () => googleEntitlement });

  expect((await billing.getStatus()).proUntil).toBe('2026-03-17T12:00:00.000Z');
});

test('keeps the entitlement when the price fails to load', async () => {
  const billing = createAdapter({
    getEntitlement: async () => googleEntitlement,
    getDisplayPrice: () => Promise.reject(new Error('offline')),
  });

  expect(await billing.getStatus()).toMatchObject({ displayPrice: null, proof: { token: 'abc' } });
});

test('omits a price that exceeds the timeout', async () => {
  jest.useFakeTimers();
  const status = createAdapter({ getDisplayPrice: () => new Promise(() => {}) }).getStatus();

  await jest.advanceTimersByTimeAsync(5000);

  expect((await status).displayPrice).toBeNull();
});

test('rejects when the entitlement fails to load', async () => {
  const billing = createAdapter({ getEntitlement: () => Promise.reject(new Error('offline')) });

  await expect(billing.getStatus()).rejects.toThrow('offline');
});

test('builds the restored status from the refreshed entitlement', async () => {
  const billing = createAdapter({ restore: async () => googleEntitlement });

  expect((await billing.restore()).proof).toEqual({ store: 'google', token: 'abc' });
});

test.each(['getStatus', 'purchase', 'restore'] as const)(
  '%s rejects in a binary without the native module',
  async (method) => {
    jest
      .mocked(requireBillingModule)
      .mockImplementation(jest.requireActual('@/modules/notuur-billing').requireBillingModule);

    await expect(createBilling(clock)[method]()).rejects.toThrow('NotuurBilling');
  },
);
