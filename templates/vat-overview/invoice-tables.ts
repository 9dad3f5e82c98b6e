import { formatDate } from '@/domain/dates';
import type { VatOverview } from '@/domain/vat-overview';
import { t } from '@/locales/i18n';
import { formatDateRange } from '@/templates/date-range';
import { markup, type Markup } from '@/templates/markup';

import { getQuarterLabel } from './labels';
import { renderAmount, renderSection } from './section';

export function renderIcpTotals({ icpTotals }: VatOverview): Markup | null {
  const headers = {
    texts: [
      t('documents.column.quarter'),
      t('documents.vatId'),
      t('documents.column.client'),
      t('documents.invoice.supplyPeriod'),
    ],
    amounts: [t('documents.column.revenue')],
  };
  const rows = icpTotals.map(
    (total) => markup`
      <tr>
        <td>${getQuarterLabel(total.quarter)}</td>
        <td class="nowrap">${total.vatId}</td>
        <td class="text">${total.clientName}</td>
        <td class="nowrap">${formatDateRange(total.supplyStart, total.supplyEnd)}</td>
        ${renderAmount(total.baseCents)}
      </tr>`,
  );
  return renderSection(t('documents.vatOverview.icp'), headers, rows);
}

export function renderInvoices({ invoices }: VatOverview): Markup | null {
  const headers = {
    texts: [t('documents.column.number'), t('documents.column.date'), t('documents.column.client')],
    amounts: [t('documents.column.revenue'), t('documents.column.vat'), t('documents.total')],
  };
  const rows = invoices.map(
    ({ creditOfNumber, ...invoice }) => markup`
      <tr>
        <td class="nowrap">${invoice.number}</td>
        <td class="nowrap">${formatDate(invoice.invoiceDate)}</td>
        <td class="text">
          ${invoice.clientSnapshot.name}
          ${creditOfNumber && markup`<small>${t('documents.vatOverview.creditOf', { number: creditOfNumber })}</small>`}
        </td>
        ${[invoice.totalExclCents, invoice.totalVatCents, invoice.totalCents].map(renderAmount)}
      </tr>`,
  );
  return renderSection(t('documents.vatOverview.invoices'), headers, rows);
}
