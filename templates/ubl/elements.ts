import { formatMachineDecimal } from '@/templates/decimal';
import { markup, type Markup } from '@/templates/markup';

export const CURRENCY_CODE = 'EUR';

/** Renders nothing for empty `text`, because SI-UBL does not allow empty elements. */
export function renderText(name: string, text: string): Markup | null {
  return text === '' ? null : markup`<cbc:${name}>${text}</cbc:${name}>`;
}

export function renderAmount(name: string, cents: number): Markup {
  return markup`<cbc:${name} currencyID="${CURRENCY_CODE}">${formatMachineDecimal(cents)}</cbc:${name}>`;
}

export function renderPeriod(from: string, to: string): Markup {
  return markup`
    <cac:InvoicePeriod>
      <cbc:StartDate>${from}</cbc:StartDate>
      <cbc:EndDate>${to}</cbc:EndDate>
    </cac:InvoicePeriod>`;
}

export function renderTaxScheme(id: string): Markup {
  return markup`<cac:TaxScheme><cbc:ID>${id}</cbc:ID></cac:TaxScheme>`;
}
