import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDraft } from '@/hooks/invoice-editor/use-draft';
import type { InvoiceDraft } from '@/types/invoice';

import { DraftForm } from './DraftForm';

interface DraftScreenProps {
  invoiceId: string;
  conceptId: string | null;
  initialDraft: InvoiceDraft;
}

export function DraftScreen({ invoiceId, conceptId, initialDraft }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { review, ...editor } = useDraft(initialDraft, conceptId);

  if (!review) {
    return (
      <StackScreen title={t('invoiceEditor.conceptTitle')} leading="close">
        <NotFoundState />
      </StackScreen>
    );
  }

  return <DraftForm invoiceId={invoiceId} conceptId={conceptId} review={review} {...editor} />;
}
