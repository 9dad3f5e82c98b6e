import { act, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { startTimer } from '@/services/entries/timer';

test.each([
  ['newEntry', '/entry/new'],
  ['newInvoice', '/invoice/new'],
] as const)('%s opens %s on a cold start', async (id, expectedPathname) => {
  const { dependencies } = await createBusiness();
  dependencies.quickActions.triggerAction(id);

  await renderApp({ dependencies });

  expect(screen).toHavePathname(expectedPathname);
});

test('the timer action starts the timer on a cold start, and then offers to stop it', async () => {
  const { dependencies } = await createBusiness();
  dependencies.quickActions.triggerAction('timer');

  await renderApp({ dependencies });

  expect(screen.getByText('0:00:00')).toBeOnTheScreen();
  expect(dependencies.quickActions.getActions()).toContainEqual({
    id: 'timer',
    title: 'Timer stoppen',
  });
});

test('the timer action opens the editor for a running timer', async () => {
  const { dependencies } = await createBusiness({ now: '2026-03-10T10:00:00Z' });
  startTimer(dependencies, { startedAt: '2026-03-10T08:00:00.000Z', clientId: null });
  await renderApp({ dependencies });

  act(() => dependencies.quickActions.triggerAction('timer'));
  await advanceTimers();

  expect(screen.getByRole('button', { name: 'Eind, 11:00' })).toBeOnTheScreen();
});
