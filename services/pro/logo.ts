import { byteLength } from 'base64-js';

import { deleteLogo, getLogo, listUsedLogoHashes, storeLogo } from '@/db/logos';
import { getProfile } from '@/db/profile';
import { getSetting, setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import { MAX_LOGO_BYTES, MAX_LOGO_WIDTH_PIXELS } from '@/domain/limits';
import { calculateLogoHash } from '@/domain/logo-hash';
import { updateRecord } from '@/services/save-records';
import type { Database } from '@/types/database';
import type { Dependencies, WriteContext } from '@/types/dependencies';
import { type Logo, PROFILE_ID } from '@/types/records';

export type LogoState =
  /** `downloading`: the profile names a logo whose file has not arrived by sync. */
  { status: 'noProfile' | 'none' | 'downloading' } | { status: 'present'; logo: Logo };

type LogoChoiceResult = 'saved' | 'cancelled' | 'permissionDenied' | 'tooLarge';

export function getLogoState(database: Database): LogoState {
  const profile = getProfile(database);
  if (!profile) return { status: 'noProfile' };
  if (profile.logoHash === null) return { status: 'none' };
  const logo = getLogo(database, profile.logoHash);
  return logo ? { status: 'present', logo } : { status: 'downloading' };
}

function deleteLogoIfUnused(database: Database, hash: string): void {
  if (listUsedLogoHashes(database).includes(hash)) return;
  deleteLogo(database, hash);
  const transfers = getSetting(database, 'logoTransfers');
  const otherTransfers = Object.entries(transfers).filter(([key]) => key !== hash);
  setSetting(database, 'logoTransfers', Object.fromEntries(otherTransfers));
}

/** Sets or, for `null`, removes the profile's logo. A file that a sent invoice uses stays. */
export function saveLogo(context: WriteContext, logo: Logo | null): void {
  const { database } = context;
  runTransaction(database, () => {
    const previousHash = getProfile(database)?.logoHash;
    if (logo) storeLogo(database, logo);
    updateRecord(context, 'profile', PROFILE_ID, { logoHash: logo?.hash ?? null });
    if (previousHash) deleteLogoIfUnused(database, previousHash);
  });
}

export async function chooseLogo(
  context: WriteContext & Pick<Dependencies, 'logoPicker'>,
): Promise<LogoChoiceResult> {
  const result = await context.logoPicker.pickLogo(MAX_LOGO_WIDTH_PIXELS);
  if (result.status !== 'picked') return result.status;

  const { mimeType, base64 } = result;
  if (byteLength(base64) > MAX_LOGO_BYTES) return 'tooLarge';
  saveLogo(context, { hash: calculateLogoHash(base64), mimeType, base64 });
  return 'saved';
}
