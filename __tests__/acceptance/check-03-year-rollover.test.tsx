import { screen } from 'expo-router/testing-library';

import { addInvoice } from '@/__tests__/support/factories';
import { createBusiness, pickDate, pressButton } from '@/__tests__/support/invoice-editor';
import { renderApp } from '@/__tests__/support/render-app';

test('after 2026-0015, an invoice dated 02-01-2027 pre-fills 2027-0001', async () => {
  const { dependencies, client } = await createBusiness();
  addInvoice(dependencies, client, { sequence: 15 });
  await renderApp({ dependencies, url: '/invoices' });
  await pressButton('Nieuwe factuur');
  expect(screen.getByLabelText('Nummer, 2026-0016')).toBeOnTheScreen();

  await pickDate('Factuurdatum', '2027-01-02');

  expect(screen.getByLabelText('Nummer, 2027-0001')).toBeOnTheScreen();
});
