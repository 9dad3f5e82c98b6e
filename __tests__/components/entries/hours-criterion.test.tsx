import { screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addEntry } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';

test('counts billable and non-billable hours, and no other unit', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client);
  addEntry(dependencies, null, { category: 'travel', quantityHundredths: 150 });
  addEntry(dependencies, client, { unit: 'km', quantityHundredths: 6400 });
  addEntry(dependencies, client, { deleted: true });

  await renderApp({ dependencies, url: '/hours-criterion' });

  expect(screen.getByLabelText(/^Gewerkt in 2026, 9,50 uur/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reistijd, 1,50 uur')).toBeOnTheScreen();
  expect(screen.getByText('Nog 1.215,50 uur te gaan: zo’n 29 uur per week.')).toBeOnTheScreen();
});

test('counts by calendar year, not by ISO week', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client, { date: '2025-12-29' });
  addEntry(dependencies, client, { date: '2026-01-01', quantityHundredths: 100 });
  await renderApp({ dependencies, url: '/hours-criterion' });

  await pressButton('2025');

  expect(screen.getByText('Dat is 1.217,00 uur te weinig.')).toBeOnTheScreen();
});

test('is met at exactly 1,225 hours', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client, { quantityHundredths: 122_500 });

  await renderApp({ dependencies, url: '/hours-criterion' });

  expect(screen.getByText('Gehaald')).toBeOnTheScreen();
});

test('omits a weekly figure above 80 hours', async () => {
  const { dependencies, client } = await createBusiness({ now: '2026-11-01T12:00:00Z' });
  addEntry(dependencies, client);

  await renderApp({ dependencies, url: '/hours-criterion' });

  expect(screen.getByText('Nog 1.217,00 uur te gaan.')).toBeOnTheScreen();
});
