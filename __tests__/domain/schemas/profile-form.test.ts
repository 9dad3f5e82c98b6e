import { profileFormSchema, toProfileFormValues } from '@/domain/schemas/profile-form';

import { getErrors } from './get-errors';

const typedValues = {
  ...toProfileFormValues(),
  tradeName: ' Studio\u0000 Noorderlicht ',
  kvk: '1234 5678',
  vatId: '0024.55.799.b11',
  iban: 'nl91 abna 0417 1643 00',
  postcode: '3511ab',
  defaultRate: '80,-',
};

test('accepts an empty form', () => {
  expect(profileFormSchema.parse(toProfileFormValues())).toMatchObject({
    tradeName: '',
    country: 'NL',
    defaultRateCents: null,
  });
});

test('normalizes typed values', () => {
  expect(profileFormSchema.parse(typedValues)).toMatchObject({
    tradeName: 'Studio Noorderlicht',
    kvk: '12345678',
    vatId: 'NL002455799B11',
    iban: 'NL91ABNA0417164300',
    postcode: '3511 AB',
    defaultRateCents: 8000,
  });
});

test('a prefilled form parses to the same profile', () => {
  const profile = profileFormSchema.parse(typedValues);

  expect(profileFormSchema.parse(toProfileFormValues(profile))).toEqual(profile);
});

test.each([
  ['kvk', '1234567', 'kvkInvalid'],
  ['vatId', 'NL123456789B90', 'vatIdChecksum'],
  ['vatId', 'BE0403170701', 'vatIdDutchFormat'],
  ['iban', 'NL92ABNA0417164300', 'ibanInvalid'],
  ['iban', '417164300', 'ibanFormat'],
  ['postcode', '3511', 'postcodeInvalid'],
  ['email', 'info@', 'emailInvalid'],
  ['defaultRate', '-5', 'priceNegative'],
])('refuses %s %j as %s', (fieldName, text, expected) => {
  expect(getErrors(profileFormSchema, { ...typedValues, [fieldName]: text })).toEqual({
    [fieldName]: expected,
  });
});
