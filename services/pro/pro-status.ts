import { hasLogo } from '@/db/logos';
import { getProfile } from '@/db/profile';
import { getSetting } from '@/db/settings';
import { saveSetting } from '@/services/save-setting';
import type { ProStatus } from '@/types/billing';
import type { Database } from '@/types/database';
import type { IsoTimestamp } from '@/types/records';

/** Returns the later of the store's and the account's end of Pro. It may lie in the past. */
export function getProUntil(database: Database): IsoTimestamp | null {
  const storeEnd = getSetting(database, 'storeProUntil');
  const accountEnd = getSetting(database, 'accountProUntil');
  if (!storeEnd || !accountEnd) return storeEnd ?? accountEnd;
  return Date.parse(storeEnd) > Date.parse(accountEnd) ? storeEnd : accountEnd;
}

export function isInFuture(timestamp: IsoTimestamp | null, now: Date): boolean {
  return timestamp !== null && Date.parse(timestamp) > now.getTime();
}

export function getProStatus(database: Database, now: Date): ProStatus {
  const isStorePro = isInFuture(getSetting(database, 'storeProUntil'), now);
  const isAccountPro = isInFuture(getSetting(database, 'accountProUntil'), now);
  const isPro = isStorePro || isAccountPro;
  return { isPro, isStorePro, isAccountPro, hasLapsed: !isPro && getProUntil(database) !== null };
}

/**
 * Stores the store's end of Pro. Google Play omits a lapsed subscription, so `null` caps the stored
 * time at `now` and keeps the evidence of the lapse.
 */
export function saveStoreProUntil(
  database: Database,
  reportedEnd: IsoTimestamp | null,
  now: Date,
): void {
  const storedEnd = getSetting(database, 'storeProUntil');
  const end = reportedEnd ?? (isInFuture(storedEnd, now) ? now.toISOString() : storedEnd);
  if (end !== storedEnd) saveSetting(database, 'storeProUntil', end);
}

/** Returns the logo for a new document: none without Pro, or while its file is still syncing. */
export function getActiveLogoHash(database: Database, now: Date): string | null {
  const logoHash = getProfile(database)?.logoHash;
  if (!logoHash || !getProStatus(database, now).isPro) return null;
  return hasLogo(database, logoHash) ? logoHash : null;
}
