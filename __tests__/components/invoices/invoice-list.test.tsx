import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addConcept, addEntry, addInvoice, addProfile } from '@/__tests__/support/factories';
import { renderApp, TABLET_WIDTH } from '@/__tests__/support/render-app';
import { createSentInvoice } from '@/__tests__/support/sent-invoice';
import { pressButton } from '@/__tests__/support/user-events';
import { INVOICE_PAGE_SIZE } from '@/services/invoices/invoice-list';
import { setPaidOn } from '@/services/invoices/invoice-state';
import { updateRecord } from '@/services/save-records';

const url = '/invoices';

test('shows the empty state without invoices', async () => {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  await renderApp({ dependencies, url });

  await pressButton('Maak je eerste factuur');

  expect(screen).toHavePathname('/invoice/new');
});

test('shows the outstanding total and how many invoices are overdue', async () => {
  const { dependencies, client } = await createSentInvoice({ invoiceDate: '2026-02-13' });
  addInvoice(dependencies, client);

  await renderApp({ dependencies, url });

  expect(screen.getByLabelText('Openstaand, € 895,40, 2 facturen · incl. btw')).toBeOnTheScreen();
  expect(screen.getByText('1 te laat')).toBeOnTheScreen();
  expect(screen.getByText('11 dagen te laat')).toBeOnTheScreen();
});

test('an invoice becomes overdue when the app returns to the foreground days later', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  addListener.mockClear();
  const { dependencies } = await createSentInvoice();
  await renderApp({ dependencies, url });

  dependencies.clock.setNow('2026-03-25T08:00:00Z');
  act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('1 dag te laat')).toBeOnTheScreen();
  expect(screen.getByText('1 te laat')).toBeOnTheScreen();
});

test('the year filter hides other years', async () => {
  const { dependencies, client } = await createSentInvoice();
  addInvoice(dependencies, client, { invoiceDate: '2025-12-01' });
  await renderApp({ dependencies, url });

  await pressButton('2025');

  expect(screen.getByText(/2025-0001/)).toBeOnTheScreen();
  expect(screen.queryByText(/2026-0001/)).toBeNull();
});

test('an empty filter leads back to all invoices', async () => {
  const { dependencies, invoice } = await createSentInvoice();
  setPaidOn(dependencies, invoice.id, '2026-03-10');
  await renderApp({ dependencies, url });
  await pressButton('Onbetaald');

  await pressButton('Toon alle facturen');

  expect(screen.getByText(/2026-0001/)).toBeOnTheScreen();
});

test("a concept's total follows its entries", async () => {
  const { dependencies, client } = await createSentInvoice();
  const entry = addEntry(dependencies, client);
  addConcept(dependencies, client);
  await renderApp({ dependencies, url });

  act(() => updateRecord(dependencies, 'entry', entry.id, { quantityHundredths: 100 }));

  expect(screen.getByRole('button', { name: /€ 96,80, Concept/ })).toBeOnTheScreen();
});

test('keeps the loaded pages after a commit', async () => {
  const { dependencies, client, invoice } = await createSentInvoice();
  for (let index = 0; index < INVOICE_PAGE_SIZE; index += 1) addInvoice(dependencies, client);
  await renderApp({ dependencies, url });
  fireEvent(screen.getByTestId('invoice-list'), 'endReached');

  act(() => setPaidOn(dependencies, invoice.id, '2026-03-10'));

  const items = screen.UNSAFE_getAllByProps({ testID: 'invoice-list' })[0]?.props.data;
  expect(items.at(-1).invoice).toMatchObject({ number: '2026-0001', paidOn: '2026-03-10' });
});

test('a tablet shows the invoice beside the list', async () => {
  const { dependencies } = await createSentInvoice();
  await renderApp({ dependencies, url, windowWidth: TABLET_WIDTH });

  await pressButton(/2026-0001/);

  expect(screen.getByText('Factuur 2026-0001')).toBeOnTheScreen();
  expect(screen).toHavePathname(url);
});

test('a tablet opens a concept in the editor beside the list', async () => {
  const { dependencies, client } = await createSentInvoice();
  addConcept(dependencies, client);
  await renderApp({ dependencies, url, windowWidth: TABLET_WIDTH });

  await pressButton(/Concept$/);

  expect(screen.getByRole('button', { name: 'Voorbeeld' })).toBeOnTheScreen();
  expect(screen).toHavePathname(url);
});
