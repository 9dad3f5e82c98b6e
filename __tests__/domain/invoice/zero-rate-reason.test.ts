import { getDefaultZeroRateReason } from '@/domain/invoice/zero-rate-reason';

const DUTCH_VAT_ID = 'NL004495445B01';

test.each([
  ['smallBusiness', 'BE', 'BE0123456749', true, [0], 'smallBusiness'],
  ['exempt', 'US', '', false, [0], 'exempt'],
  ['standard', 'NL', DUTCH_VAT_ID, true, [0], 'exempt'],
  ['standard', 'US', '12-3456789', false, [0], 'outsideEu'],
  ['standard', 'NL', DUTCH_VAT_ID, false, [0, 0], 'reverseCharge'],
  ['standard', 'BE', 'BE0123456749', false, [0, 21], 'reverseCharge'],
  ['standard', 'NL', DUTCH_VAT_ID, false, [0, 21], 'zeroRate'],
  ['standard', 'BE', '', false, [0], 'zeroRate'],
  ['standard', 'NL', '', false, [0], 'zeroRate'],
] as const)(
  'status %s, client in %s with VAT ID "%s", exempt %s, rates %j gives %s',
  (vatStatus, country, vatId, isVatExempt, vatRates, expected) => {
    const lines = vatRates.map((vatRate) => ({ vatRate }));

    expect(getDefaultZeroRateReason(vatStatus, { country, vatId, isVatExempt }, lines)).toBe(
      expected,
    );
  },
);
