import { AMERICAN_CLIENT, BELGIAN_CLIENT } from '@/dev/sample-data/records';
import {
  buildSampleCreditNote,
  buildSampleInvoice,
  type SampleInvoiceFields,
} from '@/dev/sample-documents/builders';
import { renderInvoiceHtml } from '@/templates/invoice-html';

import { getText } from './support';

function renderText(fields: SampleInvoiceFields = {}) {
  return getText(renderInvoiceHtml(buildSampleInvoice(fields)));
}

describe('an invoice', () => {
  it.each([
    ['its number', 'Factuur 2026-0007'],
    ['its dates', 'Factuurdatum 12-03-2026 Vervaldatum 26-03-2026 Leverdatum 05-03-2026'],
    ['the supplier', 'Van Dalen Advies Voorbeeldstraat 12 3511 AB Utrecht'],
    ['the client', 'Aan Studio Noorderlicht Proefkade 8 9711 CD Groningen'],
    ['the identifiers', 'KvK 12345678 Btw-id NL000099998B57 IBAN NL91 ABNA 0417 1643 00'],
    ['the line', '05-03-2026 Consultancy 8,00 uur € 85,00 21% € 680,00'],
    [
      'the payment details',
      'Maak € 822,80 over naar NL91 ABNA 0417 1643 00 t.n.v. Van Dalen Advies',
    ],
  ])('shows %s', (_name, expected) => {
    expect(renderText()).toContain(expected);
  });

  it('shows the base and VAT per rate', () => {
    const text = renderText({ entries: [], manualLines: [{}, { priceCents: 5000, vatRate: 9 }] });
    expect(text).toContain(
      '21% btw over € 100,00 € 21,00 9% btw over € 50,00 € 4,50 Totaal € 175,50',
    );
  });

  it('shows a period for work on several days', () => {
    expect(renderText({ manualLines: [{}] })).toContain('Periode 05-03-2026 t/m 12-03-2026');
  });

  it('shows the reference and the note', () => {
    expect(renderText({ reference: 'PO-4471', note: 'Bedankt' })).toMatch(
      /Referentie PO-4471.*Opmerking Bedankt/,
    );
  });

  it('names both countries for a foreign client', () => {
    expect(renderText({ client: BELGIAN_CLIENT })).toMatch(/Utrecht Nederland.*Antwerpen België/);
  });

  it('names the number that it replaces', () => {
    const html = renderInvoiceHtml({ ...buildSampleInvoice(), previousNumber: '2026-0006' });
    expect(html).toContain('Vervangt nummer 2026-0006');
  });

  it('omits the identifiers that the profile lacks', () => {
    expect(renderText({ profile: { kvk: '', vatId: '', iban: '' } })).not.toMatch(
      /KvK|Btw-id|IBAN/,
    );
  });

  it('renders without lines', () => {
    expect(renderText({ entries: [] })).toContain('Totaal € 0,00');
  });
});

describe('the payment QR code', () => {
  it('is on an invoice with an amount to pay', () => {
    expect(renderInvoiceHtml(buildSampleInvoice())).toContain('<svg');
  });

  it.each([
    ['a credit note', buildSampleCreditNote(buildSampleInvoice())],
    ['a total of zero', buildSampleInvoice({ manualLines: [{ priceCents: -68_000 }] })],
    ['a profile without IBAN', buildSampleInvoice({ profile: { iban: '' } })],
  ])('is omitted for %s', (_name, content) => {
    expect(renderInvoiceHtml(content)).not.toContain('<svg');
  });
});

describe('a credit note', () => {
  const text = getText(renderInvoiceHtml(buildSampleCreditNote(buildSampleInvoice())));

  it('names the invoice that it corrects', () => {
    expect(text).toContain('Creditnota 2026-0008 Crediteert factuur 2026-0007 van 12-03-2026');
  });

  it('negates quantities, not prices', () => {
    expect(text).toContain('−8,00 uur € 85,00 21% −€ 680,00');
  });

  it('has no due date', () => {
    expect(text).not.toMatch(/Vervaldatum|uiterlijk/);
  });
});

