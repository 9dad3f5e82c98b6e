import { useDependencies } from '@/context/DependenciesProvider';
import type { ProfileFormOutput } from '@/domain/schemas/profile-form';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { saveProfile } from '@/services/profile/save-profile';
import { announceVatStatusChange } from '@/store/vat-status-store';

import { useProfile } from './use-profile';

type WriteProfile = (
  fields: Partial<ProfileFormOutput>,
  options: { shouldRerate: boolean },
) => boolean;

/** Returns a function that saves the profile without asking, and returns whether that succeeded. */
export function useWriteProfile(): WriteProfile {
  const dependencies = useDependencies();
  const previousStatus = useProfile().vatStatus;
  const attemptWrite = useAttemptWrite();

  return (fields, { shouldRerate }) =>
    attemptWrite(() => {
      saveProfile(dependencies, fields, { shouldRerate });
      dependencies.haptics.notifySuccess();

      const { vatStatus = previousStatus } = fields;
      if (vatStatus !== previousStatus) {
        announceVatStatusChange({ previousStatus, vatStatus, shouldRerate });
      }
    });
}
