import { deepEqual } from 'fast-equals';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionHeader';
import type { YearItem } from '@/domain/invoice/list-items';
import { joinDetails } from '@/locales/format';

interface YearHeaderProps {
  item: YearItem;
}

export const YearHeader = memo(function YearHeader({ item }: YearHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { year, invoiceCount, conceptCount } = item;
  const counts = joinDetails(
    invoiceCount > 0 && t('invoices.list.invoiceCount', { count: invoiceCount }),
    conceptCount > 0 && t('invoices.list.conceptCount', { count: conceptCount }),
  );

  return <SectionHeader title={String(year)} subtotal={counts} className="pb-2.5 pt-4" />;
}, deepEqual);
