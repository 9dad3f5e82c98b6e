import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { formatTimestamp } from '@/domain/dates';
import type { InvoiceDetails } from '@/hooks/invoices/use-invoice-details';

interface InvoiceNoticesProps {
  details: InvoiceDetails;
}

export function InvoiceNotices({ details }: InvoiceNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { invoice, status, isLogoMissing } = details;
  const { id, remindedAt, previousNumber } = invoice;

  return (
    <>
      {status.type === 'overdue' && (
        <Notice
          tone="warning"
          icon="notifications"
          message={
            remindedAt
              ? t('invoices.reminder.last', { date: formatTimestamp(remindedAt) })
              : t('invoices.reminder.never')
          }
          action={{
            label: t('invoices.reminder.action'),
            onPress: () => router.push(`/invoice/${id}/reminder`),
          }}
        />
      )}
      {!!previousNumber && (
        <Notice message={t('invoices.detail.renumbered', { number: previousNumber })} />
      )}
      {isLogoMissing && <Notice icon="sync" message={t('invoices.detail.missingLogo')} />}
    </>
  );
}
