import { shareAsync } from 'expo-sharing';

import { shareSheet } from '@/platform/share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };

function rejectWithCode(code: string) {
  jest.mocked(shareAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('a second share while the sheet is open is not an error', async () => {
  rejectWithCode('ERR_SHARING_IN_PROGRESS');

  await expect(shareSheet.shareFile(file)).resolves.toBeUndefined();
});

test('any other failure reaches the caller', async () => {
  rejectWithCode('ERR_SHARING_FAILED');

  await expect(shareSheet.shareFile(file)).rejects.toThrow('ERR_SHARING_FAILED');
});
