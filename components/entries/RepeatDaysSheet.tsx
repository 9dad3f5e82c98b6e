import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FooterResult } from '@/components/ui/FooterResult';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { addDays } from '@/domain/dates';
import { getMonthStart, getNextMonthStart } from '@/domain/entries/calendar';
import { calculateLineCents, formatEuro } from '@/domain/money';
import { useRecordedDates, useRepeatedEntry } from '@/hooks/entries/use-entry-queries';
import { useRepeatEntry } from '@/hooks/entries/use-repeat-entry';
import { useToday } from '@/hooks/use-today';
import { formatEntryTitle, formatEntryWork } from '@/locales/format-entry';
import type { ListedEntry } from '@/types/entry';
import type { IsoDate } from '@/types/records';

import { MonthCalendar } from './MonthCalendar';

interface RepeatDaysSheetProps {
  source: ListedEntry;
  onClose: () => void;
  onRepeated?: () => void;
}

export function RepeatDaysSheet({ source, onClose, onRepeated }: RepeatDaysSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [dates, setDates] = useState<IsoDate[]>([]);
  const entry = useRepeatedEntry(source);
  const monthEnd = addDays(getNextMonthStart(monthStart), -1);
  const recordedDates = useRecordedDates(source, { from: monthStart, to: monthEnd });
  const { repeatOnDates } = useRepeatEntry();
  const amountCents = dates.length * calculateLineCents(entry.quantityHundredths, entry.priceCents);

  function handleToggle(date: IsoDate): void {
    setDates(dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date]);
  }

  async function handleConfirm(): Promise<void> {
    const [firstDate, ...otherDates] = [...dates].sort();
    if (!firstDate || !(await repeatOnDates(source, [firstDate, ...otherDates]))) return;
    onClose();
    onRepeated?.();
  }

  return (
    <Sheet
      isOpen
      title={t('entries.repeat.daysTitle')}
      onClose={onClose}
      footer={
        <View className="gap-3 pt-2">
          <FooterResult
            label={formatEntryTitle(entry)}
            caption={formatEntryWork(entry)}
            amount={entry.category ? undefined : formatEuro(amountCents)}
          />
          <Button
            label={
              dates.length > 0
                ? t('entries.repeat.confirm', { count: dates.length })
                : t('entries.repeat.chooseDays')
            }
            isDisabled={dates.length === 0}
            onPress={handleConfirm}
          />
        </View>
      }
    >
      <MonthCalendar
        monthStart={monthStart}
        today={today}
        selectedDates={dates}
        recordedDates={recordedDates}
        onChangeMonth={setMonthStart}
        onToggle={handleToggle}
      />
      <Text variant="caption" tone="secondary" className="px-1">
        {t('entries.repeat.recordedLegend')}
      </Text>
    </Sheet>
  );
}
