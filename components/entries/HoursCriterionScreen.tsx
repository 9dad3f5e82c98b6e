import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { YearChips } from '@/components/ui/YearChips';
import { formatMonthName } from '@/domain/dates';
import { useHoursCriterion } from '@/hooks/entries/use-hours-criterion';
import { formatHours } from '@/locales/format';

import { HoursCriterionSummary } from './HoursCriterionSummary';

export function HoursCriterionScreen(): ReactNode {
  const { t } = useTranslation();
  const { criterion, years, selectYear } = useHoursCriterion();
  const bars = criterion.months.map(({ firstDay, hundredths }) => ({
    label: formatMonthName(firstDay),
    value: hundredths,
  }));
  const barsWithHours = bars.filter((bar) => bar.value > 0);

  return (
    <StackScreen title={t('entries.criterion.title')}>
      {years.length > 1 && (
        <YearChips years={years} selectedYear={criterion.year} onSelect={selectYear} />
      )}
      <HoursCriterionSummary criterion={criterion} />
      {barsWithHours.length > 0 ? (
        <Card>
          <BarChart
            bars={bars}
            height={140}
            formatLabel={(month) => month.charAt(0).toUpperCase()}
            accessibilityLabel={barsWithHours
              .map((bar) => `${bar.label} ${formatHours(bar.value)}`)
              .join(', ')}
          />
        </Card>
      ) : (
        <Notice message={t('entries.criterion.empty', { year: criterion.year })} />
      )}
      <SectionHeader title={t('entries.criterion.breakdown')} />
      <RowGroup>
        <ValueRow
          label={t('entries.criterion.billable')}
          value={formatHours(criterion.billableHundredths)}
        />
        {criterion.categories.map(({ category, hundredths }) => (
          <ValueRow
            key={category}
            label={t(`entries.categories.${category}`)}
            value={formatHours(hundredths)}
          />
        ))}
        <ActionRow
          icon="add-circle-outline"
          label={t('entries.addNonBillable')}
          onPress={() => router.push('/entry/non-billable')}
        />
      </RowGroup>
      {barsWithHours.length > 0 && (
        <>
          <SectionHeader title={t('entries.criterion.perMonth')} />
          <RowGroup>
            {barsWithHours.map((bar) => (
              <ValueRow
                key={bar.label}
                label={bar.label.charAt(0).toUpperCase() + bar.label.slice(1)}
                value={formatHours(bar.value)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Text variant="caption" tone="secondary" className="px-1">
        {t('entries.criterion.explanation')}
      </Text>
    </StackScreen>
  );
}