describe('0% lines', () => {
  const entries = [{ vatRate: 0 } as const];

  describe.each([
    ['alone', []],
    ['beside a taxed line', [{}]],
  ])('%s', (_name, manualLines) => {
    it.each([
      ['smallBusiness', 'kleineondernemersregeling'],
      ['exempt', 'Vrijgesteld van btw'],
      ['outsideEu', 'Niet onderworpen aan Nederlandse btw'],
      ['reverseCharge', 'btw verlegd'],
      ['zeroRate', '0% btw over € 680,00'],
    ] as const)('are explained for %s', (zeroRateReason, expected) => {
      expect(renderText({ entries, manualLines, zeroRateReason })).toContain(expected);
    });

    it.each(['smallBusiness', 'exempt'] as const)('do not show 0%% for %s', (zeroRateReason) => {
      expect(renderText({ entries, manualLines, zeroRateReason })).not.toContain('0%');
    });
  });

  it('show no rate or VAT amount under the KOR', () => {
    expect(renderText({ profile: { vatStatus: 'smallBusiness' } })).not.toMatch(/%|€ 0,00|excl/);
  });

  it('show both VAT IDs and the rate when reverse-charged to a Dutch client', () => {
    const text = renderText({ entries, client: { vatId: 'NL004495445B01' }, reverseChargeRate: 9 });
    expect(text).toContain(
      'leverancier: NL000099998B57. Btw-id afnemer: NL004495445B01. Verlegd tarief: 9%.',
    );
  });

  it('show no Dutch rate when reverse-charged to another EU country', () => {
    expect(renderText({ entries, client: BELGIAN_CLIENT })).not.toContain('%');
  });

  it('are not reverse-charged outside the EU', () => {
    expect(renderText({ entries, client: AMERICAN_CLIENT })).not.toContain('verlegd');
  });
});

describe('the timesheet', () => {
  const client = { lineGrouping: 'grouped' } as const;

  it('shows an entry with its times, break and description', () => {
    const entries = [{ start: '22:00', end: '06:30', breakMinutes: 30, description: 'Berkenhof' }];
    expect(renderText({ client, entries })).toContain(
      '05-03-2026 Consultancy Berkenhof 22:00 06:30 +1 dag 30 min 8,00 uur',
    );
  });

  it.each([
    ['2027-03-27', 800, 'Consultancy Een uur korter: de zomertijd ging in 22:00'],
    ['2027-10-30', 1000, 'Consultancy Een uur langer: de wintertijd ging in 22:00'],
    ['2027-10-30', 900, 'Consultancy 22:00'],
  ])('shows the night of %s, billed as %i, as "%s"', (date, quantityHundredths, expected) => {
    const entries = [{ date, start: '22:00', end: '07:00', quantityHundredths, description: '' }];
    expect(renderText({ client, entries })).toContain(expected);
  });

  it('orders the entries of all lines by date', () => {
    const entries = [
      { date: '2026-03-02', description: 'eerste' },
      { date: '2026-03-03', description: 'tweede', templateName: 'Training' },
      { date: '2026-03-04', description: 'derde' },
    ];
    expect(renderText({ client, entries })).toMatch(/eerste.*tweede.*derde/);
  });

  it('totals each unit apart', () => {
    const text = renderText({
      client,
      entries: [{}, {}, { unit: 'km', quantityHundredths: 6400 }],
    });
    expect(text).toContain('Totaal uren 16,00 uur Totaal kilometers 64 km');
  });

  it('is omitted with one line per entry', () => {
    expect(renderText()).not.toContain('Urenstaat');
  });

  it('is omitted with only manual lines', () => {
    expect(renderText({ client, entries: [], manualLines: [{}] })).not.toContain('Urenstaat');
  });
});
