import { AMERICAN_CLIENT, BELGIAN_CLIENT } from '@/dev/sample-data/records';
import {
  buildSampleCreditNote,
  buildSampleInvoice,
  toOverviewInvoice,
  type SampleInvoiceFields,
} from '@/dev/sample-documents/builders';
import { getPeriod } from '@/domain/dates';
import { calculateVatOverview } from '@/domain/vat-overview';

const entries = [{ vatRate: 0 } as const];

function calculateOverview(invoiceFields: SampleInvoiceFields[], period = getPeriod(2026)) {
  return calculateVatOverview(invoiceFields.map(buildSampleInvoice).map(toOverviewInvoice), period);
}

it('assigns invoices to quarters by invoice date', () => {
  const dates = [
    '2025-12-31',
    '2026-01-01',
    '2026-03-31',
    '2026-04-01',
    '2026-12-31',
    '2027-01-01',
  ];
  const { quarters } = calculateOverview(dates.map((invoiceDate) => ({ invoiceDate })));
  expect(quarters.map((quarter) => quarter.invoiceCount)).toEqual([2, 1, 0, 1]);
});

it('covers only the quarter that is asked for', () => {
  const overview = calculateOverview([{}, { invoiceDate: '2026-07-01' }], getPeriod(2026, 3));
  expect(overview.quarters).toMatchObject([{ quarter: 3, totalExclCents: 68_000 }]);
  expect(overview.total.totalExclCents).toBe(68_000);
});

it('totals revenue and VAT per rate', () => {
  const { total } = calculateOverview([{}, { entries, manualLines: [{ vatRate: 9 }] }]);
  expect(total.rates).toEqual({
    21: { baseCents: 68_000, vatCents: 14_280 },
    9: { baseCents: 10_000, vatCents: 900 },
    0: { baseCents: 68_000, vatCents: 0 },
  });
});

it('adds the stored VAT amounts instead of recomputing them', () => {
  const fields = { entries: [], manualLines: [{ priceCents: 350 }] };
  expect(calculateOverview([fields, fields]).total.totalVatCents).toBe(74 + 74);
});

it('subtracts a credit note in its own quarter', () => {
  const invoice = buildSampleInvoice({ dueDate: '2026-04-10' });
  const invoices = [invoice, buildSampleCreditNote(invoice)].map(toOverviewInvoice);
  const { quarters } = calculateVatOverview(invoices, getPeriod(2026));
  expect(quarters.map((quarter) => quarter.totalVatCents)).toEqual([14_280, -14_280, 0, 0]);
});

it('orders the invoices by date, then by number', () => {
  const { invoices } = calculateOverview([
    { sequence: 1, invoiceDate: '2026-05-01' },
    { sequence: 3 },
    { sequence: 2 },
  ]);
  expect(invoices.map((invoice) => invoice.number)).toEqual([
    '2026-0002',
    '2026-0003',
    '2026-0001',
  ]);
});

describe('0% revenue', () => {
  it.each([
    ['smallBusiness', null, {}],
    ['exempt', null, {}],
    ['outsideEu', null, AMERICAN_CLIENT],
    ['reverseCharge', '1e', {}],
    ['reverseCharge', '3b', BELGIAN_CLIENT],
    ['reverseCharge', null, AMERICAN_CLIENT],
    ['zeroRate', '1e', {}],
  ] as const)('with reason %s goes in box %s', (reason, box, client) => {
    const { total } = calculateOverview([{ entries, client, zeroRateReason: reason }]);
    expect(total.zeroRates).toEqual([{ reason, box, baseCents: 68_000 }]);
  });

  it('keeps domestic and EU reverse charge apart', () => {
    const { total } = calculateOverview([
      { entries, client: BELGIAN_CLIENT },
      { entries, client: { vatId: 'NL004495445B01' } },
    ]);
    expect(total.zeroRates.map((item) => item.box)).toEqual(['1e', '3b']);
  });
});

describe('ICP totals', () => {
  const client = BELGIAN_CLIENT;

  it('sum the 0% lines of one VAT ID over their supply period', () => {
    const { icpTotals } = calculateOverview([
      { client, entries },
      { client, entries: [{ vatRate: 0, date: '2026-02-02' }, { date: '2026-02-02' }] },
    ]);
    expect(icpTotals).toEqual([
      {
        quarter: 1,
        vatId: 'BE0123456749',
        clientName: 'Atelier Schelde',
        supplyStart: '2026-02-02',
        supplyEnd: '2026-03-05',
        baseCents: 136_000,
      },
    ]);
  });

  it('have one row per quarter', () => {
    const { icpTotals } = calculateOverview([
      { client, entries, invoiceDate: '2026-04-01' },
      { client, entries },
    ]);
    expect(icpTotals.map((total) => total.quarter)).toEqual([1, 2]);
  });

  it('exclude domestic reverse charge', () => {
    expect(calculateOverview([{ entries, client: { vatId: 'NL004495445B01' } }]).icpTotals).toEqual(
      [],
    );
  });
});
