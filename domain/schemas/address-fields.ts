import { HOME_COUNTRY, isCountryCode } from '@/domain/countries';
import { parsePostcode } from '@/domain/identifiers';
import type { Address } from '@/types/records';

import { createField, type Field, shortTextField } from './fields';

const dutchPostcodeField = createField((text, refuse) =>
  text === '' ? '' : (parsePostcode(text) ?? refuse('validation.postcodeInvalid')),
);

const countryField = createField((code, refuse) =>
  isCountryCode(code) ? code : refuse('validation.countryRequired'),
);

/** A foreign postcode is free text. */
export function createAddressFields(country: string): Record<keyof Address, Field<string>> {
  return {
    street: shortTextField,
    postcode: country === HOME_COUNTRY ? dutchPostcodeField : shortTextField,
    city: shortTextField,
    country: countryField,
  };
}

export function toAddressFormValues(address?: Address | null): Address {
  return {
    street: address?.street ?? '',
    postcode: address?.postcode ?? '',
    city: address?.city ?? '',
    country: address?.country ?? HOME_COUNTRY,
  };
}
