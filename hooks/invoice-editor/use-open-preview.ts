import { router } from 'expo-router';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailPaneContext } from '@/context/split-view-context';
import { findProblem, TOTAL_PROBLEM_TYPES } from '@/domain/invoice/problems';
import { useToast } from '@/hooks/use-toast';
import { usePreviewStore } from '@/store/preview-store';
import type { InvoiceDraft } from '@/types/invoice';

import type { DraftReview, EditDraft } from './use-draft';
import { useNumbering } from './use-numbering';

interface PreviewSource {
  invoiceId: string;
  conceptId: string | null;
  review: DraftReview;
  editDraft: EditDraft;
}

const BLOCKING_FIELD_PROBLEM_TYPES = [
  'sequenceTooLarge',
  'dueDateBeforeInvoiceDate',
  'smallBusinessChargesVat',
] as const;

/** Missing profile and client fields do not block the preview, only sending. */
export function useOpenPreview(source: PreviewSource): () => Promise<void> {
  const { invoiceId, conceptId, review, editDraft } = source;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { confirmNextNumber } = useNumbering();
  const isEditorInPane = useContext(DetailPaneContext) !== null;

  function pushPreview(draft: InvoiceDraft): void {
    usePreviewStore.setState({ request: { invoiceId, conceptId, draft, isEditorInPane } });
    router.push('/invoice/preview');
  }

  return async function openPreview(): Promise<void> {
    const { problems, content, billableDraft } = review;
    if (findProblem(problems, TOTAL_PROBLEM_TYPES)) return;

    // The footer shows the total's problems, but a field may have scrolled out of view.
    const fieldProblem = findProblem(problems, BLOCKING_FIELD_PROBLEM_TYPES);
    if (fieldProblem) {
      showToast({ message: t(`invoiceEditor.problems.${fieldProblem}`), tone: 'danger' });
      return;
    }

    if (!findProblem(problems, ['numberTaken'])) {
      pushPreview(billableDraft);
    } else if (await confirmNextNumber(content)) {
      editDraft((draft) => ({ ...draft, sequence: null }));
      pushPreview({ ...billableDraft, sequence: null });
    }
  };
}
