import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import type { ProfileFormOutput } from '@/domain/schemas/profile-form';
import { useDialog } from '@/hooks/use-dialog';
import { listReratedRecords } from '@/services/profile/rerate';
import type { VatStatus } from '@/types/records';

import { useProfile } from './use-profile';
import { useWriteProfile } from './use-write-profile';

const RERATED_TYPES = ['templates', 'entries', 'concepts'] as const;

/** Returns a function that resolves to `false` when the user cancels or the write fails. */
export function useSaveProfile(): (fields: ProfileFormOutput) => Promise<boolean> {
  const { t } = useTranslation();
  const { database } = useDependencies();
  const profile = useProfile();
  const { choose } = useDialog();
  const writeProfile = useWriteProfile();

  async function askToRerate(vatStatus: VatStatus): Promise<'rerate' | 'keep' | null> {
    if (vatStatus === profile.vatStatus) return 'keep';
    const records = listReratedRecords(database, vatStatus);
    const counts = RERATED_TYPES.filter((type) => records[type].length > 0).map((type) =>
      t(`profile.rerate.${type}`, { count: records[type].length }),
    );
    // No stored record changes, but the lines of an unsaved draft must still be re-rated.
    if (counts.length === 0) return 'rerate';

    const direction = vatStatus === 'standard' ? 'toStandard' : 'toZero';
    return choose({
      title: t(`profile.rerate.${direction}.title`),
      message: t(`profile.rerate.${direction}.message`, { records: counts.join(', ') }),
      options: [
        { value: 'rerate', label: t(`profile.rerate.${direction}.confirm`) },
        { value: 'keep', label: t('profile.rerate.keep'), variant: 'secondary' },
      ],
    });
  }

  return async function confirmAndSaveProfile(fields) {
    const answer = await askToRerate(fields.vatStatus);
    if (answer === null) return false;
    return writeProfile(fields, { shouldRerate: answer === 'rerate' });
  };
}
