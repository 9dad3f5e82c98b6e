import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => unknown;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="construct-outline"
      accentIcon="alert"
      title={title ?? t('common.error.title')}
      message={message ?? t('common.error.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
