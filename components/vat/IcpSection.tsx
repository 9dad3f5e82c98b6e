import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextTile } from '@/components/ui/TextTile';
import { formatEuro } from '@/domain/money';
import type { IcpTotal } from '@/domain/vat-overview';
import { formatDateRange } from '@/templates/date-range';

interface IcpSectionProps {
  icpTotals: IcpTotal[];
}

export function IcpSection({ icpTotals }: IcpSectionProps): ReactNode {
  const { t } = useTranslation();
  if (icpTotals.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('vatOverview.icp')} subtotal={t('vatOverview.icpCaption')} />
      <RowGroup>
        {icpTotals.map(({ quarter, vatId, clientName, supplyStart, supplyEnd, baseCents }) => (
          <View key={`${quarter} ${vatId}`}>
            <ListRow
              leading={<TextTile text={t('documents.vatOverview.quarter', { quarter })} />}
              title={clientName}
              subtitle={vatId}
              amount={formatEuro(baseCents)}
            />
            <Text variant="caption" tone="secondary" className="-mt-3 pb-3 pl-[70px] pr-3.5">
              {t('vatOverview.supplied', { period: formatDateRange(supplyStart, supplyEnd) })}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
