import { deepEqual } from 'fast-equals';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getIsoWeek } from '@/domain/dates';
import { formatWeekMonths } from '@/domain/entries/calendar';
import type { WeekItem } from '@/domain/entries/list-items';
import { formatEuro } from '@/domain/money';
import { formatHours, joinDetails } from '@/locales/format';

interface WeekHeaderProps {
  week: WeekItem;
  currentYear: number;
}

export const WeekHeader = memo(function WeekHeader({
  week,
  currentYear,
}: WeekHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { weekStart, hourHundredths, amountCents } = week;

  return (
    <View
      accessible
      role="heading"
      className="flex-row flex-wrap items-baseline gap-x-2 px-1 pb-2.5 pt-4"
    >
      <Text variant="section">{t('entries.list.week', { week: getIsoWeek(weekStart).week })}</Text>
      <Text variant="caption" tone="secondary" className="grow">
        {formatWeekMonths(weekStart, currentYear)}
      </Text>
      <Text variant="caption" tone="secondary">
        {joinDetails(
          hourHundredths > 0 && formatHours(hourHundredths),
          amountCents > 0 && formatEuro(amountCents),
        )}
      </Text>
    </View>
  );
}, deepEqual);
