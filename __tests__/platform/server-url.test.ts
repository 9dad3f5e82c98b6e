import { parseServerUrl } from '@/platform/server-url';

test.each([
  ['https://sync.notuur.example', 'https://sync.notuur.example'],
  ['https://notuur.example:8443/api/', 'https://notuur.example:8443/api'],
  [' https://notuur.example/ ', 'https://notuur.example'],
])('accepts %j', (url, expected) => {
  expect(parseServerUrl(url)).toBe(expected);
});

test.each([undefined, '', 'http://notuur.example', 'notuur.example', 'https://', 'https://a?b'])(
  'refuses %j',
  (url) => {
    expect(() => parseServerUrl(url)).toThrow('EXPO_PUBLIC_SERVER_URL must be an https://');
  },
);
