import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { formatDate } from '@/domain/dates';
import { formatEuro } from '@/domain/money';
import { useInvoiceCorrections } from '@/hooks/invoices/use-invoice-corrections';
import type { InvoiceDetails } from '@/hooks/invoices/use-invoice-details';
import { t } from '@/locales/i18n';

import { MarkPaidButton } from './MarkPaidButton';
import { getStatusBadge } from './status-badge';

interface InvoiceStatusCardProps {
  details: InvoiceDetails;
}

function formatStatusCaption({ invoice, status, creditNotes }: InvoiceDetails): string {
  const { creditOfNumber, paidOn, dueDate } = invoice;
  const [creditNote] = creditNotes;
  if (creditOfNumber) return t('invoices.detail.creditOf', { number: creditOfNumber });
  if (creditNote) {
    return t('invoices.detail.creditedOn', { date: formatDate(creditNote.invoiceDate) });
  }
  if (paidOn) return t('invoices.detail.paidOn', { date: formatDate(paidOn) });
  const key = status.type === 'overdue' ? 'overdueSince' : 'dueOn';
  return t(`invoices.detail.${key}`, { date: formatDate(dueDate) });
}

export function InvoiceStatusCard({ details }: InvoiceStatusCardProps): ReactNode {
  const { invoice, status } = details;
  const { confirmRebilling } = useInvoiceCorrections(details);

  return (
    <SummaryCard
      label={invoice.clientSnapshot.name}
      amount={formatEuro(invoice.totalCents)}
      caption={formatStatusCaption(details)}
      action={<Badge {...getStatusBadge(status)} />}
    >
      {(status.type === 'sent' || status.type === 'overdue') && (
        <MarkPaidButton invoice={invoice} />
      )}
      {status.type === 'credited' && !invoice.areEntriesUnlinked && (
        <Button
          variant="accent"
          size="small"
          icon="refresh"
          label={t('invoices.rebill.action')}
          onPress={confirmRebilling}
        />
      )}
    </SummaryCard>
  );
}
