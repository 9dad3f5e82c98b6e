import { deepEqual } from 'fast-equals';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/ui/Badge';
import { DateTile } from '@/components/ui/DateTile';
import { joinLabels } from '@/components/ui/join-labels';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { formatDate } from '@/domain/dates';
import { getEntryRange } from '@/domain/entries/entry-range';
import { calculateLineCents, formatEuro } from '@/domain/money';
import { endsNextDay } from '@/domain/time-range';
import type { OpenDetail } from '@/hooks/use-split-view';
import { formatQuantityWithUnit, joinDetails } from '@/locales/format';
import { formatEntryTitle } from '@/locales/format-entry';
import type { EntryStatus, ListedEntry } from '@/types/entry';

interface EntryRowProps {
  entry: ListedEntry;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  openDetail: OpenDetail;
  onRepeat: (entry: ListedEntry) => void;
}

const STATUS_TONES: Record<EntryStatus, BadgeProps['tone']> = {
  open: 'warning',
  concept: 'info',
  invoiced: 'success',
  nonBillable: 'neutral',
};

export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactNode {
  const { entry, isFirst, isLast, isSelected, openDetail, onRepeat } = props;
  const { t } = useTranslation();
  const { date, status, category, quantityHundredths, unit, priceCents } = entry;
  const range = getEntryRange(entry);
  const title = formatEntryTitle(entry);
  const subtitle = joinDetails(
    entry.templateName,
    formatQuantityWithUnit(quantityHundredths, unit),
    range && endsNextDay(range) && t('entries.nextDay'),
  );
  const amount = category
    ? undefined
    : formatEuro(calculateLineCents(quantityHundredths, priceCents));
  const statusLabel = t(`entries.status.${status}`);

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<DateTile date={date} />}
        title={title}
        subtitle={subtitle}
        amount={amount}
        badge={{ label: statusLabel, tone: STATUS_TONES[status] }}
        accessibilityLabel={joinLabels(title, subtitle, amount, statusLabel, formatDate(date))}
        isSelected={isSelected}
        onPress={() => openDetail(entry.id, `/entry/${entry.id}`)}
        onLongPress={() => onRepeat(entry)}
      />
    </RowGroupItem>
  );
}, deepEqual);
