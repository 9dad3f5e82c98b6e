import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import type { LogoPicker, LogoPickResult } from '@/types/platform';

import { getNativeErrorCode } from './error-code';

const JPEG_QUALITY = 0.9;
/** Photo formats. Any other format may be transparent, and becomes a PNG. */
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

async function scaleImage(asset: ImagePickerAsset, maxWidth: number): Promise<LogoPickResult> {
  // The picker may report a width of 0, so the decoded image decides.
  const original = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const image =
    original.width > maxWidth
      ? await ImageManipulator.manipulate(original).resize({ width: maxWidth }).renderAsync()
      : original;

  const isOpaque = OPAQUE_MIME_TYPES.includes(asset.mimeType ?? '');
  const { uri } = await image.saveAsync(
    isOpaque ? { format: SaveFormat.JPEG, compress: JPEG_QUALITY } : { format: SaveFormat.PNG },
  );
  const base64 = await new File(uri).base64();
  return { status: 'picked', mimeType: isOpaque ? 'image/jpeg' : 'image/png', base64 };
}

export const logoPicker: LogoPicker = {
  async pickLogo(maxWidth) {
    try {
      // The system's picker runs outside the app, so no permission is requested first.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const asset = assets?.[0];
      return asset ? await scaleImage(asset, maxWidth) : { status: 'cancelled' };
    } catch (error) {
      if (getNativeErrorCode(error).includes('PERMISSION')) return { status: 'permissionDenied' };
      throw error;
    }
  },
};
