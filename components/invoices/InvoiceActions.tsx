import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/Columns';
import { useInvoiceCorrections } from '@/hooks/invoices/use-invoice-corrections';
import type { InvoiceDetails } from '@/hooks/invoices/use-invoice-details';
import { useShareUbl } from '@/hooks/invoices/use-share-ubl';

import { ActionTile } from './ActionTile';

interface InvoiceActionsProps {
  details: InvoiceDetails;
}

export function InvoiceActions({ details }: InvoiceActionsProps): ReactNode {
  const { t } = useTranslation();
  const { invoice, status } = details;
  const { openCreditNotePreview } = useInvoiceCorrections(details);
  const shareUbl = useShareUbl(invoice);
  const isCreditable = status.type !== 'credited' && status.type !== 'creditNote';

  return (
    <Columns>
      <ActionTile
        icon="eye-outline"
        label={t('invoices.detail.view')}
        onPress={() => router.push(`/invoice/${invoice.id}/document`)}
      />
      <ActionTile
        icon="code-slash-outline"
        label={t('invoices.ubl.action')}
        accessibilityLabel={t('invoices.ubl.actionLabel')}
        onPress={shareUbl}
      />
      {isCreditable && (
        <ActionTile
          icon="return-down-back-outline"
          label={t('invoices.creditNote.action')}
          onPress={openCreditNotePreview}
        />
      )}
    </Columns>
  );
}
