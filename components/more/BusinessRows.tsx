import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { findMissingProfileFields } from '@/domain/invoice/missing-fields';
import { useLastBackupText } from '@/hooks/backup/use-last-backup-text';
import { useProfile } from '@/hooks/profile/use-profile';

import { MoreRow } from './MoreRow';

export function BusinessRows(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const lastBackupText = useLastBackupText();
  const isProfileComplete = findMissingProfileFields(profile, null).length === 0;

  return (
    <RowGroup>
      <MoreRow
        name="profile"
        icon="business"
        title={t('settings.profile.title')}
        subtitle={isProfileComplete ? profile.tradeName : t('settings.profile.missing')}
      />
      <MoreRow
        name="vat-overview"
        icon="bar-chart"
        title={t('settings.vatOverview.title')}
        subtitle={t('settings.vatOverview.subtitle')}
      />
      <MoreRow
        name="hours-criterion"
        icon="speedometer"
        title={t('settings.hoursCriterion.title')}
        subtitle={t('settings.hoursCriterion.subtitle')}
      />
      <MoreRow
        name="handover"
        icon="briefcase"
        title={t('settings.handover.title')}
        subtitle={t('settings.handover.subtitle')}
      />
      <MoreRow
        name="backup"
        icon="archive"
        title={t('settings.backup.title')}
        subtitle={lastBackupText}
      />
    </RowGroup>
  );
}
