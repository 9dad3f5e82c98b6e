import { dequeueChanges } from '@/db/pending-changes';
import { getProfile } from '@/db/profile';
import { storeRecords } from '@/db/records';
import { getSetting, setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import { saveRecords } from '@/services/save-records';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import { PROFILE_ID, type Profile } from '@/types/records';

export type ProfileSource = 'device' | 'account';

export function isProfileSettled(database: Database): boolean {
  return getSetting(database, 'accountBinding')?.isProfileSettled ?? false;
}

export function settleProfile(database: Database): void {
  const binding = getSetting(database, 'accountBinding');
  setSetting(database, 'accountBinding', binding && { ...binding, isProfileSettled: true });
  setSetting(database, 'accountProfile', null);
}

function hasEqualContent(left: Profile, right: Profile): boolean {
  const keys = Object.keys(left) as (keyof Profile)[];
  return keys.every((key) => key === 'updatedAt' || left[key] === right[key]);
}

/** Opens the profile choice if the first pull brings a profile that differs from the device's. */
export function detectProfileConflict(database: Database, accountProfile: Profile): void {
  const deviceProfile = getProfile(database);
  const isConflict = deviceProfile && !hasEqualContent(deviceProfile, accountProfile);
  setSetting(database, 'accountProfile', isConflict ? accountProfile : null);
}

export function chooseProfile(context: WriteContext, source: ProfileSource): void {
  const { database } = context;
  const accountProfile = getSetting(database, 'accountProfile');
  const deviceProfile = getProfile(database);
  if (!accountProfile || !deviceProfile) return;

  runTransaction(database, () => {
    storeRecords(database, 'profile', [accountProfile]);
    dequeueChanges(database, 'profile', [PROFILE_ID]);
    // As an edit of the account's profile it gets a later `updatedAt`, whatever the clocks say.
    if (source === 'device') saveRecords(context, 'profile', [deviceProfile]);
    settleProfile(database);
  });
}
