import type { IsoTimestamp } from './records';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Values that stay on this device: they are neither synced nor backed up. */
export interface DeviceSettings {
  theme: ThemePreference;
  hasSeenOnboarding: boolean;
  lastBackupAt: IsoTimestamp | null;
  /** The end of Pro according to this device's store. */
  storeProUntil: IsoTimestamp | null;
  /** The end of Pro according to the server. */
  accountProUntil: IsoTimestamp | null;
  /** Set only inside the transaction that deletes all data, where it lifts the invoice lock. */
  isDeletingAllData: boolean;
}
