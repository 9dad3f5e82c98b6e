import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientPickerRow } from '@/components/clients/ClientPickerRow';
import { DateRow } from '@/components/ui/DateRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ValueRow } from '@/components/ui/ValueRow';
import { changeInvoiceDate } from '@/domain/invoice/draft-edits';
import { findProblem } from '@/domain/invoice/problems';
import { dateField } from '@/domain/schemas/fields';
import type { DraftReview, EditDraft } from '@/hooks/invoice-editor/use-draft';
import { useToast } from '@/hooks/use-toast';
import type { Client, IsoDate } from '@/types/records';

import { SequenceSheet } from './SequenceSheet';

interface DraftHeadingProps {
  review: DraftReview;
  editDraft: EditDraft;
  onSelectClient: (client: Client) => void;
}

/** The client, the number and the two dates. */
export function DraftHeading({ review, editDraft, onSelectClient }: DraftHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isEditingSequence, setIsEditingSequence] = useState(false);
  const { client, content, problems, nextSequence } = review;
  const numberProblem = findProblem(problems, ['numberTaken', 'sequenceTooLarge']);
  const dueDateProblem = findProblem(problems, ['dueDateBeforeInvoiceDate']);

  function editDate(date: IsoDate, edit: Parameters<EditDraft>[0]): void {
    if (dateField.safeParse(date).success) editDraft(edit);
    else showToast({ message: t('validation.dateInvalid'), tone: 'danger' });
  }

  function handleSequenceChange(sequence: number): void {
    editDraft((draft) => ({ ...draft, sequence: sequence === nextSequence ? null : sequence }));
  }

  return (
    <>
      <RowGroup>
        <ClientPickerRow clientId={client.id} onChange={onSelectClient} />
        <ValueRow
          label={t('invoiceEditor.number')}
          value={content.number}
          error={numberProblem && t(`invoiceEditor.problems.${numberProblem}`)}
          onPress={() => setIsEditingSequence(true)}
        />
        <DateRow
          label={t('invoiceEditor.invoiceDate')}
          value={content.invoiceDate}
          onChange={(date) => editDate(date, (draft) => changeInvoiceDate(draft, date, client))}
        />
        <DateRow
          label={t('invoiceEditor.dueDate')}
          value={content.dueDate}
          error={dueDateProblem && t(`invoiceEditor.problems.${dueDateProblem}`)}
          onChange={(dueDate) => editDate(dueDate, (draft) => ({ ...draft, dueDate }))}
        />
      </RowGroup>
      {isEditingSequence && (
        <SequenceSheet
          year={content.year}
          sequence={content.sequence}
          isFirstOfYear={nextSequence === 1}
          onChange={handleSequenceChange}
          onClose={() => setIsEditingSequence(false)}
        />
      )}
    </>
  );
}
