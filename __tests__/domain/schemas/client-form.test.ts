import { zodResolver } from '@hookform/resolvers/zod';

import { clientFormSchema, toClientFormValues } from '@/domain/schemas/client-form';

import { getErrors } from './get-errors';

const values = { ...toClientFormValues(), name: 'Zorggroep De Linde' };

test('needs only a name', () => {
  expect(clientFormSchema.parse(values)).toMatchObject({
    country: 'NL',
    paymentTermDays: 14,
    lineGrouping: 'perEntry',
  });
});

test.each([
  [{ country: 'BE', vatId: 'be 0403.170.701' }, { vatId: 'BE0403170701' }],
  [{ country: 'BE', vatId: '0403.170.701' }, { vatId: 'BE0403170701' }],
  [{ country: 'GR', vatId: 'EL094259216' }, { vatId: 'EL094259216' }],
  [{ country: 'CH', vatId: 'CHE-123.456.789 MWST' }, { vatId: 'CHE-123.456.789 MWST' }],
  [{ country: 'GB', postcode: 'SW1A 1AA' }, { postcode: 'SW1A 1AA' }],
  [{ paymentTermDays: '30 dagen' }, { paymentTermDays: 30 }],
  [{ paymentTermDays: '0' }, { paymentTermDays: 0 }],
])('parses %j as %j', (overrides, expected) => {
  expect(clientFormSchema.parse({ ...values, ...overrides })).toMatchObject(expected);
});

test.each([
  [{ name: ' \u0000 ' }, { name: 'nameRequired' }],
  [{ country: '' }, { country: 'countryRequired' }],
  [{ vatId: 'BE0403170701' }, { vatId: 'vatIdOtherCountry' }],
  [{ vatId: 'NL123456789B90' }, { vatId: 'vatIdChecksum' }],
  [{ vatId: 'NL123' }, { vatId: 'vatIdDutchFormat' }],
  [{ country: 'DE', vatId: 'DE123' }, { vatId: 'vatIdForeignFormat' }],
  [{ paymentTermDays: '366' }, { paymentTermDays: 'paymentTermInvalid' }],
  [{ paymentTermDays: '' }, { paymentTermDays: 'paymentTermInvalid' }],
])('refuses %j with %j', (overrides, expected) => {
  expect(getErrors(clientFormSchema, { ...values, ...overrides })).toEqual(expected);
});

test.each([
  [254, {}],
  [255, { name: 'textTooLong' }],
])('a name of %d characters has errors %j', (length, expected) => {
  expect(getErrors(clientFormSchema, { ...values, name: 'a'.repeat(length) })).toEqual(expected);
});

test('a prefilled form parses to the same client', () => {
  const client = clientFormSchema.parse({
    ...values,
    postcode: '3511ab',
    paymentTermDays: '30',
    defaultReference: 'PO-1',
  });

  expect(clientFormSchema.parse(toClientFormValues(client))).toEqual(client);
});

test('gives react-hook-form the errors of all fields at once', async () => {
  const resolve = zodResolver(clientFormSchema);

  const { errors } = await resolve({ ...values, name: '', postcode: '1' }, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });

  expect(errors).toMatchObject({
    name: { message: 'validation.nameRequired' },
    postcode: { message: 'validation.postcodeInvalid' },
  });
});
