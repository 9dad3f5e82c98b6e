import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useInvoicePreview } from '@/hooks/invoice-editor/use-invoice-preview';

import { SendablePreview } from './SendablePreview';

export function InvoicePreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const preview = useInvoicePreview();

  if (preview) return <SendablePreview preview={preview} />;

  return (
    <StackScreen title={t('invoiceEditor.preview.title')}>
      <NotFoundState message={t('invoiceEditor.preview.expiredMessage')} />
    </StackScreen>
  );
}
