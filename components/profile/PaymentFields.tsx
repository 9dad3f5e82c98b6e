import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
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
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="defaultRate"
        label={t('profile.fields.defaultRate')}
        hint={t('profile.fields.defaultRateHint')}
        prefix="€"
        suffix={t('clients.editor.exclVat')}
        keyboardType="decimal-pad"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
