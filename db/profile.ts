import { EMPTY_PROFILE } from '@/domain/empty-profile';
import type { Database } from '@/types/database';
import type { Profile } from '@/types/records';

import { profiles } from './schema';

/** Returns `undefined` while onboarding was skipped and no profile has been saved. */
export function getProfile(database: Database): Profile | undefined {
  return database.select().from(profiles).get();
}

export function getProfileOrEmpty(database: Database): Omit<Profile, 'updatedAt'> {
  return getProfile(database) ?? EMPTY_PROFILE;
}
