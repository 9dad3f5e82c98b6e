import { formatIban, parseIban, parseKvk, parsePostcode, parseVatId } from '@/domain/identifiers';

test.each([
  ['nl91 abna 0417 1643 00', 'NL91ABNA0417164300'],
  ['IBAN: NL91\u00A0ABNA.0417.1643.00', 'NL91ABNA0417164300'],
  ['BE68 5390 0754 7034', 'BE68539007547034'],
  ['DE89370400440532013000', 'DE89370400440532013000'],
  ['CH93 0076 2011 6238 5295 7', 'CH9300762011623852957'],
  ['NL92ABNA0417164300', null],
  ['NL91ABNA041716430', null],
  ['', null],
])('parseIban(%j) is %j', (text, expected) => {
  expect(parseIban(text)).toBe(expected);
});

test.each([
  ['NL91ABNA0417164300', 'NL91 ABNA 0417 1643 00'],
  ['BE68539007547034', 'BE68 5390 0754 7034'],
])('formatIban(%j) is %j', (iban, expected) => {
  expect(formatIban(iban)).toBe(expected);
});

test.each([
  ['NL004495445B01', 'NL004495445B01'],
  ['NL002455799B11', 'NL002455799B11'],
  ['nl 0044.95.445.b.01', 'NL004495445B01'],
  ['be 0403.170.701', 'BE0403170701'],
  ['DE136695976', 'DE136695976'],
  ['ATU13585627', 'ATU13585627'],
  ['FR 40 303 265 045', 'FR40303265045'],
  ['EL094259216', 'EL094259216'],
  ['IE6433435OA', 'IE6433435OA'],
  ['NL123456789B90', null],
  ['NL002455799B12', null],
  ['NL000000000B01', null],
  ['NL004495445', null],
  ['DE12345678', null],
  ['GB980780684', null],
  ['', null],
])('parseVatId(%j) is %j', (text, expected) => {
  expect(parseVatId(text)).toBe(expected);
});

test.each([
  ['1234 5678', '12345678'],
  ['01.23.45.67', '01234567'],
  ['1234567', null],
  ['123456789', null],
  ['1234567A', null],
])('parseKvk(%j) is %j', (text, expected) => {
  expect(parseKvk(text)).toBe(expected);
});

test.each([
  ['3511ab', '3511 AB'],
  [' 3511  Ab ', '3511 AB'],
  ['0511 AB', null],
  ['3511', null],
])('parsePostcode(%j) is %j', (text, expected) => {
  expect(parsePostcode(text)).toBe(expected);
});
