import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDependencies } from '@/context/DependenciesProvider';
import { formatTimestamp } from '@/domain/dates';
import { getTimerRange, type RunningTimer } from '@/domain/entries/timer';
import { useNewEntryValues } from '@/hooks/entries/use-entry-queries';

import { EntryEditor } from './EntryEditor';

interface TimerEntryEditorProps {
  timer: RunningTimer;
}

/** The timer runs until the entry is saved, so that abandoning the editor loses nothing. */
export function TimerEntryEditor({ timer }: TimerEntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const [timerRange] = useState(() => getTimerRange(timer.startedAt, clock.getNow()));
  const values = useNewEntryValues({ clientId: timer.clientId, timerRange });

  return (
    <EntryEditor savedValues={values} timerStartedAt={timer.startedAt}>
      {timerRange.end ? (
        <Notice icon="stopwatch" message={t('entries.timer.keepsRunning')} />
      ) : (
        <Notice
          tone="warning"
          icon="stopwatch"
          title={t('entries.timer.endNeededTitle')}
          message={t('entries.timer.endNeededMessage', { start: formatTimestamp(timer.startedAt) })}
        />
      )}
    </EntryEditor>
  );
}
