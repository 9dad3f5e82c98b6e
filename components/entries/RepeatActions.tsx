import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRepeatEntry } from '@/hooks/entries/use-repeat-entry';
import { useCloseScreen } from '@/hooks/use-close-screen';
import type { ListedEntry } from '@/types/entry';

import { RepeatDaysSheet } from './RepeatDaysSheet';

interface RepeatActionsProps {
  entry: ListedEntry;
}

/** Closes the screen after a repetition, to show the list with the new entries. */
export function RepeatActions({ entry }: RepeatActionsProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { repeatToday } = useRepeatEntry();
  const [isChoosingDays, setIsChoosingDays] = useState(false);

  async function handleRepeatToday(): Promise<void> {
    if (await repeatToday(entry)) closeScreen();
  }

  return (
    <>
      <RowGroup>
        <ActionRow icon="repeat" label={t('entries.repeat.today')} onPress={handleRepeatToday} />
        <ActionRow
          icon="calendar-outline"
          label={t('entries.repeat.onDays')}
          onPress={() => setIsChoosingDays(true)}
        />
      </RowGroup>
      {isChoosingDays && (
        <RepeatDaysSheet
          source={entry}
          onClose={() => setIsChoosingDays(false)}
          onRepeated={closeScreen}
        />
      )}
    </>
  );
}
