import { useEffect } from 'react';

import { getProfile } from '@/db/profile';
import { useQuery } from '@/hooks/use-query';
import { useSetting } from '@/hooks/use-setting';

/** Onboarding ends by skipping it, or with a profile: typed, restored or synced. */
export function useIsOnboarding(): boolean {
  const [hasSeenOnboarding, setHasSeenOnboarding] = useSetting('hasSeenOnboarding');
  const hasProfile = useQuery(getProfile) !== undefined;

  // Stored, because switching accounts removes the profile again for a moment.
  useEffect(() => {
    if (hasProfile && !hasSeenOnboarding) setHasSeenOnboarding(true);
  }, [hasProfile, hasSeenOnboarding, setHasSeenOnboarding]);

  return !hasSeenOnboarding && !hasProfile;
}
