import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { useIsOnboarding } from '@/hooks/profile/use-onboarding';

export default function OnboardingRoute(): ReactNode {
  return useIsOnboarding() ? <OnboardingScreen /> : <Redirect href="/" />;
}
