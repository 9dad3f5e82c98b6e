import { formatEuro } from '@/domain/money';
import { t } from '@/locales/i18n';
import type { InvoiceContent, VatGroup } from '@/types/invoice';

import { markup, type Markup } from '@/templates/markup';
import { getZeroRateNotice, isWhollyExempt } from './vat-wording';

const NO_AMOUNT = '–';

function renderRow(label: string, amount: string): Markup {
  return markup`<tr><td>${label}</td><td class="number">${amount}</td></tr>`;
}

function renderVatGroup(group: VatGroup, { zeroRateReason }: InvoiceContent): Markup {
  const base = formatEuro(group.baseCents);
  if (group.vatRate === 0 && zeroRateReason !== null && zeroRateReason !== 'zeroRate') {
    return renderRow(t(`documents.zeroRate.${zeroRateReason}.group`, { base }), NO_AMOUNT);
  }
  const label = t('documents.invoice.vatGroup', { rate: group.vatRate, base });
  return renderRow(label, formatEuro(group.vatCents));
}

function renderVatBreakdown(content: InvoiceContent): Markup {
  return markup`
    <tbody>
      ${renderRow(t('documents.invoice.subtotal'), formatEuro(content.totalExclCents))}
      ${content.vatGroups.map((group) => renderVatGroup(group, content))}
    </tbody>`;
}

export function renderTotals(content: InvoiceContent): Markup {
  const notice = getZeroRateNotice(content);
  return markup`
    <div class="keep">
      <table class="totals">
        ${!isWhollyExempt(content) && renderVatBreakdown(content)}
        <tbody class="total">
          ${renderRow(t('documents.total'), formatEuro(content.totalCents))}
        </tbody>
      </table>
      ${notice && markup`<div class="notice"><b>${notice.statement}</b><p>${notice.details}</p></div>`}
    </div>`;
}
