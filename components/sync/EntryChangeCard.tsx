import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/dates';
import { formatQuantityWithUnit, formatUnitPrice } from '@/locales/format';
import type { EntryChange } from '@/types/sync';

interface EntryChangeCardProps {
  change: EntryChange;
}

export function EntryChangeCard({ change: { billed, current } }: EntryChangeCardProps): ReactNode {
  const { t } = useTranslation();

  function describeVersion(version: typeof billed | typeof current): string[] {
    const { date, quantityHundredths, unit, priceCents, start, end, breakMinutes } = version;
    return [
      formatDate(date),
      formatQuantityWithUnit(quantityHundredths, unit),
      start ? `${start}–${end}` : '',
      breakMinutes > 0 ? t('sync.entriesChanged.breakMinutes', { minutes: breakMinutes }) : '',
      formatUnitPrice(priceCents, unit),
      version.description,
      version.clientId === billed.clientId ? '' : t('sync.entriesChanged.otherClient'),
    ].filter(Boolean);
  }

  const billedFacts = describeVersion(billed);
  const currentFacts = current.deleted
    ? [t('sync.entriesChanged.deleted')]
    : describeVersion(current);
  const columns = [
    { label: t('sync.entriesChanged.billed'), facts: billedFacts },
    { label: t('sync.entriesChanged.current'), facts: currentFacts },
  ];

  return (
    <Card>
      <Columns>
        {columns.map(({ label, facts }) => (
          <View key={label} accessible className="gap-0.5">
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
            {facts.map((fact, index) => {
              const isChanged = !billedFacts.includes(fact);
              return (
                <Text
                  key={index}
                  variant={isChanged ? 'bodyStrong' : 'body'}
                  tone={isChanged ? 'danger' : 'text'}
                  numberOfLines={4}
                >
                  {fact}
                </Text>
              );
            })}
          </View>
        ))}
      </Columns>
    </Card>
  );
}
