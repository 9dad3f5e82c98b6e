import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useContext, useEffect, useEffectEvent, useRef } from 'react';

import { DetailPaneContext, type LeaveGuard } from '@/context/split-view-context';

import { useCloseScreen } from './use-close-screen';
import { useConfirmDiscard } from './use-confirm-discard';

interface UnsavedChangesGuard {
  /** Lets the next navigation away from this screen pass without the question. */
  allowLeave: () => void;
  closeWithoutAsking: () => void;
}

/**
 * While `isDirty`, asks before the screen is closed, swiped away or replaced in its pane.
 * `confirmLeave` replaces the default question, which only offers to discard.
 */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  confirmLeave?: LeaveGuard,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const setLeaveGuard = useContext(DetailPaneContext)?.setLeaveGuard;
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  async function canLeave(): Promise<boolean> {
    return isLeaveAllowed.current || (confirmLeave ?? confirmDiscard)();
  }
  const canLeavePane = useEffectEvent(canLeave);

  usePreventRemove(isDirty && !setLeaveGuard, async ({ data }) => {
    if (await canLeave()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isDirty) return;
    setLeaveGuard?.(() => canLeavePane());
    return () => {
      setLeaveGuard?.(null);
      isLeaveAllowed.current = false;
    };
  }, [isDirty, setLeaveGuard]);

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  const closeWithoutAsking = useCallback(() => {
    allowLeave();
    closeScreen();
  }, [allowLeave, closeScreen]);

  return { allowLeave, closeWithoutAsking };
}
