import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { DECIMAL_INPUT_PROPS } from '@/components/ui/input-props';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { EntryForm } from '@/hooks/entries/use-entry-form';
import { ENTRY_MODES } from '@/types/records';

import { EntryRangeFields } from './EntryRangeFields';

interface EntryQuantityFieldsProps {
  form: EntryForm;
  /** `null` for a new entry. */
  entryId: string | null;
}

export function EntryQuantityFields({ form, entryId }: EntryQuantityFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { category, templateId, mode } = form.values;
  const unit = category ? 'hour' : form.values.unit;

  return (
    <>
      {unit === 'hour' && (
        <SegmentedControl
          accessibilityLabel={t('entries.editor.mode')}
          options={ENTRY_MODES.map((value) => ({
            value,
            label: t(`entries.editor.modes.${value}`),
          }))}
          value={mode}
          onChange={(nextMode) => form.changeValues({ mode: nextMode })}
        />
      )}
      {unit === 'hour' && mode === 'range' ? (
        <EntryRangeFields form={form} entryId={entryId} />
      ) : (
        <FormTextField
          control={form.control}
          name="quantity"
          label={t(`entries.editor.quantity.${unit}`)}
          placeholder="0"
          suffix={t(`units.plural.${unit}`)}
          {...DECIMAL_INPUT_PROPS}
          autoFocus={entryId === null && (category ?? templateId) !== null}
          isLarge
        />
      )}
    </>
  );
}
