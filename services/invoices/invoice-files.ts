import { getLogo } from '@/db/logos';
import { getInvoiceFileName } from '@/templates/file-names';
import { inlineAssets } from '@/templates/inline-assets';
import type { Dependencies } from '@/types/dependencies';
import type { Invoice } from '@/types/invoice';
import type { ExportFile } from '@/types/platform';

type PrintContext = Pick<Dependencies, 'database' | 'printer'>;

/** The invoice arrived by sync before its logo, so it cannot yet be printed as it was sent. */
export class MissingLogoError extends Error {}

/** Returns the document's HTML with its fonts and logo inlined, ready to show or print. */
export async function buildStandaloneHtml(
  { database, printer }: PrintContext,
  { html, logoHash }: { html: string; logoHash: string | null },
): Promise<string> {
  const logo = logoHash === null ? null : getLogo(database, logoHash);
  if (logo === undefined) throw new MissingLogoError(`No logo has logoHash ${logoHash}.`);
  return inlineAssets(html, { fonts: await printer.loadFonts(), logo });
}

/** Prints the HTML that was frozen at sending, so every copy of an invoice is the same. */
export async function printInvoice(context: PrintContext, invoice: Invoice): Promise<ExportFile> {
  const html = await buildStandaloneHtml(context, invoice);
  return context.printer.printToPdf(html, getInvoiceFileName(invoice, 'pdf'));
}

export async function shareInvoice(
  context: PrintContext & Pick<Dependencies, 'shareSheet'>,
  invoice: Invoice,
): Promise<void> {
  await context.shareSheet.shareFile(await printInvoice(context, invoice));
}
