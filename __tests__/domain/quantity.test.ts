import {
  formatQuantity,
  formatQuantityInput,
  parseQuantity,
  parseQuantityWithCause,
} from '@/domain/quantity';

describe('parseQuantity', () => {
  test.each([
    ['7,5', 750],
    ['7.5', 750],
    ['7:30', 750],
    ['7u30', 750],
    ['7,5 uur', 750],
    [' 8 ', 800],
    ['8u', 800],
    ['1.250', 125_000],
    ['0:50', 83],
    ['0:10', 17],
  ])('%j is %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  test('accepts the name of the given unit', () => {
    expect(parseQuantity('64 km', 'km')).toBe(6400);
  });

  test('returns null for invalid text', () => {
    expect(parseQuantity('7:75')).toBeNull();
  });
});

describe('parseQuantityWithCause', () => {
  test.each([
    ['', 'hour', 'empty'],
    ['7:75', 'hour', 'invalidMinutes'],
    ['7:5', 'hour', 'invalidMinutes'],
    ['7,555', 'hour', 'tooManyDecimals'],
    ['-1', 'hour', 'negative'],
    ['acht', 'hour', 'invalid'],
    ['8 km', 'hour', 'invalid'],
    ['7:30', 'km', 'invalid'],
  ] as const)('refuses %j for unit %s as %s', (text, unit, cause) => {
    expect(parseQuantityWithCause(text, unit)).toEqual({ isValid: false, cause });
  });
});

describe('formatQuantity', () => {
  test.each([
    [600, 'hour', '6,00'],
    [122_500, 'hour', '1.225,00'],
    [-25, 'hour', '\u22120,25'],
    [6400, 'km', '64'],
    [100_000, 'km', '1.000'],
    [1050, 'km', '10,5'],
    [5, 'piece', '0,05'],
    [0, 'day', '0'],
  ] as const)('%d of unit %s is %s', (hundredths, unit, expected) => {
    expect(formatQuantity(hundredths, unit)).toBe(expected);
  });
});

describe('formatQuantityInput', () => {
  test.each([
    [750, '7,5'],
    [1000, '10'],
    [83, '0,83'],
    [125_000, '1250'],
  ])('%d is %s', (hundredths, expected) => {
    expect(formatQuantityInput(hundredths)).toBe(expected);
  });
});
