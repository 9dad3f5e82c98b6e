import { getCountryName } from '@/domain/countries';
import { formatDate } from '@/domain/dates';
import { getSupplyPeriod } from '@/domain/invoice/supply-period';
import { t } from '@/locales/i18n';
import type { InvoiceContent } from '@/types/invoice';
import type { Address } from '@/types/records';

import { formatDateRange } from '@/templates/date-range';
import { renderTextLines } from '@/templates/document';
import { renderLogoReference } from '@/templates/inline-assets';
import { markup, type Markup } from '@/templates/markup';
import { getDocumentTypeName } from './title';

/** The country is named only when the parties are in different countries. */
export function listAddressLines(address: Address, content: InvoiceContent): string[] {
  const isCrossBorder = content.profileSnapshot.country !== content.clientSnapshot.country;
  return [
    address.street,
    `${address.postcode} ${address.city}`.trim(),
    isCrossBorder ? getCountryName(address.country) : '',
  ].filter(Boolean);
}

function renderAddress(address: Address, content: InvoiceContent): Markup {
  return renderTextLines(listAddressLines(address, content));
}

function renderSupplier(content: InvoiceContent): Markup {
  const profile = content.profileSnapshot;
  return markup`
    ${content.logoHash !== null && renderLogoReference(content.logoHash)}
    <h2>${profile.tradeName}</h2>
    ${renderAddress(profile, content)}
    ${renderTextLines([profile.email])}`;
}

function renderClient(content: InvoiceContent): Markup {
  const client = content.clientSnapshot;
  const { contact, vatId } = client;
  return markup`
    <small>${t('documents.invoice.to')}</small>
    <p><b>${client.name}</b></p>
    ${contact && markup`<p>${t('documents.invoice.attention')} ${contact}</p>`}
    ${renderAddress(client, content)}
    ${vatId && markup`<p><small>${t('documents.vatId')} ${vatId}</small></p>`}`;
}

function renderDetail(label: string, value: string): Markup {
  return markup`<tr><th>${label}</th><td>${value}</td></tr>`;
}

function renderSupplyPeriod({ lines }: InvoiceContent): Markup {
  const { from, to } = getSupplyPeriod(lines);
  const label = t(from === to ? 'documents.invoice.supplyDate' : 'documents.invoice.supplyPeriod');
  return renderDetail(label, formatDateRange(from, to));
}

function renderDetails(content: InvoiceContent): Markup {
  const isCreditNote = content.creditOfNumber !== null;
  return markup`
    <table>
      ${renderDetail(t('documents.invoice.invoiceDate'), formatDate(content.invoiceDate))}
      ${!isCreditNote && renderDetail(t('documents.invoice.dueDate'), formatDate(content.dueDate))}
      ${content.lines.length > 0 && renderSupplyPeriod(content)}
      ${content.reference && renderDetail(t('documents.invoice.reference'), content.reference)}
    </table>`;
}

/** Names the invoice that a credit note corrects, and the number that a renumbering replaced. */
function renderRelatedNumbers(content: InvoiceContent): Markup {
  const { creditOfNumber, creditOfDate, previousNumber } = content;
  return renderTextLines([
    creditOfNumber !== null &&
      creditOfDate !== null &&
      t('documents.invoice.creditOf', { number: creditOfNumber, date: formatDate(creditOfDate) }),
    previousNumber !== null && t('documents.invoice.replaces', { number: previousNumber }),
  ]);
}

export function renderHeader(content: InvoiceContent): Markup {
  return markup`
    <table class="columns">
      <tr>
        <td>
          <h1>${getDocumentTypeName(content)}</h1>
          <p class="subtitle">${content.number}</p>
          ${renderRelatedNumbers(content)}
        </td>
        <td class="right">${renderSupplier(content)}</td>
      </tr>
    </table>
    <table class="columns parties">
      <tr>
        <td class="client">${renderClient(content)}</td>
        <td class="details">${renderDetails(content)}</td>
      </tr>
    </table>`;
}
