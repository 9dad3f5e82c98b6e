/** The part of the entry form that gives its quantity: a typed number, or a time range. */
import { z } from 'zod';

import { calculateRangeHundredths, parseClockTime } from '@/domain/time-range';
import type { ClockTime, EntryMode, TimeEntry, Unit } from '@/types/records';

import { addIssue, createField, type Field, type ValidationKey } from './fields';
import { createQuantityField, entryHoursField } from './number-fields';

export type EntryQuantity = Pick<
  TimeEntry,
  'mode' | 'quantityHundredths' | 'start' | 'end' | 'breakMinutes'
>;

/** `30`, `30 min` or `0:30`. */
const BREAK_PATTERN = /^(?:(\d{1,2}):([0-5]\d)|(\d+) ?(?:m|min\.?|minuten)?)$/i;

const breakField = createField((text, refuse) => {
  if (text === '') return 0;
  const match = BREAK_PATTERN.exec(text);
  if (!match) return refuse('validation.breakInvalid');

  const [, hours = '0', minutesPastHour, plainMinutes] = match;
  return Number(hours) * 60 + Number(minutesPastHour ?? plainMinutes);
});

function createTimeField(requiredKey: ValidationKey): Field<ClockTime> {
  return createField((text, refuse) =>
    text === '' ? refuse(requiredKey) : (parseClockTime(text) ?? refuse('validation.timeInvalid')),
  );
}

const rangeSchema = z
  .object({
    start: createTimeField('validation.startRequired'),
    end: createTimeField('validation.endRequired'),
    breakMinutes: breakField,
  })
  .transform((range, context): EntryQuantity => {
    const quantityHundredths = calculateRangeHundredths(range);
    if (quantityHundredths === null)
      return addIssue(context, 'validation.breakTooLong', 'breakMinutes');
    return { ...range, mode: 'range', quantityHundredths };
  });

/** Only hours have a time range. A typed quantity is billed as typed, so it has no break. */
export function getEntryQuantitySchema(mode: EntryMode, unit: Unit): z.ZodType<EntryQuantity> {
  if (mode === 'range' && unit === 'hour') return rangeSchema;

  return z
    .object({ quantity: unit === 'hour' ? entryHoursField : createQuantityField(unit) })
    .transform(({ quantity }): EntryQuantity => ({
      mode: 'quantity',
      quantityHundredths: quantity,
      start: null,
      end: null,
      breakMinutes: 0,
    }));
}
