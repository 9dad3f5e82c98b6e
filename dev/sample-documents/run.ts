import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { launchChromium } from '@/dev/chromium';
import { readDocumentFonts } from '@/dev/node-fonts';
import { getPeriod } from '@/domain/dates';
import { calculateVatOverview } from '@/domain/vat-overview';
import { inlineAssets, type DocumentAssets } from '@/templates/inline-assets';
import { renderInvoiceHtml } from '@/templates/invoice-html';
import { renderInvoiceUbl } from '@/templates/invoice-ubl';
import { renderVatOverviewHtml } from '@/templates/vat-overview-html';
import { buildVatOverviewWorkbook } from '@/templates/vat-overview-workbook';
import type { Logo } from '@/types/records';

import { SAMPLE_PROFILE, toOverviewInvoice } from './builders';
import { buildSampleInvoices } from './invoices';

const LOGO_SVG = `
  <svg width="600" height="200" fill="none" stroke-width="30" stroke-linejoin="round">
    <circle cx="500" cy="100" r="100" fill="#e9c46a"/>
    <path d="M20 40l70 130 70-130 70 130 70-130 70 130 130-100" stroke="#0d3b66"/>
  </svg>`;

async function drawLogo(page: Page): Promise<Logo> {
  await page.setContent(LOGO_SVG);
  const png = await page.locator('svg').screenshot({ omitBackground: true });
  const hash = createHash('sha256').update(png).digest('hex');
  return { hash, mimeType: 'image/png', base64: png.toString('base64') };
}

async function printPdf(page: Page, html: string, assets: DocumentAssets): Promise<Uint8Array> {
  await page.setContent(inlineAssets(html, assets));
  return page.pdf({ preferCSSPageSize: true });
}

async function writeSamples(page: Page, outputDirectory: string): Promise<void> {
  function writeSample(fileName: string, data: Uint8Array | string): void {
    const path = join(outputDirectory, fileName);
    writeFileSync(path, data);
    console.log(path);
  }

  const logo = await drawLogo(page);
  const fonts = readDocumentFonts();
  const invoices = buildSampleInvoices(logo.hash);
  for (const [name, invoice] of Object.entries(invoices)) {
    writeSample(`${name}.pdf`, await printPdf(page, renderInvoiceHtml(invoice), { fonts, logo }));
    writeSample(`${name}.xml`, renderInvoiceUbl(invoice));
  }

  const overviewInvoices = Object.values(invoices)
    .filter((invoice) => invoice.profileSnapshot.vatStatus === 'standard')
    .map(toOverviewInvoice);
  const overview = calculateVatOverview(overviewInvoices, getPeriod(2026));
  const overviewHtml = renderVatOverviewHtml(overview, SAMPLE_PROFILE);
  writeSample('vat-overview.pdf', await printPdf(page, overviewHtml, { fonts, logo: null }));
  writeSample('vat-overview.xlsx', buildVatOverviewWorkbook(overview));
}

async function main(outputDirectory: string | undefined): Promise<void> {
  if (!outputDirectory) throw new Error('Usage: npm run samples -- DIRECTORY');
  mkdirSync(outputDirectory, { recursive: true });
  const browser = await launchChromium();
  try {
    await writeSamples(await browser.newPage(), outputDirectory);
  } finally {
    await browser.close();
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
