import { manualLineFormSchema, toManualLineFormValues } from '@/domain/schemas/manual-line-form';

import { getErrors } from './get-errors';

const discount = {
  date: '2027-03-11',
  title: 'Korting',
  quantityHundredths: 100,
  unit: 'piece',
  priceCents: -2500,
  vatRate: 21,
} as const;
const values = toManualLineFormValues(discount);

test('a prefilled form parses to the same line', () => {
  expect(manualLineFormSchema.parse(values)).toEqual(discount);
});

test('accepts more than 24 hours', () => {
  expect(
    manualLineFormSchema.parse({ ...values, unit: 'hour', quantity: '40:30' }).quantityHundredths,
  ).toBe(4050);
});

test.each([
  [{ title: ' ' }, { title: 'titleRequired' }],
  [{ quantity: '0' }, { quantity: 'quantityTooSmall' }],
  [{ price: '-100.000' }, { price: 'priceTooLarge' }],
  [{ quantity: '1000', price: '10.000' }, { price: 'lineTotalTooLarge' }],
])('refuses %j with %j', (overrides, expected) => {
  expect(getErrors(manualLineFormSchema, { ...values, ...overrides })).toEqual(expected);
});
