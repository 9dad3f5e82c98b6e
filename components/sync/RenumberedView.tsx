import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { useCreditNotes, useInvoiceRecord } from '@/hooks/sync/use-notice-queries';
import { useCloseScreen } from '@/hooks/use-close-screen';

interface RenumberedViewProps {
  invoiceId: string;
  onShare: (invoiceId: string) => unknown;
}

/** Offers every changed document, because the share sheet takes one file and can be cancelled. */
export function RenumberedView({ invoiceId, onShare }: RenumberedViewProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const invoice = useInvoiceRecord(invoiceId);
  const creditNotes = useCreditNotes(invoiceId);
  if (!invoice?.previousNumber) return null;

  return (
    <StackScreen
      title={t('sync.noticeTitle')}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <EmptyState
        icon="document-text-outline"
        accentIcon="checkmark"
        title={t('sync.numberConflict.doneTitle')}
        message={t('sync.numberConflict.doneMessage', {
          client: invoice.clientSnapshot.name,
          previousNumber: invoice.previousNumber,
        })}
      >
        <View className="w-full">
          <RowGroup>
            {[invoice, ...creditNotes].map((document) => (
              <ActionRow
                key={document.id}
                icon="share-outline"
                label={t(
                  document.creditOfId
                    ? 'sync.numberConflict.shareCreditNote'
                    : 'sync.numberConflict.shareInvoice',
                  { number: document.number },
                )}
                onPress={() => onShare(document.id)}
              />
            ))}
          </RowGroup>
        </View>
      </EmptyState>
    </StackScreen>
  );
}
