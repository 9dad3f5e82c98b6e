import { strToU8 } from 'fflate';

import type { DocumentFonts, FileStore, Printer } from '@/types/platform';

export interface HtmlPrinter extends Printer {
  printedDocuments: { html: string; name: string }[];
}

export async function loadStubFonts(): Promise<DocumentFonts> {
  return { regular: 'AAAA', semibold: 'BBBB' };
}

/** Has no PDF engine: the file that it writes holds the document's HTML. */
export function createHtmlPrinter(
  files: FileStore,
  loadFonts: () => Promise<DocumentFonts>,
): HtmlPrinter {
  const printedDocuments: HtmlPrinter['printedDocuments'] = [];
  return {
    printedDocuments,
    loadFonts,
    async printToPdf(html, name) {
      printedDocuments.push({ html, name });
      const writer = files.createExport(name, 'application/pdf');
      writer.write(strToU8(html));
      return writer.close();
    },
  };
}
