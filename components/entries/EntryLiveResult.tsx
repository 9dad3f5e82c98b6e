import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntryRange, isSameRange } from '@/domain/entries/entry-range';
import { type EntryFormValues, parseEntryQuantity } from '@/domain/schemas/entry-form';
import type { TimeEntry } from '@/types/records';

import { EntryResult } from './EntryResult';

interface EntryLiveResultProps {
  values: EntryFormValues;
  entry?: TimeEntry;
}

export function EntryLiveResult({ values, entry }: EntryLiveResultProps): ReactNode {
  const { t } = useTranslation();
  const quantity = parseEntryQuantity(values);

  if (!quantity) {
    const isHourly = values.category !== null || values.unit === 'hour';
    const hasRange = isHourly && values.mode === 'range' && !!values.start && !!values.end;
    return (
      <EntryResult
        entry={{ ...values, quantityHundredths: 0 }}
        label={hasRange ? t('entries.editor.invalidRange') : undefined}
      />
    );
  }

  // A stored range across a clock change may bill the hours worked, not those on the clock.
  const range = getEntryRange({ ...quantity, date: values.date });
  const { quantityHundredths } =
    entry && isSameRange(range, getEntryRange(entry)) ? entry : quantity;
  return <EntryResult entry={{ ...values, quantityHundredths }} />;
}
