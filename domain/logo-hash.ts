import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { toByteArray } from 'base64-js';

/** SHA-256 of the image file's bytes, in lower-case hex. */
export function calculateLogoHash(base64: string): string {
  return bytesToHex(sha256(toByteArray(base64)));
}
