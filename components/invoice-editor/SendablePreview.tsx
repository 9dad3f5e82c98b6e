import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentPreview } from '@/components/invoices/DocumentPreview';
import { FooterTotal } from '@/components/invoices/FooterTotal';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { isMissingFieldsProblem } from '@/hooks/invoice-editor/missing-fields';
import type { InvoicePreview } from '@/hooks/invoice-editor/use-invoice-preview';
import { useSendInvoice } from '@/hooks/invoice-editor/use-send-invoice';

import { ContentChangesNotice } from './ContentChangesNotice';
import { IncompletePartyNotice } from './IncompletePartyNotice';

interface SendablePreviewProps {
  preview: InvoicePreview;
}

export function SendablePreview({ preview }: SendablePreviewProps): ReactNode {
  const { content, html, problems, changes, isSentElsewhere } = preview;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { isSending, sendPreviewedInvoice, resolveProblem } = useSendInvoice(preview);
  const missingFields = problems.find(isMissingFieldsProblem);

  // The editor beneath explains it, and leads to the sent invoice.
  useEffect(() => {
    if (isSentElsewhere && isFocused) router.back();
  }, [isSentElsewhere, isFocused]);

  if (content.lines.length === 0) {
    return (
      <StackScreen title={t('invoiceEditor.preview.title')}>
        <EmptyState
          icon="document-outline"
          accentIcon="alert"
          title={t('invoiceEditor.preview.emptyTitle')}
          message={t('invoiceEditor.preview.emptyMessage')}
          action={{ label: t('invoiceEditor.preview.edit'), onPress: () => router.back() }}
        />
      </StackScreen>
    );
  }

  const footer = (
    <>
      <FooterTotal label={content.number} totals={content} />
      <Button
        label={t('invoiceEditor.preview.send')}
        icon="paper-plane-outline"
        isBusy={isSending}
        onPress={sendPreviewedInvoice}
      />
    </>
  );

  return (
    <StackScreen title={t('invoiceEditor.preview.title')} isScrollable={false} footer={footer}>
      {(changes.length > 0 || missingFields) && (
        <View className="w-full max-w-readable self-center px-4 pb-3">
          {missingFields ? (
            <IncompletePartyNotice
              problem={missingFields}
              onPress={() => resolveProblem(missingFields)}
            />
          ) : (
            <ContentChangesNotice changes={changes} content={content} />
          )}
        </View>
      )}
      <DocumentPreview html={html} logoHash={content.logoHash} />
    </StackScreen>
  );
}
