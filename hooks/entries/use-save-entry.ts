import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { getEntryRange, isSameRange } from '@/domain/entries/entry-range';
import type { EntryFormOutput } from '@/domain/schemas/entry-form';
import { useDialog } from '@/hooks/use-dialog';
import { saveEntry } from '@/services/entries/save-entry';
import { revealEntriesOf } from '@/store/entry-filter-store';
import type { IsoTimestamp, TimeEntry } from '@/types/records';

import { useAskRangeHours } from './use-ask-range-hours';
import { useWriteEntries } from './use-write-entries';

/** Returns a function that confirms an ambiguous range, saves, and resolves to whether it saved. */
export function useSaveEntry(
  entry: TimeEntry | undefined,
  timerStartedAt: IsoTimestamp | undefined,
): (fields: EntryFormOutput) => Promise<boolean> {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { confirm } = useDialog();
  const askRangeHours = useAskRangeHours();
  const writeEntries = useWriteEntries();
  // One id for the editor's lifetime, so that a second save cannot create a second entry.
  const [id] = useState(() => entry?.id ?? dependencies.createId());

  async function confirmQuantity(fields: EntryFormOutput): Promise<number | null> {
    const range = getEntryRange(fields);
    if (!range) return fields.quantityHundredths;

    const isStoredRange = isSameRange(range, entry ? getEntryRange(entry) : null);
    if (range.start === range.end && !isStoredRange) {
      const isConfirmed = await confirm({
        title: t('entries.editor.fullDayTitle'),
        message: t('entries.editor.fullDayMessage', { time: range.start }),
        confirmLabel: t('entries.editor.fullDayConfirm'),
        cancelLabel: t('entries.editor.fullDayCancel'),
      });
      if (!isConfirmed) return null;
    }
    return askRangeHours(range);
  }

  return async function saveFields(fields) {
    const quantityHundredths = await confirmQuantity(fields);
    if (quantityHundredths === null) return false;

    const request = { id, fields: { ...fields, quantityHundredths }, timerStartedAt };
    if (!writeEntries(() => saveEntry(dependencies, request))) return false;
    dependencies.haptics.notifySuccess();
    revealEntriesOf(fields.clientId);
    return true;
  };
}
