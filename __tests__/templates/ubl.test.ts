import { AMERICAN_CLIENT, BELGIAN_CLIENT } from '@/dev/sample-data/records';
import {
  buildSampleCreditNote,
  buildSampleInvoice,
  type SampleInvoiceFields,
} from '@/dev/sample-documents/builders';
import { renderInvoiceUbl } from '@/templates/invoice-ubl';
import { findMissingUblFields, getUblFieldLabel } from '@/templates/ubl/missing-fields';

const entries = [{ vatRate: 0 } as const];

function renderUbl(fields: SampleInvoiceFields = {}) {
  return renderInvoiceUbl(buildSampleInvoice(fields));
}

function getValues(xml: string, name: string) {
  return [...xml.matchAll(new RegExp(`<cbc:${name}(?: [^>]*)?>([^<]*)`, 'g'))].map(
    (match) => match[1],
  );
}

function getTaxCategories(xml: string) {
  return [...xml.matchAll(/<cac:TaxCategory><cbc:ID>(\w+)/g)].map((match) => match[1]);
}

describe('renderInvoiceUbl', () => {
  it('starts with the XML declaration', () => {
    expect(renderUbl()).toMatch(/^<\?xml [^>]*><Invoice /);
  });

  it('states the total VAT and the VAT per rate', () => {
    const xml = renderUbl({ manualLines: [{ priceCents: 5000, vatRate: 9 }] });
    expect(getValues(xml, 'TaxAmount')).toEqual(['147.30', '142.80', '4.50']);
  });

  it('writes a discount as a negative quantity', () => {
    const xml = renderUbl({ manualLines: [{ priceCents: -2750, quantityHundredths: 25 }] });
    expect(getValues(xml, 'InvoicedQuantity')).toEqual(['8.00', '-0.25']);
    expect(getValues(xml, 'PriceAmount')).toEqual(['85.00', '27.50']);
  });

  it('writes a credit note with positive amounts', () => {
    const xml = renderInvoiceUbl(buildSampleCreditNote(buildSampleInvoice()));
    expect(getValues(xml, 'CreditedQuantity')).toEqual(['8.00']);
    expect(getValues(xml, 'PayableAmount')).toEqual(['822.80']);
  });

  it('refers from a credit note to its invoice', () => {
    const xml = renderInvoiceUbl(buildSampleCreditNote(buildSampleInvoice()));
    expect(xml).toContain('<cac:InvoiceDocumentReference><cbc:ID>2026-0007</cbc:ID>');
  });

  it.each([
    ['smallBusiness', 'E'],
    ['exempt', 'E'],
    ['outsideEu', 'O'],
    ['reverseCharge', 'AE'],
    ['zeroRate', 'Z'],
  ] as const)('maps %s to tax category %s', (zeroRateReason, expected) => {
    expect(getTaxCategories(renderUbl({ entries, zeroRateReason }))).toEqual([expected]);
  });

  it('uses category G for a non-EU line beside a taxed line', () => {
    const xml = renderUbl({ entries, manualLines: [{}], client: AMERICAN_CLIENT });
    expect(getTaxCategories(xml)).toEqual(['S', 'G']);
  });

  it('omits VAT IDs and rates outside the scope of VAT', () => {
    expect(renderUbl({ entries, client: AMERICAN_CLIENT })).not.toMatch(/PartyTaxScheme|Percent/);
  });

  it('omits a tax number that has no country prefix', () => {
    expect(renderUbl({ client: AMERICAN_CLIENT })).not.toContain('12-3456789');
  });

  it('writes Kosovo as 1A', () => {
    expect(getValues(renderUbl({ client: { country: 'XK' } }), 'IdentificationCode')).toEqual([
      'NL',
      '1A',
    ]);
  });

  it.each([
    [{ reference: 'PO-4471', client: { contact: 'Renée' } }, 'PO-4471'],
    [{ client: { contact: 'Renée' } }, 'Renée'],
    [{}, 'n.v.t.'],
  ])('takes the buyer reference from %j', (fields, expected) => {
    expect(getValues(renderUbl(fields), 'BuyerReference')).toEqual([expected]);
  });

  it('keeps hashes in a note from being read as a subject code', () => {
    expect(getValues(renderUbl({ note: 'Zie #123#' }), 'Note')).toEqual(['#AAI#Zie #123#']);
  });

  it('has no empty element', () => {
    expect(renderUbl({ client: { ...BELGIAN_CLIENT, postcode: '', email: '' } })).not.toMatch(
      /<[^/][^>]*><\//,
    );
  });
});

describe('findMissingUblFields', () => {
  it.each<[string, SampleInvoiceFields, string[]]>([
    ['a complete invoice', {}, []],
    ['a Dutch client without KvK number', { client: { kvk: '' } }, ['clientKvk']],
    ['a Dutch client without postcode', { client: { postcode: '' } }, ['clientAddress']],
    ['a foreign client without postcode', { client: { ...AMERICAN_CLIENT, postcode: '' } }, []],
    ['an exempt profile without VAT ID', { profile: { vatStatus: 'exempt', vatId: '' } }, []],
    ['taxed lines without the supplier VAT ID', { profile: { vatId: '' } }, ['profileVatId']],
    [
      'reverse charge without the client VAT ID',
      { entries, zeroRateReason: 'reverseCharge', client: { ...BELGIAN_CLIENT, vatId: '' } },
      ['clientVatId'],
    ],
  ])('checks %s', (_name, fields, expected) => {
    expect(findMissingUblFields(buildSampleInvoice(fields))).toEqual(expected);
  });

  it('has a Dutch label for a field', () => {
    expect(getUblFieldLabel('clientKvk')).toBe('het KvK-nummer van de klant');
  });
});
