import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/domain/dates';
import { formatEuro } from '@/domain/money';
import type { Invoice } from '@/types/invoice';

interface DocumentRowProps {
  invoice: Invoice;
}

export function DocumentRow({ invoice }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const { name } = invoice.clientSnapshot;
  return (
    <ListRow
      leading={<InitialsTile name={name} />}
      title={invoice.number}
      subtitle={invoice.creditOfId ? t('sync.creditNote') : name}
      amount={formatEuro(invoice.totalCents)}
      amountCaption={formatDate(invoice.invoiceDate)}
      onPress={() => router.push(`/invoice/${invoice.id}`)}
    />
  );
}
