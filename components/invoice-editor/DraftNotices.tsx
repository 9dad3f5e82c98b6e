import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/domain/dates';
import { formatInvoiceNumber } from '@/domain/numbering';
import { isMissingFieldsProblem, openMissingField } from '@/hooks/invoice-editor/missing-fields';
import type { DraftReview, EditDraft } from '@/hooks/invoice-editor/use-draft';

import { IncompletePartyNotice } from './IncompletePartyNotice';

interface DraftNoticesProps {
  review: DraftReview;
  editDraft: EditDraft;
}

export function DraftNotices({ review, editDraft }: DraftNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { client, content, problems, hasSequenceGap, laterDatedInvoice, droppedEntryCount } =
    review;
  const nextNumber = formatInvoiceNumber(content.year, review.nextSequence);

  return (
    <>
      {hasSequenceGap && (
        <Notice
          message={t('invoiceEditor.notices.gap')}
          action={{
            label: t('invoiceEditor.sequence.useNext', { number: nextNumber }),
            onPress: () => editDraft((draft) => ({ ...draft, sequence: null })),
          }}
        />
      )}
      {laterDatedInvoice && (
        <Notice
          message={t('invoiceEditor.notices.beforePrevious', {
            number: laterDatedInvoice.number,
            date: formatDate(laterDatedInvoice.invoiceDate),
          })}
        />
      )}
      {droppedEntryCount > 0 && (
        <Notice
          tone="warning"
          message={t('invoiceEditor.notices.dropped', { count: droppedEntryCount })}
        />
      )}
      {problems.filter(isMissingFieldsProblem).map((problem) => (
        <IncompletePartyNotice
          key={problem.type}
          problem={problem}
          onPress={() => openMissingField(problem, client.id)}
        />
      ))}
    </>
  );
}
