import { deepEqual } from 'fast-equals';
import { memo, type ReactNode } from 'react';

import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { getInvoiceStatus } from '@/domain/invoice/status';
import { formatEuro } from '@/domain/money';
import type { OpenDetail } from '@/hooks/use-split-view';
import type { ListedInvoice } from '@/types/invoice-list';
import type { IsoDate } from '@/types/records';

import { formatRowSubtitle } from './row-subtitle';
import { getStatusBadge } from './status-badge';

interface InvoiceRowProps {
  invoice: ListedInvoice;
  today: IsoDate;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  openDetail: OpenDetail;
}

export const InvoiceRow = memo(function InvoiceRow(props: InvoiceRowProps): ReactNode {
  const { invoice, today, isFirst, isLast, isSelected, openDetail } = props;

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<InitialsTile name={invoice.clientName} />}
        title={invoice.clientName}
        subtitle={formatRowSubtitle(invoice.number, invoice.invoiceDate)}
        amount={formatEuro(invoice.totalCents)}
        badge={getStatusBadge(getInvoiceStatus(invoice, today))}
        isSelected={isSelected}
        onPress={() => openDetail(invoice.id, `/invoice/${invoice.id}`)}
      />
    </RowGroupItem>
  );
}, deepEqual);
