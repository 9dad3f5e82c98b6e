import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useShareInvoice } from '@/hooks/invoices/use-share-invoice';

interface ReshareButtonProps {
  invoiceId: string;
}

export function ReshareButton({ invoiceId }: ReshareButtonProps): ReactNode {
  const { t } = useTranslation();
  const { shareInvoice, isSharing } = useShareInvoice();

  return (
    <Button
      label={t('invoices.detail.reshare')}
      icon="share-outline"
      isBusy={isSharing}
      onPress={() => shareInvoice(invoiceId)}
    />
  );
}
