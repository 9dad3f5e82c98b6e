import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { INTEGER_INPUT_PROPS, UPPER_CASE_INPUT_PROPS } from '@/components/ui/input-props';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ProfileControl } from '@/hooks/profile/use-profile-form';
import { VAT_STATUSES } from '@/types/records';

interface RegistrationFieldsProps {
  control: ProfileControl;
  isLastGroup?: boolean;
}

export function RegistrationFields({
  control,
  isLastGroup = false,
}: RegistrationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: vatStatus } = useController({ control, name: 'vatStatus' });
  const isExempt = vatStatus.value === 'exempt';

  return (
    <>
      <FormTextField
        control={control}
        name="kvk"
        label={t('profile.fields.kvk')}
        {...INTEGER_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="vatId"
        label={t('profile.fields.vatId')}
        hint={t(isExempt ? 'profile.fields.vatIdExemptHint' : 'profile.fields.vatIdHint')}
        {...UPPER_CASE_INPUT_PROPS}
        returnKeyType={isLastGroup ? 'done' : 'next'}
      />
      <View role="radiogroup" aria-label={t('profile.fields.vatStatus')}>
        <RowGroup>
          {VAT_STATUSES.map((status) => (
            <RadioRow
              key={status}
              title={t(`profile.vatStatuses.${status}.title`)}
              subtitle={t(`profile.vatStatuses.${status}.description`)}
              isSelected={status === vatStatus.value}
              onPress={() => vatStatus.onChange(status)}
            />
          ))}
        </RowGroup>
      </View>
    </>
  );
}
