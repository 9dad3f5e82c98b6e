import { listLogoHashes } from '@/db/logos';
import { getProfile } from '@/db/profile';
import { getSetting } from '@/db/settings';
import type { Database } from '@/types/database';
import type { IsoTimestamp } from '@/types/records';

/** Returns the later of the store's and the account's end of Pro. It may lie in the past. */
export function getProUntil(database: Database): IsoTimestamp | null {
  const storeEnd = getSetting(database, 'storeProUntil');
  const accountEnd = getSetting(database, 'accountProUntil');
  if (!storeEnd || !accountEnd) return storeEnd ?? accountEnd;
  return Date.parse(storeEnd) > Date.parse(accountEnd) ? storeEnd : accountEnd;
}

export function isProActive(database: Database, now: Date): boolean {
  const proUntil = getProUntil(database);
  return proUntil !== null && Date.parse(proUntil) > now.getTime();
}

/** Returns the logo for a new document: none without Pro, or while its file is still syncing. */
export function getActiveLogoHash(database: Database, now: Date): string | null {
  const logoHash = getProfile(database)?.logoHash;
  if (!logoHash || !isProActive(database, now)) return null;
  return listLogoHashes(database).includes(logoHash) ? logoHash : null;
}
