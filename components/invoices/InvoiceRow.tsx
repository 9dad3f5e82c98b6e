import type { ReactNode } from 'react';

import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { getInvoiceStatus } from '@/domain/invoice/status';
import { formatEuro } from '@/domain/money';
import { useSplitView } from '@/hooks/use-split-view';
import type { ListedInvoice } from '@/types/invoice-list';
import type { IsoDate } from '@/types/records';

import { formatRowSubtitle } from './row-subtitle';
import { getStatusBadge } from './status-badge';

interface InvoiceRowProps {
  invoice: ListedInvoice;
  today: IsoDate;
}

export function InvoiceRow({ invoice, today }: InvoiceRowProps): ReactNode {
  const { selectedId, openDetail } = useSplitView();

  return (
    <ListRow
      leading={<InitialsTile name={invoice.clientName} />}
      title={invoice.clientName}
      subtitle={formatRowSubtitle(invoice.number, invoice.invoiceDate)}
      amount={formatEuro(invoice.totalCents)}
      badge={getStatusBadge(getInvoiceStatus(invoice, today))}
      isSelected={invoice.id === selectedId}
      onPress={() => openDetail(invoice.id, `/invoice/${invoice.id}`)}
    />
  );
}
