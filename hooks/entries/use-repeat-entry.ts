import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { formatDateWithWeekday, getToday } from '@/domain/dates';
import { getEntryRange } from '@/domain/entries/entry-range';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useToast } from '@/hooks/use-toast';
import { repeatEntry, type Repetition } from '@/services/entries/repeat-entry';
import { deleteEntries } from '@/services/entries/save-entry';
import type { IsoDate, TimeEntry } from '@/types/records';

import { useAskRangeHours } from './use-ask-range-hours';
import { useWriteEntries } from './use-write-entries';

type NonEmptyDates = [IsoDate, ...IsoDate[]];

/** Each function resolves to whether it wrote the entries. */
interface RepeatActions {
  repeatToday: (source: TimeEntry) => Promise<boolean>;
  repeatOnDates: (source: TimeEntry, dates: NonEmptyDates) => Promise<boolean>;
}

export function useRepeatEntry(): RepeatActions {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showToast } = useToast();
  const askRangeHours = useAskRangeHours();
  const attemptWrite = useAttemptWrite();
  const writeEntries = useWriteEntries();

  async function repeatOnDates(source: TimeEntry, dates: NonEmptyDates): Promise<boolean> {
    const repetitions: Repetition[] = [];
    for (const date of dates) {
      const range = getEntryRange({ ...source, date });
      const quantityHundredths = range ? await askRangeHours(range) : source.quantityHundredths;
      if (quantityHundredths === null) return false;
      repetitions.push({ date, quantityHundredths });
    }

    return attemptWrite(() => {
      const { ids, hasOverlap } = repeatEntry(dependencies, source.id, repetitions);
      const date = formatDateWithWeekday(dates[0]);
      const message = t('entries.repeat.done', { count: ids.length, date });
      dependencies.haptics.notifySuccess();
      showToast({
        message: hasOverlap ? t('entries.repeat.doneWithOverlap', { message }) : message,
        onUndo: () => writeEntries(() => deleteEntries(dependencies, ids)),
      });
    });
  }

  return {
    repeatOnDates,
    repeatToday: (source) => repeatOnDates(source, [getToday(dependencies.clock.getNow())]),
  };
}
