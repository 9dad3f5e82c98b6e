import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { isBusinessAbroad } from '@/domain/default-vat-rate';
import { removeVat } from '@/domain/invoice/draft-edits';
import type { DraftReview, EditDraft } from '@/hooks/invoice-editor/use-draft';

interface UnexpectedVatNoticeProps {
  review: DraftReview;
  editDraft: EditDraft;
}

/** Points out VAT for a client who normally pays none. It does not block: exceptions exist. */
export function UnexpectedVatNotice({ review, editDraft }: UnexpectedVatNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { client, content } = review;
  const isAbroad = isBusinessAbroad(client);
  const hasVat = content.lines.some((line) => line.vatRate !== 0);
  if (!hasVat || !(isAbroad || client.isVatExempt)) return null;

  return (
    <Notice
      message={t(isAbroad ? 'clients.templates.abroadMessage' : 'invoiceEditor.notices.wasExempt')}
      action={{ label: t('invoiceEditor.notices.removeVat'), onPress: () => editDraft(removeVat) }}
    />
  );
}
