import { createPickedFile } from '@/dev/stand-ins/file-store';
import type { FilePicker, LogoPicker } from '@/types/platform';

import { chooseFile } from './dom';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile('');
    return file && createPickedFile(file.name, new Uint8Array(await file.arrayBuffer()));
  },
};

export const browserLogoPicker: LogoPicker = {
  async pickLogo(maxWidth) {
    const file = await chooseFile('image/png,image/jpeg');
    if (!file) return { status: 'cancelled' };

    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, maxWidth / bitmap.width);
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(bitmap.width * scale);
    canvas.height = Math.max(1, Math.round(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

    const mimeType = file.type === 'image/jpeg' ? 'image/jpeg' : 'image/png';
    const base64 = canvas.toDataURL(mimeType).replace(/^[^,]*,/, '');
    return { status: 'picked', mimeType, base64 };
  },
};
