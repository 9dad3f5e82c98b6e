import { formatMachineDecimal } from '@/templates/decimal';
import { markup, type Markup } from '@/templates/markup';
import type { InvoiceContent, InvoiceLine } from '@/types/invoice';
import type { Unit } from '@/types/records';

import { getDocumentType } from './document-types';
import { renderAmount, renderPeriod, renderTaxScheme, renderText } from './elements';
import { renderCategoryAndRate } from './tax';

/** UN/ECE Recommendation 20. */
const UNIT_CODES: Record<Unit, string> = { hour: 'HUR', km: 'KMT', day: 'DAY', piece: 'H87' };

export function renderLine(line: InvoiceLine, index: number, invoice: InvoiceContent): Markup {
  const { name, quantityName, sign } = getDocumentType(invoice);
  // BR-27 forbids a negative price, so a discount's sign moves to its quantity.
  const priceSign = line.priceCents < 0 ? -1 : 1;
  const quantity = formatMachineDecimal(sign * priceSign * line.quantityHundredths);
  return markup`
    <cac:${name}Line>
      <cbc:ID>${index + 1}</cbc:ID>
      <cbc:${quantityName} unitCode="${UNIT_CODES[line.unit]}">${quantity}</cbc:${quantityName}>
      ${renderAmount('LineExtensionAmount', sign * line.lineExclCents)}
      ${renderPeriod(line.date, line.endDate)}
      <cac:Item>
        ${renderText('Description', line.description)}
        <cbc:Name>${line.title}</cbc:Name>
        <cac:ClassifiedTaxCategory>
          ${renderCategoryAndRate(line.vatRate, invoice)}
          ${renderTaxScheme('VAT')}
        </cac:ClassifiedTaxCategory>
      </cac:Item>
      <cac:Price>${renderAmount('PriceAmount', Math.abs(line.priceCents))}</cac:Price>
    </cac:${name}Line>`;
}
