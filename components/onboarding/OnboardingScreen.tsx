import { type ReactNode, useState } from 'react';

import { useProfileForm } from '@/hooks/profile/use-profile-form';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useConfirmDiscard } from '@/hooks/use-confirm-discard';
import { useSetting } from '@/hooks/use-setting';

import { ProfileSteps } from './ProfileSteps';
import { Welcome } from './Welcome';

/** Owns the form state, so that returning to Welcome keeps what was typed. */
export function OnboardingScreen(): ReactNode {
  const form = useProfileForm();
  const confirmDiscard = useConfirmDiscard();
  const attemptWrite = useAttemptWrite();
  const [, setHasSeenOnboarding] = useSetting('hasSeenOnboarding');
  const [hasStarted, setHasStarted] = useState(false);
  const { isDirty } = form.formState;

  async function handleSkip(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) attemptWrite(() => setHasSeenOnboarding(true));
  }

  return hasStarted ? (
    <ProfileSteps form={form} onBack={() => setHasStarted(false)} onSkip={handleSkip} />
  ) : (
    <Welcome onStart={() => setHasStarted(true)} onSkip={handleSkip} />
  );
}
