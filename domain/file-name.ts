import { sanitizeLine, truncateToBytes } from './text';

/** File systems allow 255 bytes. The margin is for iOS, which decomposes accented letters. */
const MAX_FILE_NAME_BYTES = 150;

const FALLBACK_BASE_NAME = 'Notuur';
/** Reserved on Windows, as a path separator or in a URI. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|#%[\]{}^`;]/g;
/** Direction marks can disguise a file's extension. */
const DIRECTION_MARK_PATTERN = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d) ?(\.|$)/i;
const EXTENSION_PATTERN = /\.[a-z\d]{2,8}$/;

/**
 * Makes `fileName` one path segment that is valid on iOS, Android and Windows, in a ZIP and in a
 * file URI. A lower-case extension survives truncation.
 */
export function sanitizeFileName(fileName: string): string {
  const safeName = sanitizeLine(
    fileName.replace(DIRECTION_MARK_PATTERN, '').replace(RESERVED_CHARACTER_PATTERN, ' '),
  ).normalize('NFC');
  const extension = EXTENSION_PATTERN.exec(safeName)?.[0] ?? '';
  const fullBaseName = safeName
    .slice(0, safeName.length - extension.length)
    .replace(/^[. ]+/, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '_$&');
  const baseName = truncateToBytes(fullBaseName, MAX_FILE_NAME_BYTES - extension.length);
  return (baseName.replace(/[. ]+$/, '') || FALLBACK_BASE_NAME) + extension;
}
