import { getProfile } from '@/db/profile';
import { EMPTY_PROFILE } from '@/domain/empty-profile';
import { useQuery } from '@/hooks/use-query';
import type { Profile } from '@/types/records';

/** Returns an empty profile until one has been saved. */
export function useProfile(): Omit<Profile, 'updatedAt'> {
  return useQuery(getProfile) ?? EMPTY_PROFILE;
}
