/** Dutch decimal notation for integer hundredths, shared by amounts and quantities. */

/** A parsed value, or the cause of the refusal. */
export type ParseResult<Cause extends string> =
  { isValid: true; value: number } | { isValid: false; cause: Cause };

export type DecimalError = 'invalid' | 'tooManyDecimals' | 'tooLarge';

export const MINUS_SIGN = '\u2212';

/** Dots or spaces between groups of three digits: `1.234,56`. `0.235` does not match. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;

/** Lower-cases `text`, maps every kind of space and dash to ASCII, and drops invisible marks. */
export function normalizeNumberText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Parses normalized, unsigned `text` into hundredths. */
export function parseDecimal(text: string): ParseResult<DecimalError> {
  const match = GROUPED_PATTERN.exec(text) ?? UNGROUPED_PATTERN.exec(text);
  if (!match || !/\d/.test(text)) return { isValid: false, cause: 'invalid' };

  const [, integerDigits = '', fractionDigits = ''] = match;
  if (fractionDigits.length > 2) return { isValid: false, cause: 'tooManyDecimals' };

  const value = Number(integerDigits.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'));
  if (!Number.isSafeInteger(value)) return { isValid: false, cause: 'tooLarge' };
  return { isValid: true, value };
}

/** Formats the absolute value with two decimals and no grouping: `1234,50`. */
export function formatUnsignedDecimal(hundredths: number): string {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${digits.slice(0, -2)},${digits.slice(-2)}`;
}

/** `1234,50` becomes `1.234,50`. */
export function groupThousands(decimalText: string): string {
  return decimalText.replace(/\B(?=(\d{3})+(?!\d))/g, '.');
}

/** `7,50` becomes `7,5`, and `8,00` becomes `8`. */
export function trimTrailingZeros(decimalText: string): string {
  return decimalText.replace(/,00$|0$/, '');
}
