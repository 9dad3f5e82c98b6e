import { screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { listEntries } from '@/__tests__/support/entries';
import { renderApp } from '@/__tests__/support/render-app';
import { pickValue, pressButton } from '@/__tests__/support/user-events';
import { getRunningTimer, startTimer } from '@/services/entries/timer';

/** 09:00 in Amsterdam. */
const STARTED_AT = '2026-03-10T08:00:00.000Z';

async function renderWithTimer(now: string) {
  const { dependencies } = await createBusiness({ now });
  startTimer(dependencies, { startedAt: STARTED_AT, clientId: null });
  await renderApp({ dependencies });
  return dependencies;
}

test('starting stores the start time', async () => {
  const { dependencies } = await createBusiness({ now: STARTED_AT });
  await renderApp({ dependencies });

  await pressButton('Timer starten');

  expect(getRunningTimer(dependencies.database)?.startedAt).toBe(STARTED_AT);
});

test('shows the time that passed while the app was closed', async () => {
  await renderWithTimer('2026-03-10T10:30:05Z');

  expect(screen.getByText('2:30:05')).toBeOnTheScreen();
});

test('stopping and saving records the range and clears the timer', async () => {
  const dependencies = await renderWithTimer('2026-03-10T10:30:05Z');

  await pressButton('Timer stoppen');
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([
    { start: '09:00', end: '11:30', quantityHundredths: 250 },
  ]);
  expect(getRunningTimer(dependencies.database)).toBeNull();
});

test('keeps running when the editor is abandoned', async () => {
  await renderWithTimer('2026-03-10T10:30:05Z');

  await pressButton('Timer stoppen');
  await pressButton('Sluiten');

  expect(screen.getByText('Loopt sinds 09:00')).toBeOnTheScreen();
});

test('asks for the end time past 24 hours', async () => {
  const dependencies = await renderWithTimer('2026-03-11T10:00:00Z');

  await pressButton('Timer stoppen');
  await pressButton('Opslaan');
  expect(screen.getByText('Kies een eindtijd.')).toBeOnTheScreen();
  await pickValue('Eind', '17:00');
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([
    { date: '2026-03-10', quantityHundredths: 800 },
  ]);
});

test('offers to discard a timer that ran under a minute', async () => {
  const dependencies = await renderWithTimer('2026-03-10T08:00:40Z');

  await pressButton('Timer stoppen');
  await pressButton('Timer weggooien');

  expect(getRunningTimer(dependencies.database)).toBeNull();
});

test('discarding can be undone', async () => {
  const dependencies = await renderWithTimer('2026-03-10T10:30:05Z');

  await pressButton('Timer weggooien');
  await pressButton('Ongedaan maken');

  expect(getRunningTimer(dependencies.database)?.startedAt).toBe(STARTED_AT);
});
