import { getClient } from '@/db/clients';
import { getInvoice, type InvoiceSummary, listCreditNotes } from '@/db/invoices';
import { hasLogo } from '@/db/logos';
import { getInvoiceStatus, type InvoiceStatus } from '@/domain/invoice/status';
import type { Database } from '@/types/database';
import type { Invoice } from '@/types/invoice';
import type { IsoDate } from '@/types/records';

export interface InvoiceDetails {
  invoice: Invoice;
  status: InvoiceStatus;
  creditNotes: InvoiceSummary[];
  /** The client's current e-mail address, or else the one that the invoice was sent with. */
  clientEmail: string;
  isLogoMissing: boolean;
}

export function getInvoiceDetails(
  database: Database,
  invoiceId: string,
  today: IsoDate,
): InvoiceDetails | undefined {
  const invoice = getInvoice(database, invoiceId);
  if (!invoice) return undefined;

  const creditNotes = listCreditNotes(database, invoiceId);
  return {
    invoice,
    status: getInvoiceStatus({ ...invoice, isCredited: creditNotes.length > 0 }, today),
    creditNotes,
    clientEmail: getClient(database, invoice.clientId)?.email || invoice.clientSnapshot.email,
    isLogoMissing: !!invoice.logoHash && !hasLogo(database, invoice.logoHash),
  };
}
