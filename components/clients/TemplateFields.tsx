import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { DECIMAL_INPUT_PROPS } from '@/components/ui/input-props';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TemplateFormOutput, TemplateFormValues } from '@/domain/schemas/template-form';
import { useProfile } from '@/hooks/profile/use-profile';
import { UNITS, VAT_RATES } from '@/types/records';

interface TemplateFieldsProps {
  control: Control<TemplateFormValues, unknown, TemplateFormOutput>;
}

export function TemplateFields({ control }: TemplateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { vatStatus } = useProfile();
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: vatRate } = useController({ control, name: 'vatRate' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('clients.templates.name')}
        placeholder={t('clients.templates.namePlaceholder')}
        autoComplete="off"
      />
      <SegmentedControl
        accessibilityLabel={t('clients.templates.unit')}
        options={UNITS.map((value) => ({ value, label: t(`clients.templates.units.${value}`) }))}
        value={unit.value}
        onChange={unit.onChange}
      />
      <FormTextField
        control={control}
        name="price"
        label={t('clients.templates.price', { unit: t(`units.singular.${unit.value}`) })}
        prefix="€"
        suffix={t('clients.editor.exclVat')}
        {...DECIMAL_INPUT_PROPS}
        returnKeyType="done"
      />
      {vatStatus === 'standard' ? (
        <SegmentedControl
          accessibilityLabel={t('clients.templates.vatRate')}
          options={VAT_RATES.map((value) => ({
            value,
            label: t('clients.templates.vatRateOption', { vatRate: value }),
          }))}
          value={vatRate.value}
          onChange={vatRate.onChange}
        />
      ) : (
        <Notice message={t('clients.templates.noVat')} />
      )}
    </>
  );
}
