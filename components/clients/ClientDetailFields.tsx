import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/ui/AddressFields';
import { FormTextField } from '@/components/ui/FormTextField';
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
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('clients.editor.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <AddressFields control={control} />
      {hasKvkField && (
        <FormTextField
          control={control}
          name="kvk"
          label={t('clients.editor.kvk')}
          keyboardType="number-pad"
          autoComplete="off"
        />
      )}
      <FormTextField
        control={control}
        name="vatId"
        label={t('clients.editor.vatId')}
        hint={!isDutch && isEuCountry(country) ? t('clients.editor.vatIdEuHint') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </>
  );
}
