import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterTotal } from '@/components/invoices/FooterTotal';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { findProblem, TOTAL_PROBLEM_TYPES } from '@/domain/invoice/problems';
import type { DraftReview } from '@/hooks/invoice-editor/use-draft';

interface DraftFooterProps {
  review: DraftReview;
  onPreview: () => Promise<void>;
}

export function DraftFooter({ review, onPreview }: DraftFooterProps): ReactNode {
  const { t } = useTranslation();
  const [hasTriedPreview, setHasTriedPreview] = useState(false);
  const problem = findProblem(review.problems, TOTAL_PROBLEM_TYPES);
  const isProblemVisible = problem !== undefined && (problem !== 'noLines' || hasTriedPreview);

  function handlePreview(): Promise<void> {
    setHasTriedPreview(true);
    return onPreview();
  }

  return (
    <>
      <FooterTotal label={t('invoiceEditor.total')} totals={review.content} />
      {isProblemVisible && <FieldError message={t(`invoiceEditor.problems.${problem}`)} />}
      <Button label={t('invoiceEditor.showPreview')} onPress={handlePreview} />
    </>
  );
}
