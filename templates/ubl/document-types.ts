import type { InvoiceContent } from '@/types/invoice';

/** The element names and the sign in which UBL's two document types differ. */
interface DocumentType {
  name: 'Invoice' | 'CreditNote';
  typeCode: number;
  quantityName: string;
  /** A UBL credit note states the credited amounts as positive numbers. */
  sign: 1 | -1;
}

const INVOICE: DocumentType = {
  name: 'Invoice',
  typeCode: 380,
  quantityName: 'InvoicedQuantity',
  sign: 1,
};

const CREDIT_NOTE: DocumentType = {
  name: 'CreditNote',
  typeCode: 381,
  quantityName: 'CreditedQuantity',
  sign: -1,
};

export function getDocumentType({ creditOfNumber }: InvoiceContent): DocumentType {
  return creditOfNumber === null ? INVOICE : CREDIT_NOTE;
}
