import type { ClockChange } from '@/domain/entries/entry-range';
import type { ListedEntry } from '@/types/entry';

import { formatHours, formatQuantityWithUnit, joinDetails } from './format';
import { t } from './i18n';

/** The client's name, or the category of a non-billable entry. */
export function formatEntryTitle({ category, clientName }: ListedEntry): string {
  return category
    ? t(`entries.categories.${category}`)
    : (clientName ?? t('entries.unknownClient'));
}

/** `22:00–06:30` */
export function formatTimes({ start, end }: Pick<ListedEntry, 'start' | 'end'>): string {
  return `${start}–${end}`;
}

/** `Nachtdienst · 22:00–06:30` or `Consultancy · 8,00 uur`. */
export function formatEntryWork(entry: ListedEntry): string {
  return joinDetails(
    entry.templateName,
    entry.start ? formatTimes(entry) : formatQuantityWithUnit(entry.quantityHundredths, entry.unit),
  );
}

export function formatBreak(minutes: number): string {
  return minutes === 0
    ? t('entries.editor.noBreak')
    : t('entries.editor.breakMinutes', { minutes });
}

export function formatClockChange({ clockHundredths, workedHundredths }: ClockChange): string {
  const clock = formatHours(clockHundredths);
  return workedHundredths === null
    ? t('entries.clockChange.clockOnly', { clock })
    : t('entries.clockChange.figures', { clock, worked: formatHours(workedHundredths) });
}
