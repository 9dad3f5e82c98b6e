import type { ReactNode } from 'react';

import { t } from '@/locales/i18n';

import { AppFrame } from './AppFrame';
import { FullScreenError } from './FullScreenError';

interface MigrationFailedScreenProps {
  onRetry: () => void;
}

/** Renders outside AppProviders, because the theme setting is in the database that failed. */
export function MigrationFailedScreen({ onRetry }: MigrationFailedScreenProps): ReactNode {
  return (
    <AppFrame themePreference="system">
      <FullScreenError
        title={t('common.migrationFailed.title')}
        message={t('common.migrationFailed.message')}
        onRetry={onRetry}
      />
    </AppFrame>
  );
}
