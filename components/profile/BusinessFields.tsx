import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/ui/AddressFields';
import { FormTextField } from '@/components/ui/FormTextField';
import type { ProfileControl } from '@/hooks/profile/use-profile-form';

interface BusinessFieldsProps {
  control: ProfileControl;
  /** Set where no field follows, so that the return key does not promise one. */
  isLastGroup?: boolean;
}

export function BusinessFields({ control, isLastGroup = false }: BusinessFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="tradeName"
        label={t('profile.fields.tradeName')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="organization"
      />
      <AddressFields control={control} isOwnAddress hasCountry={false} />
      <FormTextField
        control={control}
        name="email"
        label={t('profile.fields.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType={isLastGroup ? 'done' : 'next'}
      />
    </>
  );
}
