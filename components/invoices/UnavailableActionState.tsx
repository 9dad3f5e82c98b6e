import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCloseScreen } from '@/hooks/use-close-screen';

interface UnavailableActionStateProps {
  title: string;
  message: string;
}

/** Replaces an action that the invoice's status does not allow. */
export function UnavailableActionState({ title, message }: UnavailableActionStateProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <EmptyState
      icon="document-text-outline"
      accentIcon="checkmark"
      title={title}
      message={message}
      action={{ label: t('common.notFound.action'), onPress: closeScreen }}
    />
  );
}
