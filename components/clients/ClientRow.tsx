import { deepEqual } from 'fast-equals';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { formatEuro } from '@/domain/money';
import type { ClientOverview } from '@/hooks/clients/use-client-queries';
import type { OpenDetail } from '@/hooks/use-split-view';
import { formatUnitPrice } from '@/locales/format';

interface ClientRowProps {
  overview: ClientOverview;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  openDetail: OpenDetail;
}

export const ClientRow = memo(function ClientRow(props: ClientRowProps): ReactNode {
  const { overview, isFirst, isLast, isSelected, openDetail } = props;
  const { t } = useTranslation();
  const { client, defaultTemplate, openCents } = overview;
  const hasOpenAmount = openCents > 0;

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<InitialsTile name={client.name} />}
        title={client.name}
        subtitle={
          defaultTemplate
            ? formatUnitPrice(defaultTemplate.priceCents, defaultTemplate.unit)
            : t('clients.list.noTemplate')
        }
        amount={hasOpenAmount ? formatEuro(openCents) : undefined}
        badge={hasOpenAmount ? { label: t('clients.list.open'), tone: 'warning' } : undefined}
        isSelected={isSelected}
        onPress={() => openDetail(client.id, `/client/${client.id}`)}
      />
    </RowGroupItem>
  );
}, deepEqual);
