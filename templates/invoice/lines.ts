import { formatDate } from '@/domain/dates';
import { formatEuro } from '@/domain/money';
import { formatQuantityWithUnit } from '@/locales/format';
import { t } from '@/locales/i18n';
import type { InvoiceContent, InvoiceLine } from '@/types/invoice';

import { markup, type Markup } from '@/templates/markup';
import { getVatRateLabel, isWhollyExempt } from './vat-wording';

function renderLineDate({ date, endDate }: InvoiceLine): Markup {
  if (date === endDate) return markup`${formatDate(date)}`;
  const end = t('documents.invoice.through', { date: formatDate(endDate) });
  return markup`${formatDate(date)}<small>${end}</small>`;
}

export function renderLines(content: InvoiceContent): Markup {
  const hasVatColumn = !isWhollyExempt(content);
  const rows = content.lines.map(
    (line) => markup`
      <tr>
        <td class="nowrap">${renderLineDate(line)}</td>
        <td class="text">
          <b>${line.title}</b>
          ${line.description && markup`<small>${line.description}</small>`}
        </td>
        <td class="number">${formatQuantityWithUnit(line.quantityHundredths, line.unit)}</td>
        <td class="number">${formatEuro(line.priceCents)}</td>
        ${hasVatColumn && markup`<td class="number">${getVatRateLabel(line.vatRate, content)}</td>`}
        <td class="number">${formatEuro(line.lineExclCents)}</td>
      </tr>`,
  );
  return markup`
    <table class="list">
      <thead>
        <tr>
          <th>${t('documents.column.date')}</th>
          <th>${t('documents.column.description')}</th>
          <th class="right">${t('documents.column.quantity')}</th>
          <th class="right">${t('documents.column.price')}</th>
          ${hasVatColumn && markup`<th class="right">${t('documents.column.vat')}</th>`}
          <th class="right">${t('documents.column.amount')}</th>
        </tr>
      </thead>
      <tbody>${rows}</tbody>
    </table>`;
}
