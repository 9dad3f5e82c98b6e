import { buildSampleCreditNote, buildSampleInvoice } from '@/dev/sample-documents/builders';
import { getPeriod } from '@/domain/dates';
import { calculateVatOverview } from '@/domain/vat-overview';
import {
  getHoursFileName,
  getInvoiceFileName,
  getVatOverviewFileName,
} from '@/templates/file-names';

it('names an invoice after its number and client', () => {
  expect(getInvoiceFileName(buildSampleInvoice(), 'pdf')).toBe(
    'Factuur 2026-0007 Studio Noorderlicht.pdf',
  );
});

it('names a credit note as such', () => {
  const creditNote = buildSampleCreditNote(buildSampleInvoice());
  expect(getInvoiceFileName(creditNote, 'xml')).toBe(
    'Creditnota 2026-0008 Studio Noorderlicht.xml',
  );
});

it('removes path separators from the client name', () => {
  const invoice = buildSampleInvoice({ client: { name: 'In/Uit B.V.' } });
  expect(getInvoiceFileName(invoice, 'pdf')).toBe('Factuur 2026-0007 In Uit B.V.pdf');
});

it('names a VAT overview after its year', () => {
  const overview = calculateVatOverview([], getPeriod(2026));
  expect(getVatOverviewFileName(overview, 'xlsx')).toBe('Btw-overzicht 2026.xlsx');
});

it('adds the quarter to the name of an export for one quarter', () => {
  expect(getHoursFileName(calculateVatOverview([], getPeriod(2026, 3)))).toBe('Uren 2026 Q3.xlsx');
});
