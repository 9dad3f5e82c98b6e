import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DateRow } from '@/components/ui/DateRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { getEntryRange } from '@/domain/entries/entry-range';
import { endsNextDay } from '@/domain/time-range';
import { joinDetails } from '@/locales/format';
import { formatBreak, formatEntryTitle, formatTimes } from '@/locales/format-entry';
import type { EntryDetails, ListedEntry } from '@/types/entry';

import { EntryResult } from './EntryResult';
import { RepeatActions } from './RepeatActions';

interface InvoicedEntryScreenProps {
  entry: ListedEntry;
  invoice: NonNullable<EntryDetails['invoice']>;
}

export function InvoicedEntryScreen({ entry, invoice }: InvoicedEntryScreenProps): ReactNode {
  const { t } = useTranslation();
  const range = getEntryRange(entry);

  return (
    <StackScreen title={t('entries.invoiced.title')} footer={<EntryResult entry={entry} />}>
      <Notice
        tone="success"
        icon="lock-closed"
        title={t('entries.invoiced.noticeTitle', { number: invoice.number })}
        message={t('entries.invoiced.noticeMessage')}
        action={{
          label: t('entries.invoiced.openInvoice'),
          onPress: () => router.push(`/invoice/${invoice.id}`),
        }}
      />
      <RowGroup>
        <ValueRow label={t('entries.editor.client')} value={formatEntryTitle(entry)} />
        <DateRow label={t('entries.editor.date')} value={entry.date} hasWeekday />
        <ValueRow
          label={t('entries.editor.template')}
          value={entry.templateName ?? t('entries.editor.unknownTemplate')}
        />
        {range && (
          <ValueRow
            label={t('entries.editor.modes.range')}
            value={joinDetails(formatTimes(range), endsNextDay(range) && t('entries.nextDay'))}
          />
        )}
        {range && (
          <ValueRow label={t('entries.editor.break')} value={formatBreak(range.breakMinutes)} />
        )}
      </RowGroup>
      {!!entry.description && (
        <Card className="gap-0.5 px-3.5 py-3">
          <Text variant="caption" tone="secondary">
            {t('entries.editor.description')}
          </Text>
          <Text selectable>{entry.description}</Text>
        </Card>
      )}
      <RepeatActions entry={entry} />
    </StackScreen>
  );
}
