import { formatEuro } from '@/domain/money';
import { t } from '@/locales/i18n';
import type { InvoiceContent, VatGroup } from '@/types/invoice';

import { markup, type Markup } from '@/templates/markup';
import { getZeroRateNotice, isWhollyExempt } from './vat-wording';

const NO_AMOUNT = '–';

interface TotalsRow {
  label: string;
  amount: string;
}

function buildVatRow(group: VatGroup, { zeroRateReason }: InvoiceContent): TotalsRow {
  const base = formatEuro(group.baseCents);
  if (group.vatRate === 0 && zeroRateReason !== null && zeroRateReason !== 'zeroRate') {
    return { label: t(`documents.zeroRate.${zeroRateReason}.group`, { base }), amount: NO_AMOUNT };
  }
  const label = t('documents.invoice.vatGroup', { rate: group.vatRate, base });
  return { label, amount: formatEuro(group.vatCents) };
}

/** The subtotal and the VAT per rate. A wholly exempt invoice has neither. */
export function listBreakdownRows(content: InvoiceContent): TotalsRow[] {
  if (isWhollyExempt(content)) return [];
  return [
    { label: t('documents.invoice.subtotal'), amount: formatEuro(content.totalExclCents) },
    ...content.vatGroups.map((group) => buildVatRow(group, content)),
  ];
}

function renderRow({ label, amount }: TotalsRow): Markup {
  return markup`<tr><td>${label}</td><td class="number">${amount}</td></tr>`;
}

export function renderTotals(content: InvoiceContent): Markup {
  const rows = listBreakdownRows(content);
  const notice = getZeroRateNotice(content);
  return markup`
    <div class="keep">
      <table class="totals">
        ${rows.length > 0 && markup`<tbody>${rows.map(renderRow)}</tbody>`}
        <tbody class="total">
          ${renderRow({ label: t('documents.total'), amount: formatEuro(content.totalCents) })}
        </tbody>
      </table>
      ${notice && markup`<div class="notice"><b>${notice.statement}</b><p>${notice.details}</p></div>`}
    </div>`;
}
