import { BELGIAN_CLIENT } from '@/dev/sample-data/records';
import {
  buildSampleInvoice,
  SAMPLE_PROFILE,
  toOverviewInvoice,
} from '@/dev/sample-documents/builders';
import { getPeriod } from '@/domain/dates';
import { calculateVatOverview } from '@/domain/vat-overview';
import { renderVatOverviewHtml } from '@/templates/vat-overview-html';
import { buildVatOverviewWorkbook } from '@/templates/vat-overview-workbook';

import { getText, readRows, readSheet } from './support';

const invoices = [
  buildSampleInvoice({ client: { name: '=1+1' }, manualLines: [{ priceCents: 5000, vatRate: 9 }] }),
  buildSampleInvoice({
    invoiceDate: '2026-07-01',
    sequence: 8,
    client: BELGIAN_CLIENT,
    entries: [{ vatRate: 0 }],
  }),
];
const overview = calculateVatOverview(invoices.map(toOverviewInvoice), getPeriod(2026));

describe('the PDF', () => {
  const text = getText(renderVatOverviewHtml(overview, SAMPLE_PROFILE));

  it.each([
    ['a rate per quarter with its box', 'Btw 21% 1a € 142,80 € 0,00 € 0,00 € 0,00 € 142,80'],
    ['the totals', 'Totaal excl. btw € 730,00 € 0,00 € 680,00 € 0,00 € 1.410,00'],
    ['0% revenue by reason', 'Btw verlegd 3b € 0,00 € 0,00 € 680,00 € 0,00 € 680,00'],
    ['the ICP totals', 'Q3 BE0123456749 Atelier Schelde 05-03-2026 € 680,00'],
    ['the invoices', '2026-0007 12-03-2026 =1+1 € 730,00 € 147,30 € 877,30'],
  ])('shows %s', (_name, expected) => {
    expect(text).toContain(expected);
  });

  it('omits the sections without rows', () => {
    const html = renderVatOverviewHtml(calculateVatOverview([], getPeriod(2026)), SAMPLE_PROFILE);
    expect(html.match(/<table class="list">/g)).toHaveLength(1);
  });
});

describe('the workbook', () => {
  const bytes = buildVatOverviewWorkbook(overview);

  it('has four quarter rows and a total', () => {
    expect(readRows(bytes, 0).map((row) => row.Kwartaal)).toEqual([
      'Q1',
      'Q2',
      'Q3',
      'Q4',
      'Totaal',
    ]);
  });

  it('has columns per rate', () => {
    expect(readRows(bytes, 0)[4]).toEqual({
      Kwartaal: 'Totaal',
      'Omzet 21% (1a)': 680,
      'Btw 21% (1a)': 142.8,
      'Omzet 9% (1b)': 50,
      'Btw 9% (1b)': 4.5,
      'Omzet 0% of zonder btw': 680,
      'Totaal excl. btw': 1410,
      'Totaal btw': 147.3,
      'Totaal incl. btw': 1557.3,
    });
  });

  it('writes amounts as numbers with a euro format', () => {
    expect(readSheet(bytes, 0).C2).toMatchObject({ t: 'n', v: 142.8, w: '€ 142.80' });
  });

  it('writes dates as whole serial numbers with a date format', () => {
    expect(readSheet(bytes, 1).C2).toMatchObject({ t: 'n', v: 46_093, w: '12-03-2026' });
  });

  it('keeps a client named like a formula as text', () => {
    const cell = readSheet(bytes, 1).E2;
    expect([cell.t, cell.v, cell.f]).toEqual(['s', '=1+1', undefined]);
  });

  it('fits a column to its longest value', () => {
    expect(readSheet(bytes, 1)['!cols']![4]!.wch).toBeGreaterThan('Atelier Schelde'.length);
  });

  it('splits 0% revenue by reason', () => {
    expect(readRows(bytes, 2)).toEqual([
      { Kwartaal: 'Q3', 'Reden 0%': 'Btw verlegd', Rubriek: '3b', Omzet: 680 },
    ]);
  });

  it('lists the ICP totals', () => {
    expect(readRows(bytes, 3)).toMatchObject([{ 'Btw-id': 'BE0123456749', Omzet: 680 }]);
  });
});
