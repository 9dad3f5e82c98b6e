import {
  MAX_HOURS_HUNDREDTHS,
  MAX_PRICE_CENTS,
  MAX_QUANTITY_HUNDREDTHS,
  MIN_TYPED_HOURS_HUNDREDTHS,
} from '@/domain/limits';
import { type EuroError, parseEuroWithCause } from '@/domain/money';
import { parseQuantityWithCause, type QuantityError } from '@/domain/quantity';
import type { Unit } from '@/types/records';

import { createField, type Field, type Refuse, type ValidationKey } from './fields';

const PRICE_ERROR_KEYS: Record<EuroError, ValidationKey> = {
  empty: 'validation.priceRequired',
  invalid: 'validation.priceInvalid',
  tooManyDecimals: 'validation.priceTooManyDecimals',
  tooLarge: 'validation.priceTooLarge',
};

const QUANTITY_ERROR_KEYS: Record<QuantityError, ValidationKey> = {
  empty: 'validation.quantityRequired',
  invalid: 'validation.quantityInvalid',
  invalidMinutes: 'validation.quantityInvalidMinutes',
  negative: 'validation.quantityTooSmall',
  tooManyDecimals: 'validation.quantityTooManyDecimals',
  tooLarge: 'validation.quantityTooLarge',
};

function parseSignedPrice(text: string, refuse: Refuse): number {
  const result = parseEuroWithCause(text);
  if (!result.isValid) return refuse(PRICE_ERROR_KEYS[result.cause]);
  if (Math.abs(result.value) > MAX_PRICE_CENTS) return refuse('validation.priceTooLarge');
  return result.value;
}

function parsePrice(text: string, refuse: Refuse): number {
  const result = parseEuroWithCause(text);
  if (result.isValid && result.value < 0) return refuse('validation.priceNegative');
  return parseSignedPrice(text, refuse);
}

/** Cents, negative for a discount. */
export const signedPriceField = createField(parseSignedPrice);

export const priceField = createField(parsePrice);

export const optionalPriceField = createField((text, refuse) =>
  text === '' ? null : parsePrice(text, refuse),
);

/** Hundredths from 0,01 to 9.999,99. */
export function createQuantityField(unit: Unit): Field<number> {
  return createField((text, refuse) => {
    const result = parseQuantityWithCause(text, unit);
    if (!result.isValid) return refuse(QUANTITY_ERROR_KEYS[result.cause]);
    if (result.value === 0) return refuse('validation.quantityTooSmall');
    if (result.value > MAX_QUANTITY_HUNDREDTHS) return refuse('validation.quantityTooLarge');
    return result.value;
  });
}

/** The hours of one entry, in hundredths from 0,25 to 24. */
export const entryHoursField = createField((text, refuse) => {
  const result = parseQuantityWithCause(text, 'hour');
  if (!result.isValid) return refuse(QUANTITY_ERROR_KEYS[result.cause]);
  if (result.value < MIN_TYPED_HOURS_HUNDREDTHS) return refuse('validation.hoursTooSmall');
  if (result.value > MAX_HOURS_HUNDREDTHS) return refuse('validation.hoursTooLarge');
  return result.value;
});
