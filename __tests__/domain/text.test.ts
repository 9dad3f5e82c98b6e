import { getInitials, sanitizeLine, sanitizeText } from '@/domain/text';

describe('sanitizeText', () => {
  test.each([
    ['drops control characters', 'a\u0000b\u001Bc\u007F\u009Fd', 'abcd'],
    ['drops characters that XML forbids', 'a\uFFFEb\uFFFF', 'ab'],
    ['drops unpaired surrogates', 'a\uD83Db\uDE00', 'ab'],
    ['keeps emoji', 'Zorg 👩‍⚕️', 'Zorg 👩‍⚕️'],
    ['keeps tabs, accents and markup', '<b>é\t&</b>', '<b>é\t&</b>'],
    ['normalizes line ends', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
    ['trims after dropping', '\u0000 a\n', 'a'],
  ])('%s', (_, text, expected) => {
    expect(sanitizeText(text)).toBe(expected);
  });
});

test('sanitizeLine collapses white space', () => {
  expect(sanitizeLine(' Studio\r\n\tNoorderlicht ')).toBe('Studio Noorderlicht');
});

test.each([
  ['Studio Noorderlicht B.V.', 'SN'],
  ['Zorggroep De Linde', 'ZL'],
  ['Van Dalen Advies', 'VD'],
  ['éclat', 'É'],
  ['Bakker & Zonen', 'BZ'],
  ["'t Hoekje", 'TH'],
  ['🌷 Bloem', 'B'],
  ['東京', '東'],
  ['', ''],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
