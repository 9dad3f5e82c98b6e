import { formatIban } from '@/domain/identifiers';
import { t } from '@/locales/i18n';
import type { InvoiceContent, ProfileSnapshot } from '@/types/invoice';

import { renderDocument, renderTextLines } from './document';
import { renderHeader } from './invoice/header';
import { renderLines } from './invoice/lines';
import { renderPayment } from './invoice/payment';
import { INVOICE_STYLES } from './invoice/styles';
import { renderTimesheet } from './invoice/timesheet';
import { getInvoiceTitle } from './invoice/title';
import { renderTotals } from './invoice/totals';
import { markup, type Markup } from './markup';

function renderNote(note: string): Markup {
  return markup`<div class="notice keep"><small>${t('documents.invoice.note')}</small><p>${note}</p></div>`;
}

function renderFooter({ kvk, vatId, iban }: ProfileSnapshot): Markup {
  const identifiers = renderTextLines([
    kvk && `${t('documents.kvk')} ${kvk}`,
    vatId && `${t('documents.vatId')} ${vatId}`,
    iban && `${t('documents.iban')} ${formatIban(iban)}`,
  ]);
  return markup`<footer>${identifiers}</footer>`;
}

/**
 * Renders an invoice or credit note with what article 35a of the Wet op de omzetbelasting 1968
 * requires. It omits empty profile and client fields. `inlineAssets` adds the font and the logo.
 */
export function renderInvoiceHtml(content: InvoiceContent): string {
  const invoice = markup`
    <main>
      ${renderHeader(content)}
      ${renderLines(content)}
      ${renderTotals(content)}
      ${content.note && renderNote(content.note)}
      ${renderPayment(content)}
    </main>
    ${renderFooter(content.profileSnapshot)}`;
  const timesheet = renderTimesheet(content);
  return renderDocument({
    title: getInvoiceTitle(content),
    styles: INVOICE_STYLES,
    sheets: timesheet ? [invoice, timesheet] : [invoice],
  });
}
