import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRunningTimer } from '@/hooks/entries/use-timer';

import { TimerEntryEditor } from './TimerEntryEditor';

export function TimerEntryScreen(): ReactNode {
  const { t } = useTranslation();
  // Read once: saving clears the timer while this screen is still closing.
  const [timer] = useState(useRunningTimer());

  if (timer) return <TimerEntryEditor timer={timer} />;

  return (
    <StackScreen title={t('entries.add')}>
      <NotFoundState
        title={t('entries.timer.notRunningTitle')}
        message={t('entries.timer.notRunningMessage')}
      />
    </StackScreen>
  );
}
