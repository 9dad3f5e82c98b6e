import { formatDate } from '@/domain/dates';
import { joinDetails } from '@/locales/format';
import type { IsoDate } from '@/types/records';

const WORD_JOINER = '\u2060';

/** `2027-0005 · 15-02-2027`. A narrow row wraps before the date, not at one of its hyphens. */
export function formatRowSubtitle(number: string, date: IsoDate): string {
  return joinDetails(number, formatDate(date).replace(/-/g, `-${WORD_JOINER}`));
}
