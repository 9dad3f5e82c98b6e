import { sanitizeFileName } from '@/domain/file-name';
import type { InvoiceContent } from '@/types/invoice';

import { getInvoiceTitle } from './invoice/title';

/** `Factuur 2026-0007 Studio Noorderlicht.pdf` */
export function getInvoiceFileName(
  content: Pick<InvoiceContent, 'number' | 'creditOfNumber' | 'clientSnapshot'>,
  extension: 'pdf' | 'xml',
): string {
  return sanitizeFileName(
    `${getInvoiceTitle(content)} ${content.clientSnapshot.name}.${extension}`,
  );
}
