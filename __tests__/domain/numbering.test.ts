import { formatInvoiceNumber, parseSequence } from '@/domain/numbering';

test.each([
  [7, '2026-0007'],
  [12_345, '2026-12345'],
])('formatInvoiceNumber(2026, %d) is %s', (sequence, expected) => {
  expect(formatInvoiceNumber(2026, sequence)).toBe(expected);
});

test.each([
  ['31', 31],
  [' 0031 ', 31],
  ['2026-0031', 31],
  ['2026 – 31', 31],
  ['999999', 999_999],
  ['2025-0031', null],
  ['20260031', null],
  ['0', null],
  ['-1', null],
  ['3,5', null],
  ['', null],
])('parseSequence(%j, 2026) is %j', (text, expected) => {
  expect(parseSequence(text, 2026)).toBe(expected);
});
