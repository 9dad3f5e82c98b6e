import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { findProblem } from '@/domain/invoice/problems';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { useToast } from '@/hooks/use-toast';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { deleteConcept, saveConcept } from '@/services/invoice-editor/concepts';

import type { DraftReview } from './use-draft';

interface ConceptActions {
  saveAndClose: () => void;
  deleteAndClose: () => Promise<void>;
}

/** Also offers to save the concept when the user leaves with changes. */
export function useConceptActions(
  conceptId: string | null,
  review: DraftReview,
  isDirty: boolean,
): ConceptActions {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { choose, confirm } = useDialog();
  const { showToast } = useToast();
  const attemptWrite = useAttemptWrite();

  /** Returns whether the concept was saved. */
  function saveDraft(): boolean {
    if (findProblem(review.problems, ['tooManyLines'])) {
      showToast({ message: t('invoiceEditor.problems.tooManyLines'), tone: 'danger' });
      return false;
    }
    if (!attemptWrite(() => saveConcept(dependencies, conceptId, review.billableDraft)))
      return false;
    dependencies.haptics.notifySuccess();
    showToast({ message: t('invoiceEditor.concept.saved') });
    return true;
  }

  async function confirmLeave(): Promise<boolean> {
    const answer = await choose({
      title: t('invoiceEditor.concept.leaveTitle'),
      message: t('invoiceEditor.concept.leaveMessage'),
      options: [
        { value: 'save', label: t('invoiceEditor.concept.save'), variant: 'primary' },
        { value: 'discard', label: t('common.unsavedChanges.discard'), variant: 'danger' },
      ],
      cancelLabel: t('common.unsavedChanges.keepEditing'),
    });
    return answer === 'save' ? saveDraft() : answer === 'discard';
  }

  const { closeWithoutAsking } = useUnsavedChangesGuard(isDirty, confirmLeave);

  function saveAndClose(): void {
    if (saveDraft()) closeWithoutAsking();
  }

  async function deleteAndClose(): Promise<void> {
    if (conceptId === null) return;
    const isConfirmed = await confirm({
      title: t('invoiceEditor.concept.deleteTitle'),
      message: t('invoiceEditor.concept.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!attemptWrite(() => deleteConcept(dependencies, conceptId), t('common.actionFailed')))
      return;
    showToast({ message: t('invoiceEditor.concept.deleted') });
    closeWithoutAsking();
  }

  return { saveAndClose, deleteAndClose };
}
