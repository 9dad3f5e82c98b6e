import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { useReplaceScreen } from '@/hooks/use-replace-screen';
import { rebillInvoice } from '@/services/invoices/rebill-invoice';
import { setInvoiceFilter } from '@/store/invoice-filter-store';

import { getConceptSelectionId } from './selection-ids';
import type { InvoiceDetails } from './use-invoice-details';

interface InvoiceCorrections {
  /** Explains why the invoice cannot be edited, and offers the next step of a correction. */
  explainLock: () => Promise<void>;
  openCreditNotePreview: () => void;
  confirmRebilling: () => Promise<void>;
}

export function useInvoiceCorrections({ invoice, status }: InvoiceDetails): InvoiceCorrections {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { confirm, showMessage } = useDialog();
  const attemptWrite = useAttemptWrite();
  const replaceScreen = useReplaceScreen();

  function openCreditNotePreview(): void {
    router.push(`/invoice/${invoice.id}/credit-note`);
  }

  async function confirmRebilling(): Promise<void> {
    // Only unlinking entries cannot be undone.
    const hasEntries = invoice.lines.some((line) => line.entries.length > 0);
    const isConfirmed =
      !hasEntries ||
      (await confirm({
        title: t('invoices.rebill.confirmTitle'),
        message: t('invoices.rebill.confirmMessage'),
        confirmLabel: t('invoices.rebill.confirm'),
      }));
    if (!isConfirmed) return;

    attemptWrite(() => {
      const conceptId = rebillInvoice(dependencies, invoice);
      setInvoiceFilter('all');
      replaceScreen(getConceptSelectionId(conceptId), `/concept/${conceptId}`);
    });
  }

  async function explainLock(): Promise<void> {
    const title = t('invoices.locked.title');
    if (status.type !== 'credited') {
      const message = t('invoices.locked.message');
      const confirmLabel = t('invoices.locked.createCreditNote');
      if (await confirm({ title, message, confirmLabel })) openCreditNotePreview();
    } else if (!invoice.areEntriesUnlinked) {
      const message = t('invoices.locked.creditedMessage');
      const confirmLabel = t('invoices.rebill.action');
      if (await confirm({ title, message, confirmLabel })) await confirmRebilling();
    } else {
      await showMessage({ title, message: t('invoices.locked.rebilledMessage') });
    }
  }

  return { explainLock, openCreditNotePreview, confirmRebilling };
}
