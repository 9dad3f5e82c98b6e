import {
  entryFormSchema,
  parseEntryQuantity,
  toEntryFormValues,
} from '@/domain/schemas/entry-form';

import { getErrors } from './get-errors';

const nightShift = {
  clientId: 'client',
  templateId: 'template',
  category: null,
  date: '2027-03-11',
  mode: 'range',
  quantityHundredths: 400,
  start: '22:00',
  end: '02:30',
  breakMinutes: 30,
  description: 'Nachtdienst\nAfdeling 2',
  unit: 'hour',
  priceCents: 8000,
  vatRate: 21,
} as const;
const rangeValues = toEntryFormValues(nightShift);
const quantityValues = { ...rangeValues, mode: 'quantity' as const };

test('a prefilled form parses to the same entry', () => {
  expect(entryFormSchema.parse(rangeValues)).toEqual(nightShift);
});

test('reports the errors of all fields at once', () => {
  expect(getErrors(entryFormSchema, toEntryFormValues({ date: '2027-02-30' }))).toEqual({
    clientId: 'clientRequired',
    templateId: 'templateRequired',
    date: 'dateInvalid',
    quantity: 'quantityRequired',
  });
});

test('treats an empty client id as no client', () => {
  expect(getErrors(entryFormSchema, { ...rangeValues, clientId: '' })).toEqual({
    clientId: 'clientRequired',
  });
});

test.each([
  [2000, {}],
  [2001, { description: 'descriptionTooLong' }],
])('a description of %d characters has errors %j', (length, expected) => {
  expect(getErrors(entryFormSchema, { ...rangeValues, description: 'a'.repeat(length) })).toEqual(
    expected,
  );
});

test('a non-billable entry has hours, and no client, template or price', () => {
  expect(entryFormSchema.parse({ ...rangeValues, category: 'travel', unit: 'km' })).toEqual({
    ...nightShift,
    category: 'travel',
    clientId: null,
    templateId: null,
    priceCents: 0,
    vatRate: 0,
  });
});

describe('a typed quantity', () => {
  test.each([
    ['hour', '0,25', 25],
    ['hour', '24', 2400],
    ['km', '0,01', 1],
    ['km', '9.999,99', 999_999],
  ])('of unit %s accepts %s', (unit, quantity, expected) => {
    expect(entryFormSchema.parse({ ...quantityValues, unit, quantity }).quantityHundredths).toBe(
      expected,
    );
  });

  test.each([
    ['hour', '0,24', 'hoursTooSmall'],
    ['hour', '24,01', 'hoursTooLarge'],
    ['hour', '7:75', 'quantityInvalidMinutes'],
    ['hour', '7,555', 'quantityTooManyDecimals'],
    ['day', '0', 'quantityTooSmall'],
    ['km', '10.000', 'quantityTooLarge'],
  ])('of unit %s refuses %s as %s', (unit, quantity, expected) => {
    expect(getErrors(entryFormSchema, { ...quantityValues, unit, quantity })).toEqual({
      quantity: expected,
    });
  });

  test('ignores the range fields', () => {
    expect(entryFormSchema.parse({ ...quantityValues, quantity: '8', start: 'x' })).toMatchObject({
      quantityHundredths: 800,
      start: null,
      end: null,
      breakMinutes: 0,
    });
  });
});

describe('a time range', () => {
  test.each([
    ['', 450],
    ['45 min', 375],
    ['1:30', 300],
  ])('with the break %j is %d hundredths', (breakMinutes, expected) => {
    expect(entryFormSchema.parse({ ...rangeValues, breakMinutes }).quantityHundredths).toBe(
      expected,
    );
  });

  test('may be shorter than a quarter of an hour', () => {
    expect(
      entryFormSchema.parse({ ...rangeValues, end: '22:06', breakMinutes: '' }).quantityHundredths,
    ).toBe(10);
  });

  test('is ignored for other units than hours', () => {
    expect(entryFormSchema.parse({ ...rangeValues, unit: 'km', quantity: '64' })).toMatchObject({
      mode: 'quantity',
      quantityHundredths: 6400,
      start: null,
    });
  });

  test.each([
    ['start', '', 'startRequired'],
    ['end', '', 'endRequired'],
    ['end', '25:00', 'timeInvalid'],
    ['breakMinutes', '0,5', 'breakInvalid'],
    ['breakMinutes', '270', 'breakTooLong'],
  ])('refuses %s %j as %s', (fieldName, text, expected) => {
    expect(getErrors(entryFormSchema, { ...rangeValues, [fieldName]: text })).toEqual({
      [fieldName]: expected,
    });
  });
});

describe('parseEntryQuantity', () => {
  test('ignores errors in other fields', () => {
    expect(parseEntryQuantity({ ...rangeValues, clientId: null })?.quantityHundredths).toBe(400);
  });

  test('is null for an invalid quantity', () => {
    expect(parseEntryQuantity({ ...quantityValues, quantity: 'x' })).toBeNull();
  });
});
