import { normalizeNumberText } from './decimal';
import { MAX_SEQUENCE } from './limits';

const INVOICE_NUMBER_PATTERN = /^(?:(\d{4}) ?[-/. ] ?)?(\d+)$/;

/** `0007` */
export function formatSequence(sequence: number): string {
  return String(sequence).padStart(4, '0');
}

/** `2026-0007` */
export function formatInvoiceNumber(year: number, sequence: number): string {
  return `${year}-${formatSequence(sequence)}`;
}

/** Parses `31`, `0031` or `2026-0031`. A number of another year than `year` is invalid. */
export function parseSequence(text: string, year: number): number | null {
  const match = INVOICE_NUMBER_PATTERN.exec(normalizeNumberText(text));
  if (!match) return null;

  const [, typedYear, digits] = match;
  if (typedYear !== undefined && Number(typedYear) !== year) return null;

  const sequence = Number(digits);
  return sequence >= 1 && sequence <= MAX_SEQUENCE ? sequence : null;
}
