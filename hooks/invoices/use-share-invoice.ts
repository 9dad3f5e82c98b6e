import { useDependencies } from '@/context/DependenciesProvider';
import { getInvoice } from '@/db/invoices';
import { shareInvoice as sharePdf } from '@/services/invoices/invoice-files';

import { useAttemptShare } from './use-attempt-share';

interface InvoiceSharer {
  isSharing: boolean;
  /** Opens the share sheet with the PDF. Never rejects: a failure is shown with a retry. */
  shareInvoice: (invoiceId: string) => Promise<void>;
}

export function useShareInvoice(): InvoiceSharer {
  const dependencies = useDependencies();
  const { isSharing, attemptShare } = useAttemptShare();

  async function shareInvoice(invoiceId: string): Promise<void> {
    await attemptShare(async () => {
      const invoice = getInvoice(dependencies.database, invoiceId);
      if (!invoice) throw new Error(`No invoice has invoiceId ${invoiceId}.`);
      await sharePdf(dependencies, invoice);
    });
  }

  return { isSharing, shareInvoice };
}
