import { setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import type { Database } from '@/types/database';
import type { DeviceSettings } from '@/types/settings';

export function saveSetting<K extends keyof DeviceSettings>(
  database: Database,
  key: K,
  value: DeviceSettings[K],
): void {
  runTransaction(database, () => setSetting(database, key, value));
}
