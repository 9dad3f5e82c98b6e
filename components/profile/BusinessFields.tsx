import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/ui/AddressFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/ui/input-props';
import type { ProfileControl } from '@/hooks/profile/use-profile-form';

interface BusinessFieldsProps {
  control: ProfileControl;
  /** Set when no field follows, which changes the return key from `next` to `done`. */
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
        {...NAME_INPUT_PROPS}
        autoComplete="organization"
      />
      <AddressFields control={control} isOwnAddress hasCountry={false} />
      <FormTextField
        control={control}
        name="email"
        label={t('profile.fields.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        returnKeyType={isLastGroup ? 'done' : 'next'}
      />
    </>
  );
}
