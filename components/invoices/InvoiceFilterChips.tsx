import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { setInvoiceFilter } from '@/store/invoice-filter-store';
import type { InvoiceFilter } from '@/types/invoice-list';

interface InvoiceFilterChipsProps {
  years: number[];
  filter: InvoiceFilter;
}

export function InvoiceFilterChips({ years, filter }: InvoiceFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const options: { value: InvoiceFilter; label: string }[] = [
    { value: 'all', label: t('invoices.list.allYears') },
    { value: 'outstanding', label: t('invoices.list.unpaid') },
    ...years.map((year) => ({ value: year, label: String(year) })),
  ];

  return (
    <ChipRow>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => setInvoiceFilter(value)}
        />
      ))}
    </ChipRow>
  );
}
