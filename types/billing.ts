import type { IsoTimestamp } from './records';

/** What the server needs to ask a store for a subscription's current status. */
export interface PurchaseProof {
  store: 'apple' | 'google';
  /** Apple's signed transaction (JWS) or Google's purchase token. */
  token: string;
}

export interface BillingStatus {
  /** The store's own price, such as `€ 2,99`, or `null` when the product could not be loaded. */
  displayPrice: string | null;
  /** The end of the paid period according to this device's store, or `null` if there is none. */
  proUntil: IsoTimestamp | null;
  /** Whether a purchase awaits approval or payment. */
  isPending: boolean;
  proof: PurchaseProof | null;
  /** The store page on which the user manages the subscription. */
  managementUrl: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The store's billing. Each method rejects when the store fails or is unreachable. */
export interface Billing {
  /** Also acknowledges completed purchases. */
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<BillingStatus>;
}

/** What the app has learned from the store since launch. */
export interface StoreState {
  /** The store's latest answer, or `null` before the first. */
  status: BillingStatus | null;
  /** Whether a status check or the submission of its proof is under way. */
  isRefreshing: boolean;
}

export interface ProStatus {
  isPro: boolean;
  isStorePro: boolean;
  isAccountPro: boolean;
  hasLapsed: boolean;
}
