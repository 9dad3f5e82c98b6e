import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';

export function InvoiceNotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('documents.type.invoice')}>
      <NotFoundState
        title={t('invoices.detail.notFoundTitle')}
        message={t('invoices.detail.notFoundMessage')}
      />
    </StackScreen>
  );
}
