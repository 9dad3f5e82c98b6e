import { useNavigation } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { useSyncBeforeSend } from '@/hooks/sync/use-sync-before-send';
import { useAttemptWriteWithResult } from '@/hooks/use-attempt-write';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { usePendingState } from '@/hooks/use-pending-state';
import { useQuery } from '@/hooks/use-query';
import { prepareCreditNote, sendCreditNote } from '@/services/invoices/credit-invoice';
import { renderInvoiceHtml } from '@/templates/invoice-html';
import type { Invoice, InvoiceContent } from '@/types/invoice';

import { useShareInvoice } from './use-share-invoice';

interface CreditNotePreview {
  content: InvoiceContent;
  html: string;
  /** Whether the number or date differs from what the preview first showed. */
  hasChanged: boolean;
  isIssuedHere: boolean;
  isSending: boolean;
  sendPreviewedCreditNote: () => Promise<void>;
}

/** Follows every commit until the credit note is issued. */
export function useCreditNotePreview(invoice: Invoice): CreditNotePreview {
  const dependencies = useDependencies();
  const { clock, haptics } = dependencies;
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const attemptWriteWithResult = useAttemptWriteWithResult();
  const syncBeforeSend = useSyncBeforeSend();
  const { shareInvoice } = useShareInvoice();
  const [isSending, trackSending] = usePendingState();
  const [issuedContent, setIssuedContent] = useState<InvoiceContent | null>(null);
  // Updated on each attempt, so that a preview left open past midnight gets the new date.
  const [now, setNow] = useState(() => clock.getNow());

  const preparedContent = useQuery(
    useCallback((database) => prepareCreditNote(database, invoice, now), [invoice, now]),
  );
  const [firstContent] = useState(preparedContent);
  const content = issuedContent ?? preparedContent;
  const html = useMemo(() => renderInvoiceHtml(content), [content]);

  async function syncAndSend(): Promise<void> {
    await syncBeforeSend();
    if (!navigation.isFocused()) return;
    setNow(clock.getNow());

    const creditNoteId = attemptWriteWithResult(() =>
      sendCreditNote(dependencies, invoice.id, content),
    );
    if (!creditNoteId) return;

    setIssuedContent(content);
    haptics.notifySuccess();
    await shareInvoice(creditNoteId);
    if (navigation.isFocused()) closeScreen();
  }

  return {
    content,
    html,
    hasChanged:
      content.number !== firstContent.number || content.invoiceDate !== firstContent.invoiceDate,
    isIssuedHere: issuedContent !== null,
    isSending,
    sendPreviewedCreditNote: () => trackSending(syncAndSend),
  };
}
