import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/Columns';
import { FieldError } from '@/components/ui/FieldError';
import { TimeCard } from '@/components/ui/TimeCard';
import { translateFieldError } from '@/components/ui/translate-field-error';
import { getEntryRange } from '@/domain/entries/entry-range';
import { parseEntryQuantity } from '@/domain/schemas/entry-form';
import { endsNextDay } from '@/domain/time-range';
import type { EntryForm } from '@/hooks/entries/use-entry-form';

import { BreakRow } from './BreakRow';
import { RangeNotices } from './RangeNotices';

interface EntryRangeFieldsProps {
  form: EntryForm;
  entryId: string | null;
}

export function EntryRangeFields({ form, entryId }: EntryRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values, changeValues } = form;
  const { errors } = form.formState;
  const { date, start, end } = values;
  const quantity = parseEntryQuantity(values);
  const range = quantity && getEntryRange({ ...quantity, date });

  return (
    <>
      <Columns>
        <TimeCard
          label={t('entries.editor.start')}
          value={start}
          onChange={(time) => changeValues({ start: time })}
          isInvalid={!!errors.start}
        />
        <TimeCard
          label={t('entries.editor.end')}
          value={end}
          onChange={(time) => changeValues({ end: time })}
          badgeLabel={start && end && endsNextDay(values) ? t('entries.nextDay') : undefined}
          isInvalid={!!errors.end}
        />
      </Columns>
      <FieldError message={translateFieldError(errors.start ?? errors.end)} />
      <BreakRow
        value={values.breakMinutes}
        onChange={(breakMinutes) => changeValues({ breakMinutes })}
        error={translateFieldError(errors.breakMinutes)}
      />
      {range && <RangeNotices range={range} entryId={entryId} />}
    </>
  );
}
