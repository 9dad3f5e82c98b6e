import { getDate, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinLabels } from '@/components/ui/join-labels';
import { Text } from '@/components/ui/Text';
import { formatDateWithWeekday } from '@/domain/dates';
import { mergeClasses } from '@/theme/merge-classes';
import type { IsoDate } from '@/types/records';

/** Seven columns leave no room for larger text. */
export const CALENDAR_MAX_FONT_SCALE = 1.3;

interface CalendarDayProps {
  date: IsoDate;
  isToday: boolean;
  isSelected: boolean;
  isRecorded: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  isToday,
  isSelected,
  isRecorded,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinLabels(
        formatDateWithWeekday(date),
        isRecorded ? t('entries.repeat.recordedDay') : undefined,
      )}
      onPress={onPress}
      className="h-12 p-0.5 active:opacity-70"
    >
      <View
        className={mergeClasses(
          'flex-1 items-center justify-center rounded-xl',
          isToday && 'bg-surface-variant',
          isSelected && 'bg-primary',
        )}
      >
        <Text
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          tone={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
        >
          {getDate(parseISO(date))}
        </Text>
        {isRecorded && (
          <View
            className={mergeClasses(
              'absolute bottom-1 h-[5px] w-[5px] rounded-full',
              isSelected ? 'bg-surface' : 'bg-primary',
            )}
          />
        )}
      </View>
    </Pressable>
  );
}
