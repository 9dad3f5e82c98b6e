import { t } from '@/locales/i18n';
import type { InvoiceContent } from '@/types/invoice';

type InvoiceHeading = Pick<InvoiceContent, 'number' | 'creditOfNumber'>;

export function getDocumentTypeName({ creditOfNumber }: InvoiceHeading): string {
  return t(creditOfNumber === null ? 'documents.type.invoice' : 'documents.type.creditNote');
}

/** `Factuur 2026-0007` or `Creditnota 2026-0008`. */
export function getInvoiceTitle(heading: InvoiceHeading): string {
  return `${getDocumentTypeName(heading)} ${heading.number}`;
}
