import { useTranslation } from 'react-i18next';

import { formatDateWithWeekday } from '@/domain/dates';
import { type EntryRange, findClockChange } from '@/domain/entries/entry-range';
import { calculateRangeHundredths } from '@/domain/time-range';
import { useDialog } from '@/hooks/use-dialog';
import { formatHours } from '@/locales/format';
import { formatClockChange } from '@/locales/format-entry';

/**
 * Returns a function that gives the hundredths to bill for a range. Across a clock change it asks
 * which figure to take, and resolves to `null` when the user cancels.
 */
export function useAskRangeHours(): (range: EntryRange) => Promise<number | null> {
  const { t } = useTranslation();
  const { choose } = useDialog();

  return async function askRangeHours(range) {
    const clockChange = findClockChange(range);
    if (!clockChange) return calculateRangeHundredths(range);

    const figures = [
      { value: clockChange.workedHundredths, key: 'entries.clockChange.workedOption' },
      { value: clockChange.clockHundredths, key: 'entries.clockChange.clockOption' },
    ] as const;
    return choose({
      title: t('entries.clockChange.title'),
      message: t('entries.clockChange.question', {
        figures: formatClockChange(clockChange),
        date: formatDateWithWeekday(range.date),
      }),
      options: figures.flatMap(({ value, key }) =>
        value === null ? [] : [{ value, label: t(key, { quantity: formatHours(value) }) }],
      ),
    });
  };
}
