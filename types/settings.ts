import type { AccountBinding, Session } from './account';
import type { IsoTimestamp, Profile } from './records';

type ThemePreference = 'system' | 'light' | 'dark';

/** Values that stay on this device: they are neither synced nor backed up. */
export interface DeviceSettings {
  theme: ThemePreference;
  hasSeenOnboarding: boolean;
  lastBackupAt: IsoTimestamp | null;
  /** The client that a new entry starts with. */
  lastUsedClientId: string | null;
  /** The end of Pro according to this device's store. */
  storeProUntil: IsoTimestamp | null;
  /** The end of Pro according to the server. */
  accountProUntil: IsoTimestamp | null;
  /** The last purchase proof that the server answered for, and the sign-in that sent it. */
  submittedProof: { sessionId: string; token: string } | null;
  session: Session | null;
  accountBinding: AccountBinding | null;
  /** The account's profile, held back until the user chooses between it and the device's. */
  accountProfile: Profile | null;
  syncCursor: string | null;
  syncCheckpoint: string | null;
  lastSyncAt: IsoTimestamp | null;
  /** What the server answered for each logo that this device transferred, by hash. */
  logoTransfers: Record<string, 'stored' | 'rejected'>;
  /** Invoices that sync touched and that have not been checked for conflicts since. */
  uncheckedInvoiceIds: string[];
  /** Invoices that had a conflict at their last check. Only these are checked on every commit. */
  conflictInvoiceIds: string[];
  dismissedNoticeIds: string[];
  /** Set only inside the transaction that deletes all data, where it disables the delete trigger. */
  isDeletingAllData: boolean;
}
