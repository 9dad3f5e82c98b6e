import { applyCodeInput } from '@/domain/sign-in-code';

test.each([
  ['', '1', '1'],
  ['12345', '123456', '123456'],
  ['123', '12', '12'],
  ['', '123 456', '123456'],
  ['', ' 012-345\n', '012345'],
  ['', '1 2 3 4 5 6', '123456'],
  ['', 'Geldig voor 10 minuten: 123456.', '123456'],
  ['98', '98123 456', '123456'],
  ['12', '123456', '123456'],
  ['123456', '1234567', '123456'],
  ['', 'abc', ''],
])('after %j, the text %j gives %j', (previousCode, text, expectedCode) => {
  expect(applyCodeInput(previousCode, text)).toBe(expectedCode);
});
