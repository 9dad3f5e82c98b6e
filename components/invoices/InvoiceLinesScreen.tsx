import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { StackScreen } from '@/components/ui/StackScreen';
import { useInvoiceDetails } from '@/hooks/invoices/use-invoice-details';
import { t } from '@/locales/i18n';
import { getInvoiceTitle } from '@/templates/invoice/title';
import { GUTTER } from '@/theme/layout';

import { FooterTotal } from './FooterTotal';
import { InvoiceLineRow } from './InvoiceLineRow';
import { InvoiceNotFoundScreen } from './InvoiceNotFoundScreen';

interface InvoiceLinesScreenProps {
  invoiceId: string;
}

export function InvoiceLinesScreen({ invoiceId }: InvoiceLinesScreenProps): ReactNode {
  const invoice = useInvoiceDetails(invoiceId)?.invoice;
  if (!invoice) return <InvoiceNotFoundScreen />;

  return (
    <StackScreen
      title={t('invoices.detail.lines')}
      isScrollable={false}
      footer={<FooterTotal label={getInvoiceTitle(invoice)} totals={invoice} />}
    >
      <View className="w-full max-w-readable flex-1 self-center">
        <FlashList
          data={invoice.lines}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === invoice.lines.length - 1}>
              <InvoiceLineRow line={item} invoice={invoice} />
            </RowGroupItem>
          )}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
        />
      </View>
    </StackScreen>
  );
}
