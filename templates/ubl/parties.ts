import { isEuCountry } from '@/domain/countries';
import { markup, type Markup } from '@/templates/markup';
import type { ClientSnapshot, InvoiceContent } from '@/types/invoice';
import type { Address } from '@/types/records';

import { renderTaxScheme, renderText } from './elements';
import { isOutsideVatScope } from './tax';

/** ISO 6523's code for the Dutch trade register. */
const KVK_SCHEME_ID = '0106';

interface Party extends Address {
  name: string;
  kvk: string;
  contact: string;
  email: string;
}

/** Empty for a non-EU tax number without a country prefix, which BR-CO-09 rejects. */
export function getClientVatId(client: ClientSnapshot): string {
  const { country, vatId } = client;
  return isEuCountry(country) || vatId.startsWith(getCountryCode(client)) ? vatId : '';
}

/** Kosovo has no ISO code. EN 16931 lists it as `1A`. */
function getCountryCode({ country }: Address): string {
  return country === 'XK' ? '1A' : country;
}

function renderTaxRegistration(companyId: string, schemeId: string): Markup {
  return markup`
    <cac:PartyTaxScheme>
      <cbc:CompanyID>${companyId}</cbc:CompanyID>
      ${renderTaxScheme(schemeId)}
    </cac:PartyTaxScheme>`;
}

function renderContact({ contact, email }: Party): Markup | null {
  if (contact === '' && email === '') return null;
  return markup`
    <cac:Contact>${renderText('Name', contact)}${renderText('ElectronicMail', email)}</cac:Contact>`;
}

function renderParty(party: Party, taxRegistration: Markup | false): Markup {
  const { kvk } = party;
  return markup`
    <cac:Party>
      ${kvk && markup`<cbc:EndpointID schemeID="${KVK_SCHEME_ID}">${kvk}</cbc:EndpointID>`}
      <cac:PartyName><cbc:Name>${party.name}</cbc:Name></cac:PartyName>
      <cac:PostalAddress>
        ${renderText('StreetName', party.street)}
        ${renderText('CityName', party.city)}
        ${renderText('PostalZone', party.postcode)}
        <cac:Country><cbc:IdentificationCode>${getCountryCode(party)}</cbc:IdentificationCode></cac:Country>
      </cac:PostalAddress>
      ${taxRegistration}
      <cac:PartyLegalEntity>
        <cbc:RegistrationName>${party.name}</cbc:RegistrationName>
        ${kvk && markup`<cbc:CompanyID schemeID="${KVK_SCHEME_ID}">${kvk}</cbc:CompanyID>`}
      </cac:PartyLegalEntity>
      ${renderContact(party)}
    </cac:Party>`;
}

export function renderSupplier(invoice: InvoiceContent): Markup {
  const profile = invoice.profileSnapshot;
  // BR-E-02 requires a registration number of an exempt supplier, who may have no VAT ID.
  const taxRegistration = profile.vatId
    ? renderTaxRegistration(profile.vatId, 'VAT')
    : renderTaxRegistration(profile.kvk, 'TAX');
  const party = renderParty(
    { ...profile, name: profile.tradeName, contact: '' },
    !isOutsideVatScope(invoice) && taxRegistration,
  );
  return markup`<cac:AccountingSupplierParty>${party}</cac:AccountingSupplierParty>`;
}

export function renderCustomer(invoice: InvoiceContent): Markup {
  const vatId = getClientVatId(invoice.clientSnapshot);
  const party = renderParty(
    invoice.clientSnapshot,
    vatId !== '' && !isOutsideVatScope(invoice) && renderTaxRegistration(vatId, 'VAT'),
  );
  return markup`<cac:AccountingCustomerParty>${party}</cac:AccountingCustomerParty>`;
}
