import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceEditorScreen } from '@/components/invoice-editor/InvoiceEditorScreen';
import { SplitView } from '@/components/ui/SplitView';
import { NEW_INVOICE_SELECTION_ID, parseConceptId } from '@/hooks/invoices/selection-ids';

import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoiceListScreen } from './InvoiceListScreen';

function renderDetail(selectionId: string): ReactNode {
  if (selectionId === NEW_INVOICE_SELECTION_ID) return <InvoiceEditorScreen />;
  const conceptId = parseConceptId(selectionId);
  if (conceptId) return <InvoiceEditorScreen conceptId={conceptId} />;
  return <InvoiceDetailScreen invoiceId={selectionId} />;
}

export function InvoicesTab(): ReactNode {
  const { t } = useTranslation();

  return (
    <SplitView
      tab="invoices"
      list={<InvoiceListScreen />}
      renderDetail={renderDetail}
      placeholder={{
        icon: 'document-text-outline',
        title: t('invoices.list.placeholderTitle'),
        message: t('invoices.list.placeholderMessage'),
      }}
    />
  );
}
