import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/ui/AddressFields';
import { FormTextField } from '@/components/ui/FormTextField';
import {
  EMAIL_INPUT_PROPS,
  INTEGER_INPUT_PROPS,
  NAME_INPUT_PROPS,
  UPPER_CASE_INPUT_PROPS,
} from '@/components/ui/input-props';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HOME_COUNTRY, isEuCountry } from '@/domain/countries';
import type { ClientControl } from '@/hooks/clients/use-client-form';

interface ClientDetailFieldsProps {
  control: ClientControl;
}

export function ClientDetailFields({ control }: ClientDetailFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [country, kvk] = useWatch({ control, name: ['country', 'kvk'] });
  const isDutch = country === HOME_COUNTRY;
  // A foreign client has no KvK number, but text in a hidden field could block saving.
  const hasKvkField = isDutch || kvk !== '';

  return (
    <>
      <SectionHeader title={t('clients.editor.sections.details')} />
      <FormTextField
        control={control}
        name="contact"
        label={t('clients.editor.contact')}
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('clients.editor.email')}
        {...EMAIL_INPUT_PROPS}
      />
      <AddressFields control={control} />
      {hasKvkField && (
        <FormTextField
          control={control}
          name="kvk"
          label={t('clients.editor.kvk')}
          {...INTEGER_INPUT_PROPS}
        />
      )}
      <FormTextField
        control={control}
        name="vatId"
        label={t('clients.editor.vatId')}
        hint={!isDutch && isEuCountry(country) ? t('clients.editor.vatIdEuHint') : undefined}
        {...UPPER_CASE_INPUT_PROPS}
      />
    </>
  );
}
