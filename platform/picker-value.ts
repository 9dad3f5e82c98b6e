import type { DateTimePickerProps } from '@/types/platform';

type PickerMode = DateTimePickerProps['mode'];

/** The pickers work in UTC, so neither the device's zone nor a clock change shifts a value. */
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}
