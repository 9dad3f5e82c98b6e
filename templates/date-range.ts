import { formatDate } from '@/domain/dates';
import { t } from '@/locales/i18n';
import type { IsoDate } from '@/types/records';

/** `05-03-2027 t/m 12-03-2027`, or one date when `from` equals `to`. */
export function formatDateRange(from: IsoDate, to: IsoDate): string {
  if (from === to) return formatDate(from);
  return t('documents.dateRange', { from: formatDate(from), to: formatDate(to) });
}
