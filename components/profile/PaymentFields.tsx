import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { DECIMAL_INPUT_PROPS, UPPER_CASE_INPUT_PROPS } from '@/components/ui/input-props';
import type { ProfileControl } from '@/hooks/profile/use-profile-form';

interface PaymentFieldsProps {
  control: ProfileControl;
}

export function PaymentFields({ control }: PaymentFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="iban"
        label={t('profile.fields.iban')}
        hint={t('profile.fields.ibanHint')}
        {...UPPER_CASE_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="defaultRate"
        label={t('profile.fields.defaultRate')}
        hint={t('profile.fields.defaultRateHint')}
        prefix="€"
        suffix={t('clients.editor.exclVat')}
        {...DECIMAL_INPUT_PROPS}
        returnKeyType="done"
      />
    </>
  );
}
