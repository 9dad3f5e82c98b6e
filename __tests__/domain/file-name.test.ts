import { sanitizeFileName } from '@/domain/file-name';

const MAX_FILE_NAME_BYTES = 150;

test.each([
  ['Factuur 2026-0007 Studio Noorderlicht.pdf', 'Factuur 2026-0007 Studio Noorderlicht.pdf'],
  ['Cafe\u0301 & Zo.pdf', 'Café & Zo.pdf'],
  ['Jansen B.V..pdf', 'Jansen B.V.pdf'],
  ['A/B\\C:D*E?"F"<G>|.pdf', 'A B C D E F G.pdf'],
  ['100% #1 [NL].pdf', '100 1 NL.pdf'],
  ['../../a.pdf', 'a.pdf'],
  ['a\nb\u0000\u202E.pdf', 'a b.pdf'],
  ['CON.pdf', '_CON.pdf'],
  ['???.pdf', 'Notuur.pdf'],
  ['..', 'Notuur'],
])('%j becomes %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test.each(['a', 'é', '🌷'])('truncates a long name of %s to the byte limit', (character) => {
  const fileName = sanitizeFileName(`${character.repeat(300)}.pdf`);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(MAX_FILE_NAME_BYTES);
});

test('keeps whole characters and the extension when it truncates', () => {
  expect(sanitizeFileName(`${'🌷'.repeat(300)}.pdf`)).toMatch(/^(🌷)+\.pdf$/u);
});
