import { getSupplyPeriod } from '@/domain/invoice/supply-period';
import { t } from '@/locales/i18n';
import type { InvoiceContent } from '@/types/invoice';

import { markup, type Markup } from './markup';
import { getDocumentType } from './ubl/document-types';
import { CURRENCY_CODE, renderAmount, renderPeriod, renderText } from './ubl/elements';
import { renderLine } from './ubl/lines';
import { renderCustomer, renderSupplier } from './ubl/parties';
import { renderTaxTotal } from './ubl/tax';

const NAMESPACE_PREFIX = 'urn:oasis:names:specification:ubl:schema:xsd';
const CUSTOMIZATION_ID = 'urn:cen.eu:en16931:2017#compliant#urn:fdc:nen.nl:nlcius:v1.0';
const PROFILE_ID = 'urn:fdc:peppol.eu:2017:poacc:billing:01:1.0';

/** UNTDID 4461. */
const SEPA_CREDIT_TRANSFER = 58;
const STANDING_AGREEMENT = 57;

function getNote({ note, previousNumber }: InvoiceContent): string {
  const replacement = previousNumber && t('documents.invoice.replaces', { number: previousNumber });
  const text = [replacement, note].filter(Boolean).join('\n');
  // BR-CL-08 reads text between two hashes as a subject code. AAI means general information.
  return /#[^#]{3}#/u.test(text) ? `#AAI#${text}` : text;
}

function renderBillingReference(creditOfNumber: string): Markup {
  return markup`
    <cac:BillingReference>
      <cac:InvoiceDocumentReference><cbc:ID>${creditOfNumber}</cbc:ID></cac:InvoiceDocumentReference>
    </cac:BillingReference>`;
}

function renderCreditTransfer({ number, profileSnapshot }: InvoiceContent): Markup {
  return markup`
    <cac:PaymentMeans>
      <cbc:PaymentMeansCode>${SEPA_CREDIT_TRANSFER}</cbc:PaymentMeansCode>
      <cbc:PaymentID>${number}</cbc:PaymentID>
      <cac:PayeeFinancialAccount><cbc:ID>${profileSnapshot.iban}</cbc:ID></cac:PayeeFinancialAccount>
    </cac:PaymentMeans>`;
}

/** A credit transfer would need the payee's account, and the app does not know the client's. */
function renderSettlement(): Markup {
  return markup`
    <cac:PaymentMeans>
      <cbc:PaymentMeansCode>${STANDING_AGREEMENT}</cbc:PaymentMeansCode>
    </cac:PaymentMeans>
    <cac:PaymentTerms><cbc:Note>${t('documents.ubl.settlement')}</cbc:Note></cac:PaymentTerms>`;
}

function renderMonetaryTotal(invoice: InvoiceContent): Markup {
  const { sign } = getDocumentType(invoice);
  return markup`
    <cac:LegalMonetaryTotal>
      ${renderAmount('LineExtensionAmount', sign * invoice.totalExclCents)}
      ${renderAmount('TaxExclusiveAmount', sign * invoice.totalExclCents)}
      ${renderAmount('TaxInclusiveAmount', sign * invoice.totalCents)}
      ${renderAmount('PayableAmount', sign * invoice.totalCents)}
    </cac:LegalMonetaryTotal>`;
}

/**
 * Renders SI-UBL 2.0 (NLCIUS), with the elements in the order of the UBL 2.1 schema. The result
 * is valid if `findMissingUblFields(invoice)` is empty.
 */
export function renderInvoiceUbl(invoice: InvoiceContent): string {
  const { name, typeCode } = getDocumentType(invoice);
  const { creditOfNumber } = invoice;
  const { from, to } = getSupplyPeriod(invoice.lines);
  // BR-NL-2 requires a reference, also of a client who gave none.
  const buyerReference =
    invoice.reference || invoice.clientSnapshot.contact || t('documents.ubl.noReference');
  return markup`
    <?xml version="1.0" encoding="UTF-8"?>
    <${name} xmlns="${NAMESPACE_PREFIX}:${name}-2" xmlns:cac="${NAMESPACE_PREFIX}:CommonAggregateComponents-2" xmlns:cbc="${NAMESPACE_PREFIX}:CommonBasicComponents-2">
      <cbc:CustomizationID>${CUSTOMIZATION_ID}</cbc:CustomizationID>
      <cbc:ProfileID>${PROFILE_ID}</cbc:ProfileID>
      <cbc:ID>${invoice.number}</cbc:ID>
      <cbc:IssueDate>${invoice.invoiceDate}</cbc:IssueDate>
      ${creditOfNumber === null && markup`<cbc:DueDate>${invoice.dueDate}</cbc:DueDate>`}
      <cbc:${name}TypeCode>${typeCode}</cbc:${name}TypeCode>
      ${renderText('Note', getNote(invoice))}
      <cbc:DocumentCurrencyCode>${CURRENCY_CODE}</cbc:DocumentCurrencyCode>
      <cbc:BuyerReference>${buyerReference}</cbc:BuyerReference>
      ${renderPeriod(from, to)}
      ${creditOfNumber !== null && renderBillingReference(creditOfNumber)}
      ${renderSupplier(invoice)}
      ${renderCustomer(invoice)}
      ${creditOfNumber === null ? renderCreditTransfer(invoice) : renderSettlement()}
      ${renderTaxTotal(invoice)}
      ${renderMonetaryTotal(invoice)}
      ${invoice.lines.map((line, index) => renderLine(line, index, invoice))}
    </${name}>`.source;
}
