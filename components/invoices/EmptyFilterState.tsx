import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { setInvoiceFilter } from '@/store/invoice-filter-store';
import type { InvoiceFilter } from '@/types/invoice-list';

interface EmptyFilterStateProps {
  filter: InvoiceFilter;
}

export function EmptyFilterState({ filter }: EmptyFilterStateProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('invoices.list.showAll'), onPress: () => setInvoiceFilter('all') };

  if (filter === 'outstanding') {
    return (
      <EmptyState
        icon="wallet-outline"
        accentIcon="checkmark"
        title={t('invoices.list.settledTitle')}
        message={t('invoices.list.settledMessage')}
        action={action}
      />
    );
  }

  return (
    <EmptyState
      icon="calendar-outline"
      title={t('invoices.list.emptyYearTitle', { year: filter })}
      message={t('invoices.list.emptyYearMessage')}
      action={action}
    />
  );
}
