import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { joinLabels } from '@/components/ui/join-labels';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRepeatSuggestions } from '@/hooks/entries/use-entry-queries';
import { useRepeatEntry } from '@/hooks/entries/use-repeat-entry';
import { formatEntryTitle, formatEntryWork } from '@/locales/format-entry';
import type { ListedEntry } from '@/types/entry';

interface RepeatSuggestionsSheetProps {
  clientId: string | null;
  onChooseDays: (entry: ListedEntry) => void;
  onClose: () => void;
}

export function RepeatSuggestionsSheet({
  clientId,
  onChooseDays,
  onClose,
}: RepeatSuggestionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = useRepeatSuggestions(clientId);
  const { repeatToday } = useRepeatEntry();

  function handleRepeatToday(entry: ListedEntry): Promise<boolean> {
    onClose();
    return repeatToday(entry);
  }

  function handleChooseDays(entry: ListedEntry): void {
    onClose();
    onChooseDays(entry);
  }

  return (
    <Sheet isOpen title={t('entries.repeat.title')} onClose={onClose}>
      <Text tone="secondary" className="px-1">
        {t(suggestions.length > 0 ? 'entries.repeat.intro' : 'entries.repeat.empty')}
      </Text>
      <RowGroup>
        {suggestions.map((entry) => {
          const name = joinLabels(formatEntryTitle(entry), formatEntryWork(entry));
          return (
            <ListRow
              key={entry.id}
              title={formatEntryTitle(entry)}
              subtitle={formatEntryWork(entry)}
              accessibilityLabel={t('entries.repeat.todayLabel', { entry: name })}
              onPress={() => handleRepeatToday(entry)}
              trailing={
                <IconButton
                  icon="calendar-outline"
                  accessibilityLabel={t('entries.repeat.onDaysLabel', { entry: name })}
                  onPress={() => handleChooseDays(entry)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
