import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatEuro } from '@/domain/money';
import { getConceptSelectionId } from '@/hooks/invoices/selection-ids';
import { useSplitView } from '@/hooks/use-split-view';
import type { ListedConcept } from '@/types/invoice-list';

import { formatRowSubtitle } from './row-subtitle';
import { getStatusBadge } from './status-badge';

interface ConceptRowProps {
  concept: ListedConcept;
}

export function ConceptRow({ concept }: ConceptRowProps): ReactNode {
  const { t } = useTranslation();
  const { selectedId, openDetail } = useSplitView();
  const { id, invoiceDate, totalCents, clientName = t('invoices.list.unknownClient') } = concept;
  const selectionId = getConceptSelectionId(id);

  return (
    <ListRow
      leading={<InitialsTile name={clientName} />}
      title={clientName}
      subtitle={formatRowSubtitle(t('invoices.list.conceptNumber'), invoiceDate)}
      amount={totalCents === undefined ? undefined : formatEuro(totalCents)}
      badge={getStatusBadge({ type: 'concept' })}
      isSelected={selectionId === selectedId}
      onPress={() => openDetail(selectionId, `/concept/${id}`)}
    />
  );
}
