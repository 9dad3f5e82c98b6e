import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** Every device derives the same UUID, so one device's correction settles the notice on all. */
export function getCorrectionConceptId(creditNoteId: string): string {
  const hex = bytesToHex(sha256(`correction:${creditNoteId}`));
  // The 4 and the 8 are the UUID's version and variant digits.
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `4${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
