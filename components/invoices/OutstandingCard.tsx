import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { formatEuro } from '@/domain/money';
import type { OutstandingSummary } from '@/types/invoice-list';

interface OutstandingCardProps {
  outstanding: OutstandingSummary;
}

export function OutstandingCard({ outstanding }: OutstandingCardProps): ReactNode {
  const { t } = useTranslation();
  const { totalCents, invoiceCount, overdueCount } = outstanding;

  return (
    <SummaryCard
      label={t('invoices.list.outstanding')}
      amount={formatEuro(totalCents)}
      caption={t('invoices.list.outstandingCount', { count: invoiceCount })}
      action={
        overdueCount > 0 && (
          <Badge
            tone="danger"
            icon="alert-circle"
            label={t('invoices.list.overdueCount', { count: overdueCount })}
          />
        )
      }
    />
  );
}
