import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useReservingConceptId } from '@/hooks/invoice-editor/use-reserving-concept-id';
import { getConceptSelectionId } from '@/hooks/invoices/selection-ids';
import { useReplaceScreen } from '@/hooks/use-replace-screen';

interface ReservingConceptNoticeProps {
  clientId: string;
  hasOpenEntries: boolean;
}

/** Explains why entries are missing from a new invoice, and leads to their concept. */
export function ReservingConceptNotice({
  clientId,
  hasOpenEntries,
}: ReservingConceptNoticeProps): ReactNode {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const conceptId = useReservingConceptId(clientId);

  if (!conceptId) return null;

  return (
    <Notice
      icon="bookmark"
      message={t(`invoiceEditor.notices.${hasOpenEntries ? 'inConcept' : 'allInConcept'}`)}
      action={{
        label: t('invoiceEditor.notices.openConcept'),
        onPress: () => replaceScreen(getConceptSelectionId(conceptId), `/concept/${conceptId}`),
      }}
    />
  );
}
