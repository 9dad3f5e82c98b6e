import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { formatDateWithWeekday } from '@/domain/dates';
import { type EntryRange, findClockChange } from '@/domain/entries/entry-range';
import { useOverlappingEntry } from '@/hooks/entries/use-entry-queries';
import { formatClockChange, formatEntryTitle, formatTimes } from '@/locales/format-entry';

interface RangeNoticesProps {
  range: EntryRange;
  entryId: string | null;
}

export function RangeNotices({ range, entryId }: RangeNoticesProps): ReactNode {
  const { t } = useTranslation();
  const clockChange = findClockChange(range);
  const overlappingEntry = useOverlappingEntry(range, entryId);

  return (
    <>
      {clockChange && (
        <Notice
          icon="time"
          title={t('entries.clockChange.title')}
          message={formatClockChange(clockChange)}
        />
      )}
      {overlappingEntry && (
        <Notice
          tone="warning"
          title={t('entries.editor.overlapTitle')}
          message={t('entries.editor.overlapMessage', {
            name: formatEntryTitle(overlappingEntry),
            date: formatDateWithWeekday(overlappingEntry.date),
            times: formatTimes(overlappingEntry),
          })}
        />
      )}
    </>
  );
}
