import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/hooks/use-close-screen';

import { EmptyState } from './EmptyState';

interface NotFoundStateProps {
  title?: string;
  message?: string;
}

export function NotFoundState({ title, message }: NotFoundStateProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <EmptyState
      icon="search-outline"
      accentIcon="help"
      title={title ?? t('common.notFound.title')}
      message={message ?? t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: closeScreen }}
    />
  );
}
