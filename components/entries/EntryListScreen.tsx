import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNoticeBanner } from '@/components/sync/SyncNoticeBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useEntryOverview } from '@/hooks/entries/use-entry-queries';
import { useRunningTimer, useTimerActions } from '@/hooks/entries/use-timer';
import { useSplitView } from '@/hooks/use-split-view';
import type { ListedEntry } from '@/types/entry';

import { ClientFilter } from './ClientFilter';
import { EntryList } from './EntryList';
import { RepeatDaysSheet } from './RepeatDaysSheet';
import { RepeatSuggestionsSheet } from './RepeatSuggestionsSheet';
import { TimerCard } from './TimerCard';
import { UnbilledCard } from './UnbilledCard';

export function EntryListScreen(): ReactNode {
  const { t } = useTranslation();
  const { openDetail } = useSplitView();
  const { hasEntries, clients, clientId, unbilled } = useEntryOverview();
  const timer = useRunningTimer();
  const timerActions = useTimerActions();
  const [isSuggestionsOpen, setIsSuggestionsOpen] = useState(false);
  const [repeatSource, setRepeatSource] = useState<ListedEntry | null>(null);

  function handleAdd(): void {
    openDetail('new', { pathname: '/entry/new', params: clientId ? { clientId } : {} });
  }

  async function handleStopTimer(): Promise<void> {
    if (timer) await timerActions.stop(timer, () => openDetail('timer', '/entry/timer'));
  }

  const addAction = { label: t('entries.add'), icon: 'add', onPress: handleAdd } as const;
  const banners = (
    <>
      <SyncNoticeBanner />
      {timer && <TimerCard timer={timer} onStop={handleStopTimer} />}
    </>
  );

  return (
    <TabScreen
      title={t('common.tabs.index')}
      isScrollable={!hasEntries}
      action={
        <>
          <IconButton
            variant={timer ? 'accent' : 'secondary'}
            icon={timer ? 'stopwatch' : 'stopwatch-outline'}
            accessibilityLabel={t(timer ? 'entries.timer.stopRunning' : 'entries.timer.start')}
            onPress={timer ? handleStopTimer : () => timerActions.start(clientId)}
          />
          {hasEntries && (
            <IconButton
              icon="repeat"
              accessibilityLabel={t('entries.repeat.title')}
              onPress={() => setIsSuggestionsOpen(true)}
            />
          )}
          <IconButton
            variant="primary"
            icon="add"
            accessibilityLabel={t('entries.add')}
            onPress={handleAdd}
          />
        </>
      }
    >
      {hasEntries ? (
        <EntryList
          clientId={clientId}
          onRepeat={setRepeatSource}
          header={
            <>
              {banners}
              <UnbilledCard unbilled={unbilled} clientId={clientId} />
              {clients.length > 0 && <ClientFilter clients={clients} clientId={clientId} />}
            </>
          }
          emptyState={
            <EmptyState
              icon="time-outline"
              title={t('entries.list.emptyFilterTitle')}
              message={t('entries.list.emptyFilterMessage')}
              action={addAction}
            />
          }
        />
      ) : (
        <>
          {banners}
          <EmptyState
            icon="time-outline"
            accentIcon="logo-euro"
            title={t('entries.list.emptyTitle')}
            message={t('entries.list.emptyMessage')}
            action={addAction}
          />
        </>
      )}
      {isSuggestionsOpen && (
        <RepeatSuggestionsSheet
          clientId={clientId}
          onChooseDays={setRepeatSource}
          onClose={() => setIsSuggestionsOpen(false)}
        />
      )}
      {repeatSource && (
        <RepeatDaysSheet source={repeatSource} onClose={() => setRepeatSource(null)} />
      )}
    </TabScreen>
  );
}
