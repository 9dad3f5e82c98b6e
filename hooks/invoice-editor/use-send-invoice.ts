import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import type { InvoiceProblem } from '@/domain/invoice/problems';
import { useShareInvoice } from '@/hooks/invoices/use-share-invoice';
import { useSyncBeforeSend } from '@/hooks/sync/use-sync-before-send';
import { useDialog } from '@/hooks/use-dialog';
import { useToast } from '@/hooks/use-toast';
import { sendInvoice, type SendResult } from '@/services/invoices/send-invoice';

import { isMissingFieldsProblem, openMissingField } from './missing-fields';
import { useConfirmSmallBusinessLimit } from './use-confirm-small-business-limit';
import type { InvoicePreview } from './use-invoice-preview';
import { useNumbering } from './use-numbering';

interface InvoiceSender {
  isSending: boolean;
  sendPreviewedInvoice: () => Promise<void>;
  resolveProblem: (problem: InvoiceProblem) => Promise<void>;
}

export function useSendInvoice(preview: InvoicePreview): InvoiceSender {
  const { invoiceId, conceptId, isEditorInPane, draft, content, problems } = preview;
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { shareInvoice } = useShareInvoice();
  const { confirmNextNumber } = useNumbering();
  const syncBeforeSend = useSyncBeforeSend();
  const confirmSmallBusinessLimit = useConfirmSmallBusinessLimit(preview);
  const [isSending, setIsSending] = useState(false);

  async function resolveProblem(problem: InvoiceProblem): Promise<void> {
    if (isMissingFieldsProblem(problem)) {
      preview.setReviewedContent(null);
      openMissingField(problem, draft.clientId);
    } else if (problem.type === 'numberTaken') {
      if (await confirmNextNumber(content)) preview.resetSequence();
    } else {
      const shouldEdit = await confirm({
        title: t('invoiceEditor.preview.refusedTitle'),
        message: t(`invoiceEditor.problems.${problem.type}`),
        confirmLabel: t('invoiceEditor.preview.edit'),
      });
      if (shouldEdit) router.back();
    }
  }

  function trySend(): SendResult | null {
    try {
      return sendInvoice(dependencies, { invoiceId, conceptId, draft, previewedContent: content });
    } catch {
      showToast({ message: t('invoiceEditor.preview.sendFailed'), tone: 'danger' });
      return null;
    }
  }

  async function shareAndOpenInvoice(): Promise<void> {
    dependencies.haptics.notifySuccess();
    await shareInvoice(invoiceId);
    if (!navigation.isFocused()) return;
    router.back();
    // The editor replaces itself once it has focus. As a route, it would first slide into view.
    if (!isEditorInPane) router.replace(`/invoice/${invoiceId}`);
  }

  async function syncAndSend(): Promise<void> {
    await syncBeforeSend();
    if (!navigation.isFocused()) return;
    if (problems.length === 0 && !(await confirmSmallBusinessLimit())) return;

    const result = trySend();
    if (result?.status === 'sent') await shareAndOpenInvoice();
    if (result?.status === 'changed') preview.setReviewedContent(content);
    if (result?.status === 'refused' && result.problems[0]) {
      await resolveProblem(result.problems[0]);
    }
  }

  async function sendPreviewedInvoice(): Promise<void> {
    setIsSending(true);
    await syncAndSend().finally(() => setIsSending(false));
  }

  return { isSending, sendPreviewedInvoice, resolveProblem };
}
