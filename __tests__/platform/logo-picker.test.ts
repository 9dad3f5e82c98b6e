import { launchImageLibraryAsync } from 'expo-image-picker';

import { logoPicker } from '@/platform/logo-picker';

let mockImageWidth = 0;

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

// The saved file's content describes the image, such as "600.png".
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => uri })),
}));

jest.mock('expo-image-manipulator', () => {
  const createContext = (width: number) => ({
    resize: (size: { width: number }) => createContext(size.width),
    renderAsync: async () => ({
      width,
      saveAsync: async ({ format }: { format: string }) => ({ uri: `${width}.${format}` }),
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => createContext(mockImageWidth) },
  };
});

function pickImage(width: number, mimeType?: string) {
  mockImageWidth = width;
  const asset = { uri: 'file:///picked', width: 0, height: 0, mimeType };
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return logoPicker.pickLogo(600);
}

test('a wide image is scaled down', async () => {
  expect(await pickImage(2400, 'image/png')).toMatchObject({ base64: '600.png' });
});

test('a narrow image is not scaled up', async () => {
  expect(await pickImage(200, 'image/png')).toMatchObject({ base64: '200.png' });
});

test.each([
  ['image/heic', 'image/jpeg'],
  ['image/webp', 'image/png'],
  [undefined, 'image/png'],
])('a source of type %s becomes %s', async (sourceType, expectedType) => {
  expect(await pickImage(600, sourceType)).toMatchObject({ mimeType: expectedType });
});

test('a permission error becomes the denied state', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  jest.mocked(launchImageLibraryAsync).mockRejectedValueOnce(error);

  expect(await logoPicker.pickLogo(600)).toEqual({ status: 'permissionDenied' });
});
