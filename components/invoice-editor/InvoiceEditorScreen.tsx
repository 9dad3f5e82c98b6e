import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useEditorTarget } from '@/hooks/invoice-editor/use-editor-target';

import { DraftScreen } from './DraftScreen';
import { SentInvoiceRedirect } from './SentInvoiceRedirect';

interface InvoiceEditorScreenProps {
  /** Without it, the screen starts a new invoice. */
  conceptId?: string | null;
  /** The client that a new invoice prefers. */
  clientId?: string;
}

export function InvoiceEditorScreen({
  conceptId = null,
  clientId,
}: InvoiceEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { invoiceId, initialDraft, sentInvoice } = useEditorTarget(conceptId, clientId);

  if (sentInvoice) {
    return (
      <SentInvoiceRedirect invoiceId={sentInvoice.id} isSentHere={sentInvoice.id === invoiceId} />
    );
  }

  if (initialDraft) {
    return <DraftScreen invoiceId={invoiceId} conceptId={conceptId} initialDraft={initialDraft} />;
  }

  if (conceptId !== null) {
    return (
      <StackScreen title={t('invoiceEditor.conceptTitle')} leading="close">
        <NotFoundState />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('invoiceEditor.newTitle')} leading="close">
      <EmptyState
        icon="document-text-outline"
        accentIcon="person"
        title={t('invoiceEditor.noClient.title')}
        message={t('invoiceEditor.noClient.message')}
        action={{
          label: t('invoiceEditor.noClient.action'),
          icon: 'add',
          onPress: () => router.push('/client/new'),
        }}
      />
    </StackScreen>
  );
}
