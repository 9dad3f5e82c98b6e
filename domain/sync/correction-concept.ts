import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import { MAX_DESCRIPTION_LENGTH } from '@/domain/limits';
import type { InvoiceLine, ManualLine } from '@/types/invoice';

/** Every device derives the same UUID, so one device's correction settles the notice on all. */
export function getCorrectionConceptId(creditNoteId: string): string {
  return bytesToHex(sha256(`correction:${creditNoteId}`)).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/,
    '$1-$2-4$3-8$4-$5',
  );
}

export function copyAsManualLine(line: InvoiceLine, id: string): ManualLine {
  const { date, quantityHundredths, unit, priceCents, vatRate } = line;
  const fullTitle = [line.title, line.description].filter(Boolean).join(': ');
  const title = fullTitle.length > MAX_DESCRIPTION_LENGTH ? line.description : fullTitle;
  return { id, date, title, quantityHundredths, unit, priceCents, vatRate };
}
