import { eq } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { DeviceSettings } from '@/types/settings';

import { settings } from './schema';

const DEFAULT_SETTINGS: DeviceSettings = {
  theme: 'system',
  hasSeenOnboarding: false,
  lastBackupAt: null,
  lastUsedClientId: null,
  storeProUntil: null,
  accountProUntil: null,
  submittedProof: null,
  session: null,
  accountBinding: null,
  accountProfile: null,
  syncCursor: null,
  syncCheckpoint: null,
  lastSyncAt: null,
  logoTransfers: {},
  uncheckedInvoiceIds: [],
  conflictInvoiceIds: [],
  dismissedNoticeIds: [],
  isDeletingAllData: false,
};

export function getSetting<K extends keyof DeviceSettings>(
  database: Database,
  key: K,
): DeviceSettings[K] {
  const row = database.select().from(settings).where(eq(settings.key, key)).get();
  return row ? (JSON.parse(row.value) as DeviceSettings[K]) : DEFAULT_SETTINGS[key];
}

export function setSetting<K extends keyof DeviceSettings>(
  database: Database,
  key: K,
  setting: DeviceSettings[K],
): void {
  const value = JSON.stringify(setting);
  database
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } })
    .run();
}
