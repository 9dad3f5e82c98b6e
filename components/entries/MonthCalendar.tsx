import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatMonth, formatWeekday, getWeekStart } from '@/domain/dates';
import {
  getMonthStart,
  getNextMonthStart,
  getPreviousMonthStart,
  listWeekDays,
  listWeekStarts,
} from '@/domain/entries/calendar';
import type { IsoDate } from '@/types/records';

import { CALENDAR_MAX_FONT_SCALE, CalendarDay } from './CalendarDay';

interface MonthCalendarProps {
  monthStart: IsoDate;
  today: IsoDate;
  selectedDates: IsoDate[];
  recordedDates: IsoDate[];
  onChangeMonth: (monthStart: IsoDate) => void;
  onToggle: (date: IsoDate) => void;
}

/** The system's date pickers select one day only. */
export function MonthCalendar({
  monthStart,
  today,
  selectedDates,
  recordedDates,
  onChangeMonth,
  onToggle,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="p-1.5">
      <View className="flex-row items-center">
        <IconButton
          variant="ghost"
          icon="chevron-back"
          accessibilityLabel={t('entries.repeat.previousMonth')}
          onPress={() => onChangeMonth(getPreviousMonthStart(monthStart))}
        />
        <Text role="heading" variant="section" className="flex-1 text-center">
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          variant="ghost"
          icon="chevron-forward"
          accessibilityLabel={t('entries.repeat.nextMonth')}
          onPress={() => onChangeMonth(getNextMonthStart(monthStart))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {listWeekDays(getWeekStart(monthStart)).map((date) => (
          <Text
            key={date}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      {listWeekStarts(monthStart).map((weekStart) => (
        <View key={weekStart} className="flex-row">
          {listWeekDays(weekStart).map((date) => (
            <View key={date} className="flex-1">
              {getMonthStart(date) === monthStart && (
                <CalendarDay
                  date={date}
                  isToday={date === today}
                  isSelected={selectedDates.includes(date)}
                  isRecorded={recordedDates.includes(date)}
                  onPress={() => onToggle(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
