import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FooterResult } from '@/components/ui/FooterResult';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { formatDate } from '@/domain/dates';
import { MAX_SEQUENCE } from '@/domain/limits';
import { formatEuro } from '@/domain/money';
import { useCreditNotePreview } from '@/hooks/invoices/use-credit-note-preview';
import type { InvoiceDetails } from '@/hooks/invoices/use-invoice-details';
import { getInvoiceTitle } from '@/templates/invoice/title';

import { DocumentPreview } from './DocumentPreview';
import { UnavailableActionState } from './UnavailableActionState';

interface CreditNotePreviewProps {
  details: InvoiceDetails;
}

type RefusalCause = 'notCreditable' | 'alreadyCredited' | 'sequenceTooLarge';

export function CreditNotePreview({ details }: CreditNotePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { invoice, creditNotes } = details;
  const { content, html, hasChanged, isIssuedHere, isSending, sendPreviewedCreditNote } =
    useCreditNotePreview(invoice);
  const title = t('invoices.creditNote.title');

  function findRefusalCause(): RefusalCause | null {
    if (invoice.creditOfId) return 'notCreditable';
    if (creditNotes.length > 0 && !isIssuedHere) return 'alreadyCredited';
    return content.sequence > MAX_SEQUENCE ? 'sequenceTooLarge' : null;
  }

  const cause = findRefusalCause();
  if (cause) {
    return (
      <StackScreen title={title}>
        <UnavailableActionState
          title={t(`invoices.creditNote.${cause}Title`)}
          message={t(`invoices.creditNote.${cause}Message`)}
        />
      </StackScreen>
    );
  }

  const footer = (
    <>
      <FooterResult
        label={getInvoiceTitle(content)}
        caption={t('invoices.creditNote.caption', { number: invoice.number })}
        amount={formatEuro(content.totalCents)}
      />
      <Button
        label={t('invoices.creditNote.send')}
        icon="paper-plane-outline"
        isBusy={isSending}
        onPress={sendPreviewedCreditNote}
      />
    </>
  );

  return (
    <StackScreen title={title} isScrollable={false} footer={footer}>
      {hasChanged && (
        <View className="w-full max-w-readable self-center px-4 pb-3">
          <Notice
            tone="warning"
            title={t('invoices.creditNote.changedTitle')}
            message={t('invoices.creditNote.changedMessage', {
              number: content.number,
              date: formatDate(content.invoiceDate),
            })}
          />
        </View>
      )}
      <DocumentPreview html={html} logoHash={content.logoHash} />
    </StackScreen>
  );
}
