import type { VatOverview } from '@/domain/vat-overview';
import { t } from '@/locales/i18n';
import type { ProfileSnapshot } from '@/types/invoice';

import { formatDateRange } from './date-range';
import { renderDocument, renderTextLines } from './document';
import { ACCENT_COLOR } from './document-styles';
import { markup } from './markup';
import { renderIcpTotals, renderInvoices } from './vat-overview/invoice-tables';
import { getPeriodLabel, getVatOverviewTitle } from './vat-overview/labels';
import { renderRates, renderZeroRates } from './vat-overview/quarter-tables';

type Business = Pick<ProfileSnapshot, 'tradeName' | 'kvk' | 'vatId'>;

const STYLES = `
  section{margin-top:9mm;page-break-inside:avoid}
  section h2{color:${ACCENT_COLOR};page-break-after:avoid}
  section .list{margin-top:1mm;font-size:8.5pt}
  .list td,.list th{padding:1.9mm 0 1.9mm 3.5mm}
  .list .label{width:100%;min-width:26mm}
  .list .number{min-width:22mm}
`;

export function renderVatOverviewHtml(overview: VatOverview, business: Business): string {
  const { from, to } = overview.period;
  const sheet = markup`
    <table class="columns">
      <tr>
        <td>
          <h1>${t('documents.vatOverview.title')}</h1>
          <p class="subtitle">${getPeriodLabel(overview)}</p>
        </td>
        <td class="right">
          <h2>${business.tradeName}</h2>
          ${renderTextLines([
            business.kvk && `${t('documents.kvk')} ${business.kvk}`,
            business.vatId && `${t('documents.vatId')} ${business.vatId}`,
          ])}
        </td>
      </tr>
    </table>
    <section>
      <small>${t('documents.vatOverview.basis', { period: formatDateRange(from, to) })}</small>
    </section>
    ${renderRates(overview)}
    ${renderZeroRates(overview)}
    ${renderIcpTotals(overview)}
    ${renderInvoices(overview)}`;
  return renderDocument({ title: getVatOverviewTitle(overview), styles: STYLES, sheets: [sheet] });
}
