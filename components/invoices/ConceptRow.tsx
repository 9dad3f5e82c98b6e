import { deepEqual } from 'fast-equals';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { formatEuro } from '@/domain/money';
import { getConceptSelectionId } from '@/hooks/invoices/selection-ids';
import type { OpenDetail } from '@/hooks/use-split-view';
import type { ListedConcept } from '@/types/invoice-list';

import { formatRowSubtitle } from './row-subtitle';
import { getStatusBadge } from './status-badge';

interface ConceptRowProps {
  concept: ListedConcept;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  openDetail: OpenDetail;
}

export const ConceptRow = memo(function ConceptRow(props: ConceptRowProps): ReactNode {
  const { concept, isFirst, isLast, isSelected, openDetail } = props;
  const { t } = useTranslation();
  const { id, invoiceDate, totalCents, clientName = t('invoices.list.unknownClient') } = concept;

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<InitialsTile name={clientName} />}
        title={clientName}
        subtitle={formatRowSubtitle(t('invoices.list.conceptNumber'), invoiceDate)}
        amount={totalCents === undefined ? undefined : formatEuro(totalCents)}
        badge={getStatusBadge({ type: 'concept' })}
        isSelected={isSelected}
        onPress={() => openDetail(getConceptSelectionId(id), `/concept/${id}`)}
      />
    </RowGroupItem>
  );
}, deepEqual);
