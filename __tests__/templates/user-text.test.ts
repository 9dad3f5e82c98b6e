import { BELGIAN_CLIENT } from '@/dev/sample-data/records';
import { buildSampleInvoice, toOverviewInvoice } from '@/dev/sample-documents/builders';
import { getPeriod } from '@/domain/dates';
import { calculateVatOverview } from '@/domain/vat-overview';
import { inlineAssets } from '@/templates/inline-assets';
import { renderInvoiceHtml } from '@/templates/invoice-html';
import { renderInvoiceUbl } from '@/templates/invoice-ubl';
import { renderVatOverviewHtml } from '@/templates/vat-overview-html';
import type { InvoiceContent } from '@/types/invoice';
import type { LineGrouping } from '@/types/records';

const MARKUP = '</head><img class="logo" data-hash="abc"><script>]]>&';
const ASSETS = {
  fonts: { regular: 'AAAA', semibold: 'BBBB' },
  logo: { hash: 'abc', mimeType: 'image/png', base64: 'CCCC' },
} as const;

function buildInvoiceWithText(text: string, lineGrouping: LineGrouping = 'perEntry') {
  const party = { street: text, postcode: text, city: text, email: text, kvk: text, vatId: text };
  return buildSampleInvoice({
    profile: { ...party, tradeName: text },
    client: { ...BELGIAN_CLIENT, ...party, name: text, contact: text, lineGrouping },
    entries: [{ templateName: text, description: text, vatRate: 0 }],
    manualLines: [{ title: text }],
    reference: text,
    note: text,
  });
}

function renderOverview(invoice: InvoiceContent) {
  const overview = calculateVatOverview([toOverviewInvoice(invoice)], getPeriod(2026));
  return renderVatOverviewHtml(overview, invoice.profileSnapshot);
}

function getTagNames(source: string) {
  return source.match(/<[^\s>]*/g);
}

describe.each([
  ['the invoice', (text: string) => renderInvoiceHtml(buildInvoiceWithText(text))],
  ['the timesheet', (text: string) => renderInvoiceHtml(buildInvoiceWithText(text, 'grouped'))],
  [
    'the inlined invoice',
    (text: string) => inlineAssets(renderInvoiceHtml(buildInvoiceWithText(text)), ASSETS),
  ],
  ['the UBL', (text: string) => renderInvoiceUbl(buildInvoiceWithText(text))],
  ['the VAT overview', (text: string) => renderOverview(buildInvoiceWithText(text))],
])('user text in %s', (_name, render) => {
  it('adds no tag', () => {
    expect(getTagNames(render(MARKUP))).toEqual(getTagNames(render('tekst')));
  });

  it('is escaped once', () => {
    expect(render('R&D <"é">')).toContain('R&amp;D &lt;&quot;é&quot;&gt;');
  });

  it('keeps placeholder syntax', () => {
    const text = '{{vatId}} $t(documents.total) $1';
    expect(render(text).split(text).length).toBe(render('PLAIN').split('PLAIN').length);
  });

  it('loses the characters that XML forbids', () => {
    expect(render('a\u0000b\ud800c 🙂')).toContain('abc 🙂');
  });
});
