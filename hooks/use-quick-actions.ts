import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { deferWhileBusy } from '@/db/transaction';
import { useRunningTimer, useTimerActions } from '@/hooks/entries/use-timer';
import type { QuickActionId } from '@/types/platform';

import { useToast } from './use-toast';

/** Offers the home screen's quick actions and handles them, also the one that launched the app. */
export function useQuickActions(): void {
  const { t } = useTranslation();
  const { database, quickActions } = useDependencies();
  const { showToast } = useToast();
  const timer = useRunningTimer();
  const timerActions = useTimerActions();
  const timerTitle = timer ? t('entries.timer.stopLabel') : t('entries.timer.start');

  useEffect(() => {
    quickActions.setActions([
      { id: 'newEntry', title: t('entries.add') },
      { id: 'timer', title: timerTitle },
      { id: 'newInvoice', title: t('entries.quickActions.newInvoice') },
    ]);
  }, [quickActions, timerTitle, t]);

  function toggleTimer(): void {
    if (timer) {
      void timerActions.stop(timer, () => router.navigate('/entry/timer'));
      return;
    }
    if (!timerActions.start(null)) return;

    // A screen above the tabs may hold a form, so it stays.
    if (router.canDismiss()) showToast({ message: t('entries.timer.started') });
    else router.navigate('/');
  }

  const handleAction = useEffectEvent((id: QuickActionId) => {
    if (id === 'timer') toggleTimer();
    else router.push(id === 'newEntry' ? '/entry/new' : '/invoice/new');
  });

  useEffect(
    () => quickActions.subscribe((id) => deferWhileBusy(database, () => handleAction(id))),
    [database, quickActions],
  );
}
