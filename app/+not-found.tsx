import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();

  return (
    <StackScreen title="">
      <NotFoundState message={t('common.notFound.routeMessage')} />
    </StackScreen>
  );
}
