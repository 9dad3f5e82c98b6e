import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import type { InvoiceProblem } from '@/domain/invoice/problems';
import { useShareInvoice } from '@/hooks/invoices/use-share-invoice';
import { useSyncBeforeSend } from '@/hooks/sync/use-sync-before-send';
import { useAttemptWriteWithResult } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { usePendingState } from '@/hooks/use-pending-state';
import { sendInvoice } from '@/services/invoices/send-invoice';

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
  const attemptWriteWithResult = useAttemptWriteWithResult();
  const { shareInvoice } = useShareInvoice();
  const { confirmNextNumber } = useNumbering();
  const syncBeforeSend = useSyncBeforeSend();
  const confirmSmallBusinessLimit = useConfirmSmallBusinessLimit(preview);
  const [isSending, trackSending] = usePendingState();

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

    const result = attemptWriteWithResult(
      () => sendInvoice(dependencies, { invoiceId, conceptId, draft, previewedContent: content }),
      t('invoiceEditor.preview.sendFailed'),
    );
    if (result?.status === 'sent') await shareAndOpenInvoice();
    if (result?.status === 'changed') preview.setReviewedContent(content);
    if (result?.status === 'refused' && result.problems[0]) {
      await resolveProblem(result.problems[0]);
    }
  }

  return { isSending, sendPreviewedInvoice: () => trackSending(syncAndSend), resolveProblem };
}
