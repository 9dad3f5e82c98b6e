import type { QuickActionId, QuickActions } from '@/types/platform';

type Actions = Parameters<QuickActions['setActions']>[0];

export interface TriggerableQuickActions extends QuickActions {
  getActions(): Actions;
  /** Before the first subscription, this sets the action that launches the app. */
  triggerAction(id: QuickActionId): void;
}

export function createTriggerableQuickActions(): TriggerableQuickActions {
  const listeners = new Set<(id: QuickActionId) => void>();
  let actions: Actions = [];
  let launchActionId: QuickActionId | null = null;

  return {
    setActions(nextActions) {
      actions = nextActions;
    },
    subscribe(listener) {
      listeners.add(listener);
      const pendingId = launchActionId;
      launchActionId = null;
      if (pendingId) listener(pendingId);
      return () => void listeners.delete(listener);
    },
    getActions: () => actions,
    triggerAction(id) {
      if (listeners.size === 0) launchActionId = id;
      listeners.forEach((listener) => listener(id));
    },
  };
}
