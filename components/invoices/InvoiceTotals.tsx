import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { formatEuro } from '@/domain/money';
import { listBreakdownRows } from '@/templates/invoice/totals';
import { getZeroRateNotice } from '@/templates/invoice/vat-wording';
import type { InvoiceContent } from '@/types/invoice';

interface InvoiceTotalsProps {
  invoice: InvoiceContent;
}

const ROW_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-4';

export function InvoiceTotals({ invoice }: InvoiceTotalsProps): ReactNode {
  const { t } = useTranslation();
  const rows = listBreakdownRows(invoice);
  const zeroRateNotice = getZeroRateNotice(invoice);

  return (
    <Card className="gap-2 p-3.5">
      {rows.map(({ label, amount }) => (
        <View key={label} accessible className={ROW_CLASSES}>
          <Text tone="secondary" className="shrink">
            {label}
          </Text>
          <Text isTabular className="ml-auto">
            {amount}
          </Text>
        </View>
      ))}
      {rows.length > 0 && <Divider />}
      <View accessible className={ROW_CLASSES}>
        <Text variant="section">{t('documents.total')}</Text>
        <Text variant="section" isTabular className="ml-auto">
          {formatEuro(invoice.totalCents)}
        </Text>
      </View>
      {zeroRateNotice && (
        <Text variant="caption" tone="secondary">
          {`${zeroRateNotice.statement} ${zeroRateNotice.details}`.trim()}
        </Text>
      )}
    </Card>
  );
}
