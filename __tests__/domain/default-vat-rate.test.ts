import { getDefaultVatRate } from '@/domain/default-vat-rate';

test.each([
  ['a Dutch client', 'standard', 'NL', 'NL004495445B01', 21],
  ['the KOR', 'smallBusiness', 'NL', '', 0],
  ['an exempt profile', 'exempt', 'NL', '', 0],
  ['a business elsewhere in the EU', 'standard', 'BE', 'BE0123456749', 0],
  ['an EU client without a VAT ID', 'standard', 'BE', '', 21],
  ['a client outside the EU', 'standard', 'US', '', 0],
] as const)('returns the rate for %s', (_, vatStatus, country, vatId, expectedRate) => {
  expect(getDefaultVatRate(vatStatus, { country, vatId, isVatExempt: false })).toBe(expectedRate);
});

test('returns 0% for a client that is remembered as exempt', () => {
  expect(getDefaultVatRate('standard', { country: 'NL', vatId: '', isVatExempt: true })).toBe(0);
});
