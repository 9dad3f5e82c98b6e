import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientPickerRow } from '@/components/clients/ClientPickerRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateRow } from '@/components/ui/DateRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { translateFieldError } from '@/components/ui/translate-field-error';
import { ValueRow } from '@/components/ui/ValueRow';
import type { EntryForm } from '@/hooks/entries/use-entry-form';
import { NON_BILLABLE_CATEGORIES } from '@/types/records';

import { TemplateChips } from './TemplateChips';

interface EntrySubjectFieldsProps {
  form: EntryForm;
}

/** The date, with the client and template or with the category of non-billable hours. */
export function EntrySubjectFields({ form }: EntrySubjectFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values, changeValues } = form;
  const { errors } = form.formState;

  return (
    <>
      <RowGroup>
        {values.category ? (
          <ValueRow label={t('entries.editor.kind')} value={t('entries.nonBillable')} />
        ) : (
          <ClientPickerRow
            clientId={values.clientId}
            onChange={(client) => form.selectClient(client.id)}
            error={translateFieldError(errors.clientId)}
          />
        )}
        <DateRow
          label={t('entries.editor.date')}
          value={values.date}
          hasWeekday
          onChange={(date) => changeValues({ date })}
          error={translateFieldError(errors.date)}
        />
      </RowGroup>
      {values.category ? (
        <ChipRow>
          {NON_BILLABLE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={t(`entries.categories.${category}`)}
              isSelected={category === values.category}
              onPress={() => changeValues({ category })}
            />
          ))}
        </ChipRow>
      ) : (
        <TemplateChips form={form} />
      )}
    </>
  );
}
