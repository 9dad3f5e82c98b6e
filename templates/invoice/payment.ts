import { formatDate } from '@/domain/dates';
import { formatIban } from '@/domain/identifiers';
import { formatEuro } from '@/domain/money';
import { t } from '@/locales/i18n';
import type { InvoiceContent } from '@/types/invoice';

import { markup, type Markup } from '@/templates/markup';
import { renderPaymentQr } from './payment-qr';

function renderText(heading: string, body: Markup | string): Markup {
  return markup`<td class="text"><h2>${heading}</h2>${body}</td>`;
}

function renderPaymentRequest(content: InvoiceContent): Markup {
  const { number, totalCents } = content;
  const { iban, tradeName } = content.profileSnapshot;
  const heading = t('documents.payment.deadline', { date: formatDate(content.dueDate) });
  if (!iban || !tradeName) return renderText(heading, '');

  const instructions = markup`
    <p>
      ${t('documents.payment.transfer', { amount: formatEuro(totalCents) })} <b class="nowrap">${formatIban(iban)}</b>
    </p>
    <p>
      ${t('documents.payment.beneficiary')} ${tradeName}, ${t('documents.payment.remittance')} <span class="nowrap">${number}</span>.
    </p>`;
  const qrCode = renderPaymentQr({
    beneficiaryName: tradeName,
    iban,
    amountCents: totalCents,
    remittanceText: number,
  });
  return markup`
    ${renderText(heading, instructions)}
    <td class="right nowrap"><small>${t('documents.payment.scan')}<br>${t('documents.payment.bankApp')}</small></td>
    <td>${qrCode}</td>`;
}

function renderNothingToPay({ totalCents }: InvoiceContent): Markup {
  const refund = t('documents.payment.refund', { amount: formatEuro(-totalCents) });
  return renderText(t('documents.payment.nothingToPay'), totalCents < 0 ? refund : '');
}

export function renderPayment(content: InvoiceContent): Markup {
  const cells =
    content.totalCents > 0 ? renderPaymentRequest(content) : renderNothingToPay(content);
  return markup`<div class="payment keep"><table><tr>${cells}</tr></table></div>`;
}
