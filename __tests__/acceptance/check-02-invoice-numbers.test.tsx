import { fireEvent, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addEntry } from '@/__tests__/support/factories';
import { previewAndSend } from '@/__tests__/support/invoice-editor';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';

test('the first invoice of 2026 is 2026-0001, and the next one pre-fills 2026-0002', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client);
  await renderApp({ dependencies });
  await pressButton('Factureer');
  expect(screen.getByLabelText('Factuurdatum, 10-03-2026')).toBeOnTheScreen();

  await previewAndSend();
  await pressButton('Terug');
  fireEvent.press(screen.getByRole('tab', { name: 'Facturen' }));
  expect(screen.getByRole('button', { name: /2026-0001/ })).toBeOnTheScreen();
  await pressButton('Nieuwe factuur');

  expect(screen.getByLabelText('Nummer, 2026-0002')).toBeOnTheScreen();
});
