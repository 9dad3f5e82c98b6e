/** Each field accepts empty text: sending an invoice checks what is missing. */
import { HOME_COUNTRY, isEuCountry } from '@/domain/countries';
import {
  compactIdentifier,
  getVatIdPrefix,
  hasVatIdFormat,
  parseIban,
  parseKvk,
  parseVatId,
} from '@/domain/identifiers';

import { createField, type Field, shortTextField } from './fields';

export const kvkField = createField((text, refuse) =>
  text === '' ? '' : (parseKvk(text) ?? refuse('validation.kvkInvalid')),
);

export const ibanField = createField((text, refuse) => {
  if (text === '') return '';
  const startsWithLetters = /^[A-Z]{2}/.test(compactIdentifier(text));
  return (
    parseIban(text) ??
    refuse(startsWithLetters ? 'validation.ibanInvalid' : 'validation.ibanFormat')
  );
});

/** A missing prefix is taken from `country`. */
function completeVatId(text: string, country: string): string {
  const vatId = compactIdentifier(text);
  return hasVatIdFormat(vatId) ? vatId : getVatIdPrefix(country) + vatId;
}

export const dutchVatIdField = createField((text, refuse) => {
  if (text === '') return '';
  const vatId = completeVatId(text, HOME_COUNTRY);
  if (!hasVatIdFormat(vatId) || !vatId.startsWith(HOME_COUNTRY)) {
    return refuse('validation.vatIdDutchFormat');
  }
  return parseVatId(vatId) ?? refuse('validation.vatIdChecksum');
});

/** An ID of `country` itself within the EU, and free text outside it. */
export function createClientVatIdField(country: string): Field<string> {
  if (!isEuCountry(country)) return shortTextField;

  return createField((text, refuse) => {
    if (text === '') return '';
    const vatId = completeVatId(text, country);
    if (!hasVatIdFormat(vatId)) {
      return refuse(
        country === HOME_COUNTRY ? 'validation.vatIdDutchFormat' : 'validation.vatIdForeignFormat',
      );
    }
    if (!vatId.startsWith(getVatIdPrefix(country))) return refuse('validation.vatIdOtherCountry');
    return parseVatId(vatId) ?? refuse('validation.vatIdChecksum');
  });
}
