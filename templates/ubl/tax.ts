import { t } from '@/locales/i18n';
import { hasTaxedLine } from '@/templates/invoice/vat-wording';
import { markup, type Markup } from '@/templates/markup';
import type { InvoiceContent, VatGroup, ZeroRateReason } from '@/types/invoice';
import type { VatRate } from '@/types/records';

import { getDocumentType } from './document-types';
import { renderAmount, renderTaxScheme, renderText } from './elements';

/** UNTDID 5305: standard, zero-rated, exempt, reverse charge, outside the scope of VAT, export. */
type TaxCategoryCode = 'S' | 'Z' | 'E' | 'AE' | 'O' | 'G';

const ZERO_RATE_CATEGORIES: Record<ZeroRateReason, TaxCategoryCode> = {
  smallBusiness: 'E',
  exempt: 'E',
  outsideEu: 'O',
  reverseCharge: 'AE',
  zeroRate: 'Z',
};

export function getTaxCategoryCode(vatRate: VatRate, invoice: InvoiceContent): TaxCategoryCode {
  if (vatRate > 0) return 'S';
  const code = ZERO_RATE_CATEGORIES[invoice.zeroRateReason ?? 'zeroRate'];
  // BR-O-11 forbids category O beside any other category.
  return code === 'O' && hasTaxedLine(invoice) ? 'G' : code;
}

/** Such a document may hold neither party's VAT ID (BR-O-02). */
export function isOutsideVatScope(invoice: InvoiceContent): boolean {
  return getTaxCategoryCode(0, invoice) === 'O';
}

export function renderCategoryAndRate(vatRate: VatRate, invoice: InvoiceContent): Markup {
  const code = getTaxCategoryCode(vatRate, invoice);
  return markup`
    <cbc:ID>${code}</cbc:ID>
    ${code !== 'O' && markup`<cbc:Percent>${vatRate}</cbc:Percent>`}`;
}

function getExemptionReason(vatRate: VatRate, { zeroRateReason }: InvoiceContent): string {
  if (vatRate > 0 || zeroRateReason === null || zeroRateReason === 'zeroRate') return '';
  return t(`documents.zeroRate.${zeroRateReason}.name`);
}

function renderTaxSubtotal(group: VatGroup, invoice: InvoiceContent): Markup {
  const { sign } = getDocumentType(invoice);
  return markup`
    <cac:TaxSubtotal>
      ${renderAmount('TaxableAmount', sign * group.baseCents)}
      ${renderAmount('TaxAmount', sign * group.vatCents)}
      <cac:TaxCategory>
        ${renderCategoryAndRate(group.vatRate, invoice)}
        ${renderText('TaxExemptionReason', getExemptionReason(group.vatRate, invoice))}
        ${renderTaxScheme('VAT')}
      </cac:TaxCategory>
    </cac:TaxSubtotal>`;
}

export function renderTaxTotal(invoice: InvoiceContent): Markup {
  return markup`
    <cac:TaxTotal>
      ${renderAmount('TaxAmount', getDocumentType(invoice).sign * invoice.totalVatCents)}
      ${invoice.vatGroups.map((group) => renderTaxSubtotal(group, invoice))}
    </cac:TaxTotal>`;
}
