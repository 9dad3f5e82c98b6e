import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/domain/dates';
import { moveDates } from '@/domain/invoice/draft-edits';
import type { EditDraft } from '@/hooks/invoice-editor/use-draft';
import { useToday } from '@/hooks/use-today';
import type { IsoDate } from '@/types/records';

interface ConceptDateNoticeProps {
  invoiceDate: IsoDate;
  editDraft: EditDraft;
}

export function ConceptDateNotice({ invoiceDate, editDraft }: ConceptDateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  if (invoiceDate >= today) return null;

  return (
    <Notice
      icon="calendar"
      message={t('invoiceEditor.notices.pastDate', { date: formatDate(invoiceDate) })}
      action={{
        label: t('invoiceEditor.notices.useToday'),
        onPress: () => editDraft((draft) => moveDates(draft, today)),
      }}
    />
  );
}
