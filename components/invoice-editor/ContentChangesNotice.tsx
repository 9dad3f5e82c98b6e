import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ContentChange } from '@/domain/invoice/content-changes';
import { formatEuro } from '@/domain/money';
import type { InvoiceContent } from '@/types/invoice';

interface ContentChangesNoticeProps {
  changes: ContentChange[];
  content: InvoiceContent;
}

export function ContentChangesNotice({ changes, content }: ContentChangesNoticeProps): ReactNode {
  const { t } = useTranslation();
  const values = { number: content.number, total: formatEuro(content.totalCents) };
  const sentences = changes.map((change) => t(`invoiceEditor.preview.changes.${change}`, values));

  return (
    <Notice
      tone="warning"
      title={t('invoiceEditor.preview.changedTitle')}
      message={[...sentences, t('invoiceEditor.preview.changedAdvice')].join(' ')}
    />
  );
}
