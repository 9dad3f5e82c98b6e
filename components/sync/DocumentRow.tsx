import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/domain/dates';
import { formatEuro } from '@/domain/money';
import type { Invoice } from '@/types/invoice';

import { getDocumentTitle } from './describe-notice';

interface DocumentRowProps {
  invoice: Invoice;
}

export function DocumentRow({ invoice }: DocumentRowProps): ReactNode {
  const { name } = invoice.clientSnapshot;
  return (
    <ListRow
      leading={<InitialsTile name={name} />}
      title={getDocumentTitle(invoice)}
      subtitle={name}
      amount={formatEuro(invoice.totalCents)}
      amountCaption={formatDate(invoice.invoiceDate)}
      onPress={() => router.push(`/invoice/${invoice.id}`)}
    />
  );
}
