import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/ui/StackScreen';
import { useInvoiceDetails } from '@/hooks/invoices/use-invoice-details';

import { InvoiceNotFoundScreen } from './InvoiceNotFoundScreen';
import { ReminderForm } from './ReminderForm';
import { UnavailableActionState } from './UnavailableActionState';

interface ReminderScreenProps {
  invoiceId: string;
}

export function ReminderScreen({ invoiceId }: ReminderScreenProps): ReactNode {
  const { t } = useTranslation();
  const details = useInvoiceDetails(invoiceId);
  // A payment that arrives by sync must not discard the typed input.
  const [wasOverdue] = useState(details?.status.type === 'overdue');

  if (!details) return <InvoiceNotFoundScreen />;
  if (wasOverdue) return <ReminderForm details={details} />;

  return (
    <StackScreen title={t('invoices.reminder.title')}>
      <UnavailableActionState
        title={t('invoices.reminder.notOverdueTitle')}
        message={t('invoices.reminder.notOverdueMessage')}
      />
    </StackScreen>
  );
}
