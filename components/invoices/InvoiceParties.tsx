import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/locales/format';
import { listAddressLines } from '@/templates/invoice/header';
import type { InvoiceContent } from '@/types/invoice';

interface InvoicePartiesProps {
  invoice: InvoiceContent;
}

export function InvoiceParties({ invoice }: InvoicePartiesProps): ReactNode {
  const { t } = useTranslation();
  const { clientSnapshot: client, profileSnapshot: profile } = invoice;
  const parties = [
    { ...client, label: t('documents.invoice.to') },
    { ...profile, label: t('invoices.detail.from'), name: profile.tradeName, contact: '' },
  ];

  return (
    <RowGroup>
      {parties.map((party) => {
        const lines = [
          party.contact && `${t('documents.invoice.attention')} ${party.contact}`,
          ...listAddressLines(party, invoice),
          joinDetails(
            party.kvk && `${t('documents.kvk')} ${party.kvk}`,
            party.vatId && `${t('documents.vatId')} ${party.vatId}`,
          ),
        ];
        return (
          <View key={party.label} accessible className="gap-0.5 p-3.5">
            <Text variant="caption" tone="secondary">
              {party.label}
            </Text>
            <Text variant="bodyStrong">{party.name}</Text>
            <Text variant="caption" tone="secondary">
              {lines.filter(Boolean).join('\n')}
            </Text>
          </View>
        );
      })}
    </RowGroup>
  );
}
