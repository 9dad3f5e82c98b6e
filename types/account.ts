import type { IsoTimestamp, Profile } from './records';

/** A sign-in on this device. Its token is in the `TokenStore`. */
export interface Session {
  /** New on each sign-in, so that a request can tell that its session ended while it waited. */
  id: string;
  accountId: string;
  email: string;
  tokenRenewedAt: IsoTimestamp;
  /** The server answered 401. */
  isExpired: boolean;
}

/** The account that the local records belong to. It outlasts a sign-out. */
export interface AccountBinding {
  accountId: string;
  email: string;
  /** `false` until it is clear whether the device's or the account's profile applies. */
  isProfileSettled: boolean;
}

export type AccountState =
  | { status: 'signedOut' }
  | { status: 'expired'; email: string }
  | { status: 'signedIn'; email: string }
  | { status: 'accountChoice'; email: string; previousEmail: string }
  | { status: 'profileChoice'; email: string; deviceProfile: Profile; accountProfile: Profile };
