import { formatQuantityWithUnit, formatUnitPrice } from '@/locales/format';

test.each([
  [600, 'hour', '6,00 uur'],
  [6400, 'km', '64 km'],
  [50, 'day', '0,5 dag'],
  [100, 'day', '1 dag'],
  [-100, 'day', '\u22121 dag'],
  [200, 'day', '2 dagen'],
  [100, 'piece', '1 stuk'],
  [300, 'piece', '3 stuks'],
] as const)('formatQuantityWithUnit(%d, %s) is %s', (hundredths, unit, expected) => {
  expect(formatQuantityWithUnit(hundredths, unit)).toBe(expected);
});

test.each([
  ['hour', '€ 52,50 per uur'],
  ['piece', '€ 52,50 per stuk'],
] as const)('formatUnitPrice(5250, %s) is %s', (unit, expected) => {
  expect(formatUnitPrice(5250, unit)).toBe(expected);
});
