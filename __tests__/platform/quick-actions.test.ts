import { addListener } from 'expo-quick-actions';

import { createQuickActions } from '@/platform/quick-actions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'timer', title: 'Timer' },
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test('the launch action is reported to the first subscription only', () => {
  const quickActions = createQuickActions();
  const listener = jest.fn();

  quickActions.subscribe(listener)();
  quickActions.subscribe(listener);

  expect(listener.mock.calls).toEqual([['timer']]);
});

test('an action with an unknown id is ignored', () => {
  const listener = jest.fn();
  createQuickActions().subscribe(listener);
  listener.mockClear();

  jest.mocked(addListener).mock.lastCall?.[0]({ id: 'removedAction', title: 'Oud' });

  expect(listener).not.toHaveBeenCalled();
});
