import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { YearChips } from '@/components/ui/YearChips';
import { QUARTERS } from '@/domain/dates';
import { useHandoverPeriod, WHOLE_YEAR } from '@/hooks/handover/use-handover-period';
import { useShareHandover } from '@/hooks/handover/use-share-handover';
import { formatDateRange } from '@/templates/date-range';

import { OmissionsSheet } from './OmissionsSheet';

export function HandoverScreen(): ReactNode {
  const { t } = useTranslation();
  const { years, year, selectYear, quarter, selectQuarter, period, invoiceCount, entryCount } =
    useHandoverPeriod();
  const { shareHandover, progress, omissions, shareIncomplete, cancelHandover } =
    useShareHandover();
  const hasContents = invoiceCount + entryCount > 0;
  const periodOptions = [
    { value: WHOLE_YEAR, label: t('handover.wholeYear') },
    ...QUARTERS.map((value) => ({
      value,
      label: t('documents.vatOverview.quarter', { quarter: value }),
    })),
  ];

  // Running work belongs to the period that it started with, so another choice cancels it.
  function handleYearChange(nextYear: number): void {
    if (nextYear !== year) cancelHandover();
    selectYear(nextYear);
  }

  function handleQuarterChange(nextQuarter: number): void {
    if (nextQuarter !== quarter) cancelHandover();
    selectQuarter(nextQuarter);
  }

  const footer =
    progress === null ? (
      <Button
        icon="share-outline"
        label={t('handover.create')}
        onPress={() => shareHandover(period)}
      />
    ) : (
      <TaskProgress label={t('handover.creating')} progress={progress} onCancel={cancelHandover} />
    );

  return (
    <StackScreen title={t('handover.title')} footer={hasContents && footer}>
      <YearChips years={years} selectedYear={year} onSelect={handleYearChange} />
      <SegmentedControl
        accessibilityLabel={t('handover.period')}
        options={periodOptions}
        value={quarter}
        onChange={handleQuarterChange}
      />
      {hasContents ? (
        <>
          <SectionHeader
            title={t('handover.contents')}
            subtotal={formatDateRange(period.from, period.to)}
          />
          <RowGroup>
            <ListRow
              leading={<IconTile icon="bar-chart" />}
              title={t('handover.overview.title')}
              subtitle={t('handover.overview.subtitle')}
            />
            <ListRow
              leading={<IconTile icon="document-text" />}
              title={t('handover.invoices.title', { count: invoiceCount })}
              subtitle={t('handover.invoices.subtitle')}
            />
            <ListRow
              leading={<IconTile icon="time" />}
              title={t('handover.entries.title', { count: entryCount })}
              subtitle={t('handover.entries.subtitle')}
            />
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon="folder-open-outline"
          title={t('handover.empty.title')}
          message={t('handover.empty.message')}
        />
      )}
      <OmissionsSheet omissions={omissions} onShare={shareIncomplete} onClose={cancelHandover} />
    </StackScreen>
  );
}
