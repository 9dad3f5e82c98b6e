import { screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addInvoice } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { pickValue, pressButton } from '@/__tests__/support/user-events';

test('after 2026-0015, an invoice dated 02-01-2027 pre-fills 2027-0001', async () => {
  const { dependencies, client } = await createBusiness();
  addInvoice(dependencies, client, { sequence: 15 });
  await renderApp({ dependencies, url: '/invoices' });
  await pressButton('Nieuwe factuur');
  expect(screen.getByLabelText('Nummer, 2026-0016')).toBeOnTheScreen();

  await pickValue('Factuurdatum', '2027-01-02');

  expect(screen.getByLabelText('Nummer, 2027-0001')).toBeOnTheScreen();
});
