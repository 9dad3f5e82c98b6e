import { addDays } from 'date-fns';

import {
  type NativeEntitlement,
  type NotuurBillingModule,
  requireBillingModule,
} from '@/modules/notuur-billing';
import type { Billing, BillingStatus } from '@/types/billing';
import type { Clock } from '@/types/platform';
import type { IsoTimestamp } from '@/types/records';

/** The subscription's id in both stores, and the server's `BILLING_PRODUCT_ID`. */
const PRODUCT_ID = 'nl.notuur.app.pro';

/**
 * Google's client reports no expiry time. Each status check that finds the subscription grants this
 * many days: enough for a week offline, and a bound on what a lapsed subscriber keeps. A check that
 * no longer finds the subscription ends Pro at once.
 */
const GOOGLE_OFFLINE_DAYS = 7;

/** The price needs the network and the entitlement does not, so a slow price is left out. */
const PRICE_TIMEOUT_MS = 5000;

async function loadDisplayPrice(nativeModule: NotuurBillingModule): Promise<string | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), PRICE_TIMEOUT_MS);
  });
  const price = nativeModule.getDisplayPrice(PRODUCT_ID).catch(() => null);
  return Promise.race([price, timeout]).finally(() => clearTimeout(timer));
}

function calculateProUntil({ subscription }: NativeEntitlement, now: Date): IsoTimestamp | null {
  if (!subscription) return null;
  return subscription.store === 'apple'
    ? new Date(subscription.accessEndTime).toISOString()
    : addDays(now, GOOGLE_OFFLINE_DAYS).toISOString();
}

export function createBilling(clock: Clock = { getNow: () => new Date() }): Billing {
  async function loadStatus(method: 'getEntitlement' | 'restore'): Promise<BillingStatus> {
    const nativeModule = requireBillingModule();
    const [entitlement, displayPrice] = await Promise.all([
      nativeModule[method](PRODUCT_ID),
      loadDisplayPrice(nativeModule),
    ]);
    const { subscription, isPending } = entitlement;
    return {
      displayPrice,
      proUntil: calculateProUntil(entitlement, clock.getNow()),
      isPending,
      proof: subscription ? { store: subscription.store, token: subscription.token } : null,
      managementUrl: nativeModule.getManagementUrl(PRODUCT_ID),
    };
  }

  return {
    getStatus: () => loadStatus('getEntitlement'),
    purchase: async () => requireBillingModule().purchase(PRODUCT_ID),
    restore: () => loadStatus('restore'),
  };
}
