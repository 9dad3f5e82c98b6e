import { buildSampleInvoice } from '@/dev/sample-documents/builders';
import { inlineAssets } from '@/templates/inline-assets';
import { renderInvoiceHtml } from '@/templates/invoice-html';

const fonts = { regular: 'AAAA', semibold: 'BBBB' };
const logo = { hash: 'abc', mimeType: 'image/png', base64: 'CCCC' } as const;
const html = renderInvoiceHtml(buildSampleInvoice({ logoHash: 'abc' }));

it('stores no asset in the rendered invoice', () => {
  expect(html).not.toContain('base64');
});

it('inlines both font weights', () => {
  expect(inlineAssets(html, { fonts, logo })).toMatch(/400;[^}]*base64,AAAA.*600;[^}]*base64,BBBB/);
});

it('inlines the logo that the invoice refers to', () => {
  expect(inlineAssets(html, { fonts, logo })).toContain('src="data:image/png;base64,CCCC"');
});

it('recognizes the logo reference of a stored invoice', () => {
  const storedHtml = '<head></head><img class="logo" data-hash="abc">';
  expect(inlineAssets(storedHtml, { fonts, logo })).toContain('base64,CCCC');
});

it.each([
  ['is unavailable', null],
  ['has another hash', { ...logo, hash: 'def' }],
])('omits the image when the logo %s', (_name, otherLogo) => {
  expect(inlineAssets(html, { fonts, logo: otherLogo })).not.toContain('<img');
});

it('adds no logo to an invoice that was sent without one', () => {
  expect(inlineAssets(renderInvoiceHtml(buildSampleInvoice()), { fonts, logo })).not.toContain(
    '<img',
  );
});

it('keeps text visible while a font is loading', () => {
  expect(inlineAssets(html, { fonts, logo }).match(/font-display:swap/g)).toHaveLength(2);
});
