import { screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addClient, addEntry } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';

test('the only client with open entries is selected, with its entries selected', async () => {
  const { dependencies } = await createBusiness();
  const careGroup = addClient(dependencies, { name: 'Zorggroep De Linde' });
  addEntry(dependencies, careGroup, { date: '2026-03-02' });
  addEntry(dependencies, careGroup, { date: '2026-03-03' });
  await renderApp({ dependencies, url: '/invoices' });

  await pressButton('Nieuwe factuur');

  expect(screen.getByRole('button', { name: 'Klant, Zorggroep De Linde' })).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
