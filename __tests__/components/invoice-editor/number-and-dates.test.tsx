import { screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addEntry, addInvoice } from '@/__tests__/support/factories';
import { getPreviewText, typeSequence } from '@/__tests__/support/invoice-editor';
import { renderApp } from '@/__tests__/support/render-app';
import { pickValue, pressButton } from '@/__tests__/support/user-events';

async function renderEditor({ hasInvoice }: { hasInvoice: boolean }) {
  const { dependencies, client } = await createBusiness();
  if (hasInvoice) addInvoice(dependencies, client);
  addEntry(dependencies, client);
  await renderApp({ dependencies, url: '/invoice/new' });
}

test('a used number is refused at the field', async () => {
  await renderEditor({ hasInvoice: true });

  await typeSequence('1');

  expect(screen.getByText(/^Dit nummer is al gebruikt/)).toBeOnTheScreen();
});

test('a number of another year is refused at the field', async () => {
  await renderEditor({ hasInvoice: false });

  await typeSequence('2025-0004');

  expect(screen.getByText(/Het jaar blijft 2026/)).toBeOnTheScreen();
});

test('a gap gets a notice that does not block', async () => {
  await renderEditor({ hasInvoice: true });
  await typeSequence('5');
  expect(screen.getByText(/^Je slaat nummers over/)).toBeOnTheScreen();

  await pressButton('Voorbeeld');

  expect(getPreviewText()).toContain('2026-0005');
});

test('the very first invoice may start at any number without a notice', async () => {
  await renderEditor({ hasInvoice: false });

  await typeSequence('31');

  expect(screen.getByLabelText('Nummer, 2026-0031')).toBeOnTheScreen();
  expect(screen.queryByText(/^Je slaat nummers over/)).toBeNull();
});

test('a date before the previous invoice gets a notice', async () => {
  await renderEditor({ hasInvoice: true });

  await pickValue('Factuurdatum', '2026-03-01');

  expect(screen.getByText(/vóór die van factuur 2026-0001/)).toBeOnTheScreen();
});

test('the due date follows the invoice date', async () => {
  await renderEditor({ hasInvoice: false });

  await pickValue('Factuurdatum', '2026-03-20');

  expect(screen.getByLabelText('Vervaldatum, 03-04-2026')).toBeOnTheScreen();
});

test('an edited due date no longer follows', async () => {
  await renderEditor({ hasInvoice: false });
  await pickValue('Vervaldatum', '2026-04-30');

  await pickValue('Factuurdatum', '2026-03-20');

  expect(screen.getByLabelText('Vervaldatum, 30-04-2026')).toBeOnTheScreen();
});

test('a due date before the invoice date blocks the preview', async () => {
  await renderEditor({ hasInvoice: false });
  await pickValue('Vervaldatum', '2026-03-01');
  expect(screen.getByText(/^Kies een vervaldatum op of na/)).toBeOnTheScreen();

  await pressButton('Voorbeeld');

  expect(screen).toHavePathname('/invoice/new');
});
