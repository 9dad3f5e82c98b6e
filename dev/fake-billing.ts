import { addDays } from 'date-fns';

import type { Billing, BillingStatus, PurchaseOutcome } from '@/types/billing';
import type { Clock } from '@/types/platform';

export const FAKE_BILLING_STATES = [
  'notPurchased',
  'active',
  'lapsed',
  'pending',
  'unreachable',
  'restorable',
] as const;
export type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

export const FAKE_PURCHASE_RESULTS = ['succeeds', 'pends', 'cancels', 'fails', 'hangs'] as const;
export type FakePurchaseResult = (typeof FAKE_PURCHASE_RESULTS)[number];

export interface FakeBillingOptions {
  clock?: Clock;
  state?: FakeBillingState;
  /** Fakes with the same `purchaseId` act as devices of one store account. Random by default. */
  purchaseId?: string;
}

export interface FakeBilling extends Billing {
  getState(): FakeBillingState;
  setState(state: FakeBillingState): void;
  /** Applies to one call of `purchase`; later calls succeed again. */
  setNextPurchaseResult(result: FakePurchaseResult): void;
}

const PERIOD_DAYS = 30;

export function createFakeBilling({
  clock = { getNow: () => new Date() },
  state: initialState = 'notPurchased',
  purchaseId = Math.random().toString(36).slice(2),
}: FakeBillingOptions = {}): FakeBilling {
  let state: FakeBillingState;
  let expiresAt: string | null;
  let nextPurchaseResult: FakePurchaseResult = 'succeeds';

  // The expiry is fixed here, so that advancing the clock lets an active subscription lapse.
  function setState(nextState: FakeBillingState): void {
    state = nextState;
    expiresAt = null;
    if (state === 'active') expiresAt = addDays(clock.getNow(), PERIOD_DAYS).toISOString();
    if (state === 'lapsed') expiresAt = addDays(clock.getNow(), -1).toISOString();
  }

  function assertReachable(): void {
    if (state === 'unreachable') throw new Error('The fake store is in state "unreachable".');
  }

  async function getStatus(): Promise<BillingStatus> {
    assertReachable();
    return {
      displayPrice: '€\u00a02,99',
      proUntil: expiresAt,
      isPending: state === 'pending',
      // server/dev/fake_verifier.py parses this token format.
      proof: expiresAt ? { store: 'apple', token: `fake/${purchaseId}/${expiresAt}` } : null,
      managementUrl: 'https://apps.apple.com/account/subscriptions',
    };
  }

  async function purchase(): Promise<PurchaseOutcome> {
    assertReachable();
    const result = nextPurchaseResult;
    nextPurchaseResult = 'succeeds';
    switch (result) {
      case 'succeeds':
        setState('active');
        return 'purchased';
      case 'pends':
        setState('pending');
        return 'pending';
      case 'cancels':
        return 'cancelled';
      case 'fails':
        throw new Error('The fake store declined the purchase.');
      case 'hangs':
        return new Promise(() => undefined);
    }
  }

  setState(initialState);

  return {
    getStatus,
    purchase,
    restore: () => {
      if (state === 'restorable') setState('active');
      return getStatus();
    },
    getState: () => state,
    setState,
    setNextPurchaseResult: (result) => {
      nextPurchaseResult = result;
    },
  };
}
