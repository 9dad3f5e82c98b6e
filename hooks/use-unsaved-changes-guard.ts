import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useContext, useEffect, useRef } from 'react';

import { DetailPaneContext } from '@/context/split-view-context';

import { useCloseScreen } from './use-close-screen';
import { useConfirmDiscard } from './use-confirm-discard';

interface UnsavedChangesGuard {
  /** Lets the next navigation away from this screen pass without the question. */
  allowLeave: () => void;
  closeWithoutAsking: () => void;
}

/** While `isDirty`, asks before the screen is closed, swiped away or replaced in its pane. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const setLeaveGuard = useContext(DetailPaneContext)?.setLeaveGuard;
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty && !setLeaveGuard, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isDirty) return;
    setLeaveGuard?.(async () => isLeaveAllowed.current || confirmDiscard());
    return () => {
      setLeaveGuard?.(null);
      isLeaveAllowed.current = false;
    };
  }, [isDirty, setLeaveGuard, confirmDiscard]);

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  const closeWithoutAsking = useCallback(() => {
    allowLeave();
    closeScreen();
  }, [allowLeave, closeScreen]);

  return { allowLeave, closeWithoutAsking };
}
