import type { Unit } from '@/types/records';

import {
  type DecimalError,
  formatUnsignedDecimal,
  groupThousands,
  MINUS_SIGN,
  normalizeNumberText,
  parseDecimal,
  type ParseResult,
  trimTrailingZeros,
} from './decimal';
import { divideRounded } from './money';

export type QuantityError = 'empty' | 'negative' | 'invalidMinutes' | DecimalError;

const UNIT_SUFFIX_PATTERNS: Record<Unit, RegExp> = {
  hour: / ?(?:uur|uren|u|h)$/,
  km: / ?(?:km|kilometer)$/,
  day: / ?(?:dag|dagen)$/,
  piece: / ?(?:stuks?|st\.?|x)$/,
};

/** Hours and minutes: `7:30` or `7u30`. */
const DURATION_PATTERN = /^(\d{1,4}) ?(?::|uur|u|h) ?(\d+)$/;

export function convertMinutesToHundredths(minutes: number): number {
  return divideRounded(minutes * 100, 60);
}

/** Parses a typed quantity into hundredths. The caller checks the limits of `unit`. */
export function parseQuantityWithCause(text: string, unit: Unit): ParseResult<QuantityError> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { isValid: false, cause: 'empty' };
  if (normalizedText.startsWith('-')) return { isValid: false, cause: 'negative' };

  const numberText = normalizedText.replace(UNIT_SUFFIX_PATTERNS[unit], '');
  const duration = unit === 'hour' ? DURATION_PATTERN.exec(numberText) : null;
  if (!duration) return parseDecimal(numberText);

  const [, hours = '', minutes = ''] = duration;
  if (!/^[0-5]\d$/.test(minutes)) return { isValid: false, cause: 'invalidMinutes' };
  return { isValid: true, value: convertMinutesToHundredths(Number(hours) * 60 + Number(minutes)) };
}

export function parseQuantity(text: string, unit: Unit = 'hour'): number | null {
  const result = parseQuantityWithCause(text, unit);
  return result.isValid ? result.value : null;
}

/** The number without its unit. Hours always have two decimals, other units only when needed. */
export function formatQuantity(hundredths: number, unit: Unit): string {
  const decimalText = groupThousands(formatUnsignedDecimal(hundredths));
  const sign = hundredths < 0 ? MINUS_SIGN : '';
  return sign + (unit === 'hour' ? decimalText : trimTrailingZeros(decimalText));
}

/** The text that prefills a quantity field: `7,5` or `1250`. `hundredths` is not negative. */
export function formatQuantityInput(hundredths: number): string {
  return trimTrailingZeros(formatUnsignedDecimal(hundredths));
}
