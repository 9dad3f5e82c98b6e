import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useInvoiceCorrections } from '@/hooks/invoices/use-invoice-corrections';
import type { InvoiceDetails } from '@/hooks/invoices/use-invoice-details';

interface LockedEditButtonProps {
  details: InvoiceDetails;
}

export function LockedEditButton({ details }: LockedEditButtonProps): ReactNode {
  const { t } = useTranslation();
  const { explainLock } = useInvoiceCorrections(details);

  return (
    <IconButton icon="create-outline" accessibilityLabel={t('common.edit')} onPress={explainLock} />
  );
}
