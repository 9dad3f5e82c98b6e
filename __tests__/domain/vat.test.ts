import fc from 'fast-check';

import { calculateVatBreakdown } from '@/domain/vat';
import { VAT_RATES } from '@/types/records';

test.each([
  [[350], 74],
  [[-10_050], -2111],
  [[7, 7, 7], 4],
  [[-1], 0],
])('21%% of lines %j is %d cents', (amounts, expected) => {
  const lines = amounts.map((lineExclCents) => ({ lineExclCents, vatRate: 21 as const }));

  expect(calculateVatBreakdown(lines).totalVatCents).toBe(expected);
});

test('has one group per rate in use, highest rate first', () => {
  const breakdown = calculateVatBreakdown([
    { lineExclCents: 5000, vatRate: 9 },
    { lineExclCents: 10_000, vatRate: 21 },
  ]);

  expect(breakdown).toEqual({
    vatGroups: [
      { vatRate: 21, baseCents: 10_000, vatCents: 2100 },
      { vatRate: 9, baseCents: 5000, vatCents: 450 },
    ],
    totalExclCents: 15_000,
    totalVatCents: 2550,
    totalCents: 17_550,
  });
});

test('is zero without lines', () => {
  expect(calculateVatBreakdown([])).toEqual({
    vatGroups: [],
    totalExclCents: 0,
    totalVatCents: 0,
    totalCents: 0,
  });
});

test('cancels exactly for negated lines', () => {
  const lineArrays = fc.array(
    fc.record({
      lineExclCents: fc.integer({ min: -9_999_999, max: 9_999_999 }),
      vatRate: fc.constantFrom(...VAT_RATES),
    }),
  );
  fc.assert(
    fc.property(lineArrays, (lines) => {
      const negatedLines = lines.map((line) => ({ ...line, lineExclCents: -line.lineExclCents }));
      expect(
        calculateVatBreakdown(lines).totalCents + calculateVatBreakdown(negatedLines).totalCents,
      ).toBe(0);
    }),
    { seed: 20260310, numRuns: 500 },
  );
});
