import type { ReactNode } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { COUNTRIES, HOME_COUNTRY } from '@/domain/countries';
import type { Address } from '@/types/records';

import { Columns } from './Columns';
import { FormTextField } from './FormTextField';
import { NAME_INPUT_PROPS, UPPER_CASE_INPUT_PROPS } from './input-props';
import { RowGroup } from './RowGroup';
import { SelectRow } from './SelectRow';
import { translateFieldError } from './translate-field-error';

interface AddressFieldsProps<Values extends Address, Output> {
  control: Control<Values, unknown, Output>;
  /** Offers the device owner's address for autofill. */
  isOwnAddress?: boolean;
  hasCountry?: boolean;
}

const COUNTRY_OPTIONS = [
  ...COUNTRIES.filter(({ code }) => code === HOME_COUNTRY),
  ...COUNTRIES.filter(({ code }) => code !== HOME_COUNTRY),
].map(({ code, name }) => ({ value: code, label: name }));

export function AddressFields<Values extends Address, Output>({
  control,
  isOwnAddress = false,
  hasCountry = true,
}: AddressFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  // TypeScript cannot derive the paths of a type parameter from its constraint.
  const toPath = (name: keyof Address): FieldPath<Values> => name as FieldPath<Values>;
  const country = useController({ control, name: toPath('country') });

  return (
    <>
      <FormTextField
        control={control}
        name={toPath('street')}
        label={t('common.address.street')}
        {...NAME_INPUT_PROPS}
        autoComplete={isOwnAddress ? 'street-address' : 'off'}
      />
      <Columns>
        <FormTextField
          control={control}
          name={toPath('postcode')}
          label={t('common.address.postcode')}
          {...UPPER_CASE_INPUT_PROPS}
          autoComplete={isOwnAddress ? 'postal-code' : 'off'}
        />
        <FormTextField
          control={control}
          name={toPath('city')}
          label={t('common.address.city')}
          {...NAME_INPUT_PROPS}
          autoComplete={isOwnAddress ? 'postal-address-locality' : 'off'}
          textContentType={isOwnAddress ? 'addressCity' : 'none'}
        />
      </Columns>
      {hasCountry && (
        <RowGroup>
          <SelectRow
            label={t('common.address.country')}
            options={COUNTRY_OPTIONS}
            value={country.field.value}
            onChange={country.field.onChange}
            error={translateFieldError(country.fieldState.error)}
          />
        </RowGroup>
      )}
    </>
  );
}
