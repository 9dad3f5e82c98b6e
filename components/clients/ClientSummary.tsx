import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { formatEuro } from '@/domain/money';
import type { ClientOverview } from '@/hooks/clients/use-client-queries';

interface ClientSummaryProps {
  overviews: ClientOverview[];
}

export function ClientSummary({ overviews }: ClientSummaryProps): ReactNode {
  const { t } = useTranslation();
  const openAmounts = overviews.map(({ openCents }) => openCents).filter((cents) => cents > 0);

  return (
    <SummaryCard
      label={t('clients.list.summaryLabel')}
      amount={formatEuro(openAmounts.reduce((sum, cents) => sum + cents, 0))}
      caption={
        openAmounts.length > 0
          ? t('clients.list.summaryCaption', { count: openAmounts.length })
          : t('clients.list.summaryEmptyCaption')
      }
    />
  );
}
