import { type Action, addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickActionId, QuickActions } from '@/types/platform';

const IOS_ICONS: Record<QuickActionId, Action['icon']> = {
  newEntry: 'symbol:plus.circle',
  timer: 'symbol:timer',
  newInvoice: 'symbol:doc.text',
};

function isQuickActionId(id: string): id is QuickActionId {
  return Object.keys(IOS_ICONS).includes(id);
}

export function createQuickActions(): QuickActions {
  let launchAction = initial;

  return {
    setActions(actions) {
      const items = actions.map((action) => ({
        ...action,
        icon: Platform.OS === 'ios' ? IOS_ICONS[action.id] : 'ic_launcher',
      }));
      setItems(items).catch((error: unknown) => console.warn('setItems failed.', error));
    },

    subscribe(listener) {
      function handleAction({ id }: Action): void {
        if (isQuickActionId(id)) listener(id);
      }

      const pendingAction = launchAction;
      launchAction = undefined;
      if (pendingAction) handleAction(pendingAction);

      const subscription = addListener(handleAction);
      return () => subscription.remove();
    },
  };
}
