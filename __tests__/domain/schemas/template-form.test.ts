import { templateFormSchema, toTemplateFormValues } from '@/domain/schemas/template-form';

import { getErrors } from './get-errors';

const template = { name: 'Reiskosten', unit: 'km', priceCents: 23, vatRate: 9 } as const;
const values = toTemplateFormValues(template);

test('a prefilled form parses to the same template', () => {
  expect(templateFormSchema.parse(values)).toEqual(template);
});

test('a new template needs a name and a price', () => {
  expect(getErrors(templateFormSchema, toTemplateFormValues())).toEqual({
    name: 'nameRequired',
    price: 'priceRequired',
  });
});

test.each([
  ['0', 0],
  ['€ 99.999,99', 9_999_999],
])('accepts the price %s', (price, expected) => {
  expect(templateFormSchema.parse({ ...values, price }).priceCents).toBe(expected);
});

test.each([
  ['0.235', 'priceTooManyDecimals'],
  ['abc', 'priceInvalid'],
  ['-25', 'priceNegative'],
  ['100.000', 'priceTooLarge'],
])('refuses the price %s as %s', (price, expected) => {
  expect(getErrors(templateFormSchema, { ...values, price })).toEqual({ price: expected });
});
