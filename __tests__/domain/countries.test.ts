import { COUNTRIES, getCountryName, isEuCountry } from '@/domain/countries';

test.each([
  ['NL', 'Nederland'],
  ['BE', 'België'],
  ['US', 'Verenigde Staten'],
  ['ZZ', 'ZZ'],
])('getCountryName(%j) is %j', (code, expected) => {
  expect(getCountryName(code)).toBe(expected);
});

test.each([
  ['NL', true],
  ['GR', true],
  ['GB', false],
  ['NO', false],
  ['CW', false],
])('isEuCountry(%j) is %s', (code, expected) => {
  expect(isEuCountry(code)).toBe(expected);
});

test('lists the 27 EU member states', () => {
  expect(COUNTRIES.filter(({ code }) => isEuCountry(code))).toHaveLength(27);
});

test('lists countries in Dutch alphabetical order', () => {
  const names = COUNTRIES.map(({ name }) => name);

  expect(names).toEqual([...names].sort(new Intl.Collator('nl').compare));
});
