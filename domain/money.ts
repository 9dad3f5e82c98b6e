import {
  type DecimalError,
  formatUnsignedDecimal,
  groupThousands,
  MINUS_SIGN,
  normalizeNumberText,
  parseDecimal,
  type ParseResult,
} from './decimal';

export type EuroError = 'empty' | DecimalError;

/** The currency before the number, after it, or between the minus sign and the number. */
const CURRENCY_PATTERN = /^(-?) ?(?:€|euro?)|(?:€|euro?)$/;
/** The Dutch notation for whole euros: `80,-`. */
const WHOLE_EUROS_PATTERN = /^([\d. ]+)[.,](?:--?|=)$/;

/**
 * Divides integers exactly, rounding a half away from zero. `divisor` must be positive.
 * Never returns -0.
 */
export function divideRounded(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return Math.abs(remainder) * 2 >= divisor ? quotient + Math.sign(dividend) : quotient;
}

export function calculateLineCents(quantityHundredths: number, priceCents: number): number {
  return divideRounded(quantityHundredths * priceCents, 100);
}

/** `€ 1.234,56` or `−€ 6,88`. It avoids `Intl`, whose output on Hermes varies by system. */
export function formatEuro(cents: number): string {
  return `${cents < 0 ? MINUS_SIGN : ''}€ ${groupThousands(formatUnsignedDecimal(cents))}`;
}

/** The text that prefills a price field: `1234,56` or `-25,00`. */
export function formatEuroInput(cents: number): string {
  return `${cents < 0 ? '-' : ''}${formatUnsignedDecimal(cents)}`;
}

/** Parses a typed or pasted amount into cents. The caller checks its sign and its limit. */
export function parseEuroWithCause(text: string): ParseResult<EuroError> {
  const signedText = normalizeNumberText(text).replace(CURRENCY_PATTERN, '$1').trim();
  if (signedText === '') return { isValid: false, cause: 'empty' };

  const result = parseDecimal(signedText.replace(/^- ?/, '').replace(WHOLE_EUROS_PATTERN, '$1'));
  const isNegative = result.isValid && result.value > 0 && signedText.startsWith('-');
  return isNegative ? { isValid: true, value: -result.value } : result;
}

export function parseEuro(text: string): number | null {
  const result = parseEuroWithCause(text);
  return result.isValid ? result.value : null;
}
