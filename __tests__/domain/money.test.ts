import fc from 'fast-check';

import { MAX_INVOICE_TOTAL_CENTS, MAX_PRICE_CENTS, MAX_QUANTITY_HUNDREDTHS } from '@/domain/limits';
import {
  calculateLineCents,
  divideRounded,
  formatEuro,
  formatEuroInput,
  parseEuro,
  parseEuroWithCause,
} from '@/domain/money';

const PROPERTY_OPTIONS = { seed: 20260310, numRuns: 1000 };
const quantities = fc.integer({ min: 1, max: MAX_QUANTITY_HUNDREDTHS });
const prices = fc.integer({ min: 0, max: MAX_PRICE_CENTS });
const amounts = fc.integer({ min: -MAX_INVOICE_TOTAL_CENTS, max: MAX_INVOICE_TOTAL_CENTS });

describe('divideRounded', () => {
  test.each([
    [149, 1],
    [150, 2],
    [-149, -1],
    [-150, -2],
    [-49, 0],
    [-100, -1],
    [-0, 0],
  ])('%d / 100 is %d', (dividend, expected) => {
    expect(divideRounded(dividend, 100)).toBe(expected);
  });
});

describe('calculateLineCents', () => {
  test.each([
    [150, 4015, 6023],
    [250, 3333, 8333],
    [83, 10000, 8300],
    [-25, 2750, -688],
    [-100, 0, 0],
    [999_999, 9_999_999, 99_999_890_000],
  ])('%d hundredths at %d cents is %d cents', (quantity, price, expected) => {
    expect(calculateLineCents(quantity, price)).toBe(expected);
  });

  test('equals half-up rounding in BigInt arithmetic', () => {
    fc.assert(
      fc.property(quantities, prices, (quantity, price) => {
        const expected = Number((BigInt(quantity) * BigInt(price) + 50n) / 100n);
        expect(calculateLineCents(quantity, price)).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('cancels exactly for a negated quantity', () => {
    fc.assert(
      fc.property(quantities, prices, (quantity, price) => {
        expect(calculateLineCents(quantity, price) + calculateLineCents(-quantity, price)).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatEuro', () => {
  test.each([
    [0, '€ 0,00'],
    [-0, '€ 0,00'],
    [5, '€ 0,05'],
    [99_999, '€ 999,99'],
    [123_456, '€ 1.234,56'],
    [999_999_999, '€ 9.999.999,99'],
    [-688, '\u2212€ 6,88'],
  ])('%d is %s', (cents, expected) => {
    expect(formatEuro(cents)).toBe(expected);
  });
});

describe('formatEuroInput', () => {
  test.each([
    [8000, '80,00'],
    [123_456, '1234,56'],
    [-2500, '-25,00'],
  ])('%d is %s', (cents, expected) => {
    expect(formatEuroInput(cents)).toBe(expected);
  });
});

describe('parseEuro', () => {
  test.each([
    ['80', 8000],
    ['80,5', 8050],
    ['80.50', 8050],
    ['80,-', 8000],
    ['80,–', 8000],
    ['80,', 8000],
    [',5', 50],
    ['€ 1.234,56', 123_456],
    ['€\u00A01\u202F234,56', 123_456],
    ['1.234', 123_400],
    ['1.234,-', 123_400],
    ['€80', 8000],
    ['80 €', 8000],
    ['80 euro', 8000],
    ['EUR 80', 8000],
    ['\u202A80\u202C', 8000],
    ['-25', -2500],
    ['\u221225', -2500],
    ['€ -25', -2500],
    ['- € 25', -2500],
    ['-0', 0],
  ])('%j is %d', (text, expected) => {
    expect(parseEuro(text)).toBe(expected);
  });

  test('returns null for invalid text', () => {
    expect(parseEuro('abc')).toBeNull();
  });

  test.each([formatEuro, formatEuroInput])('inverts %p', (format) => {
    fc.assert(
      fc.property(amounts, (cents) => {
        expect(parseEuro(format(cents))).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseEuroWithCause', () => {
  test.each([
    ['', 'empty'],
    [' € ', 'empty'],
    ['1,234', 'tooManyDecimals'],
    ['0.235', 'tooManyDecimals'],
    ['1234.567', 'tooManyDecimals'],
    ['abc', 'invalid'],
    [',', 'invalid'],
    ['-', 'invalid'],
    ['--5', 'invalid'],
    ['8 0', 'invalid'],
    ['1e3', 'invalid'],
    ['1,234.56', 'invalid'],
    ['1.23.456', 'invalid'],
    ['80,50,-', 'invalid'],
    ['1.234.5', 'invalid'],
    ['9'.repeat(20), 'tooLarge'],
  ])('refuses %j as %s', (text, cause) => {
    expect(parseEuroWithCause(text)).toEqual({ isValid: false, cause });
  });
});
