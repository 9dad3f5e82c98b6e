import { sanitizeFileName } from '@/domain/file-name';
import type { VatOverview } from '@/domain/vat-overview';
import { t } from '@/locales/i18n';
import type { InvoiceContent } from '@/types/invoice';

import { getInvoiceTitle } from './invoice/title';
import { getPeriodLabel, getVatOverviewTitle } from './vat-overview/labels';

/** `Factuur 2026-0007 Studio Noorderlicht.pdf` */
export function getInvoiceFileName(
  content: Pick<InvoiceContent, 'number' | 'creditOfNumber' | 'clientSnapshot'>,
  extension: 'pdf' | 'xml',
): string {
  return sanitizeFileName(
    `${getInvoiceTitle(content)} ${content.clientSnapshot.name}.${extension}`,
  );
}

/** `Btw-overzicht 2026.pdf` or `Btw-overzicht 2026 Q1.xlsx` */
export function getVatOverviewFileName(overview: VatOverview, extension: 'pdf' | 'xlsx'): string {
  return `${getVatOverviewTitle(overview)}.${extension}`;
}

/** `Uren 2026.xlsx`, for the period of `overview`. */
export function getHoursFileName(overview: VatOverview): string {
  return `${t('documents.hours.title')} ${getPeriodLabel(overview)}.xlsx`;
}
