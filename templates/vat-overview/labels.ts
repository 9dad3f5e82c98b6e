import { getYear, type Quarter } from '@/domain/dates';
import type { VatOverview } from '@/domain/vat-overview';
import { t } from '@/locales/i18n';

export function getQuarterLabel(quarter: Quarter): string {
  return t('documents.vatOverview.quarter', { quarter });
}

/** `2026`, or `2026 Q1` for one quarter. */
export function getPeriodLabel({ period, quarters }: VatOverview): string {
  const year = getYear(period.from);
  const [firstQuarter, secondQuarter] = quarters;
  if (!firstQuarter || secondQuarter) return String(year);
  return `${year} ${getQuarterLabel(firstQuarter.quarter)}`;
}

/** `Btw-overzicht 2026` */
export function getVatOverviewTitle(overview: VatOverview): string {
  return `${t('documents.vatOverview.title')} ${getPeriodLabel(overview)}`;
}
