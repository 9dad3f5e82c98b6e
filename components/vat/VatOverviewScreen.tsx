import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { YearChips } from '@/components/ui/YearChips';
import { useVatOverview } from '@/hooks/vat/use-vat-overview';

import { ExportButtons } from './ExportButtons';
import { IcpSection } from './IcpSection';
import { QuarterSection } from './QuarterSection';
import { RateRows } from './RateRows';
import { RevenueCard } from './RevenueCard';
import { SmallBusinessCard } from './SmallBusinessCard';

export function VatOverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { years, year, selectYear, overview, smallBusinessRevenueCents } = useVatOverview();
  const hasInvoices = overview.total.invoiceCount > 0;

  return (
    <StackScreen
      title={t('vatOverview.title')}
      footer={hasInvoices && <ExportButtons overview={overview} />}
    >
      <YearChips years={years} selectedYear={year} onSelect={selectYear} />
      {smallBusinessRevenueCents !== null && (
        <SmallBusinessCard year={year} revenueCents={smallBusinessRevenueCents} />
      )}
      {hasInvoices ? (
        <>
          <RevenueCard overview={overview} />
          <QuarterSection overview={overview} />
          <SectionHeader title={t('vatOverview.perRate')} subtotal={t('vatOverview.columns')} />
          <RateRows totals={overview.total} />
          <IcpSection icpTotals={overview.icpTotals} />
          <Text variant="caption" tone="secondary" className="px-1">
            {t('vatOverview.basis')}
          </Text>
        </>
      ) : (
        <EmptyState
          icon="bar-chart-outline"
          accentIcon="logo-euro"
          title={t('vatOverview.empty.title', { year })}
          message={t('vatOverview.empty.message')}
        />
      )}
    </StackScreen>
  );
}
