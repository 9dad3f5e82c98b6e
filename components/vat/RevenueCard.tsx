import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { joinLabels } from '@/components/ui/join-labels';
import { Text } from '@/components/ui/Text';
import { formatEuro } from '@/domain/money';
import type { VatOverview } from '@/domain/vat-overview';
import { useLayout } from '@/hooks/use-layout';

interface RevenueCardProps {
  overview: VatOverview;
}

export function RevenueCard({ overview: { quarters, total } }: RevenueCardProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, isLargeText } = useLayout();
  const isStacked = isNarrow || isLargeText;
  const revenue = formatEuro(total.totalExclCents);
  const vat = formatEuro(total.totalVatCents);
  const bars = quarters.map(({ quarter, totalExclCents }) => ({
    label: t('documents.vatOverview.quarter', { quarter }),
    value: totalExclCents,
  }));
  const values = bars.map(({ label, value }) => `${label} ${formatEuro(value)}`).join(', ');

  return (
    <Card className="gap-1 pb-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-1">
        <View
          accessible
          aria-label={joinLabels(t('vatOverview.revenue'), revenue)}
          className="shrink"
        >
          <Text variant="caption" tone="secondary">
            {t('vatOverview.revenue')}
          </Text>
          <Text variant="amount">{revenue}</Text>
        </View>
        <View
          accessible
          aria-label={joinLabels(t('vatOverview.vat'), vat)}
          className={isStacked ? 'w-full' : 'ml-auto items-end pb-1'}
        >
          <Text variant="caption" tone="secondary">
            {t('vatOverview.vat')}
          </Text>
          <Text variant="bodyStrong" isTabular>
            {vat}
          </Text>
        </View>
      </View>
      <BarChart bars={bars} accessibilityLabel={t('vatOverview.chartLabel', { values })} />
    </Card>
  );
}
