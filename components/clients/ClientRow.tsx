import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatEuro } from '@/domain/money';
import type { ClientOverview } from '@/hooks/clients/use-client-queries';
import { useSplitView } from '@/hooks/use-split-view';
import { formatUnitPrice } from '@/locales/format';

interface ClientRowProps {
  overview: ClientOverview;
}

export function ClientRow({ overview }: ClientRowProps): ReactNode {
  const { t } = useTranslation();
  const { selectedId, openDetail } = useSplitView();
  const { client, defaultTemplate, openCents } = overview;
  const hasOpenAmount = openCents > 0;

  return (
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
      isSelected={client.id === selectedId}
      onPress={() => openDetail(client.id, `/client/${client.id}`)}
    />
  );
}
