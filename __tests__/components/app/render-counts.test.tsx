import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addInvoice, addProfile } from '@/__tests__/support/factories';
import { advanceTimers, renderApp, TABLET_WIDTH } from '@/__tests__/support/render-app';
import { pressRole } from '@/__tests__/support/user-events';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { runTransaction } from '@/db/transaction';
import { updateRecord } from '@/services/save-records';

// Both render as usual. Each call is one render: of a row, and of any text.
jest.mock('@/components/ui/RowContent', () => ({
  RowContent: jest.fn(jest.requireActual('@/components/ui/RowContent').RowContent),
}));
jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));

/** Returns the title of each row that `action` rendered. */
async function listRenderedRows(action: () => unknown) {
  jest.mocked(RowContent).mockClear();
  act(() => void action());
  await advanceTimers();
  return jest.mocked(RowContent).mock.calls.map(([{ title }]) => title);
}

/** Two clients, each with one invoice and two open entries. */
async function createBusiness() {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  const north = addClient(dependencies, { name: 'Noord' });
  const south = addClient(dependencies, { name: 'Zuid' });
  for (const client of [north, south]) {
    addEntry(dependencies, client, { date: '2026-03-02' });
    addInvoice(dependencies, client);
    addEntry(dependencies, client, { date: '2026-03-09', description: 'Advies' });
    addEntry(dependencies, client, { date: '2026-03-10', description: 'Ontwerp' });
  }
  return { dependencies, north, south };
}

test('a commit that changes nothing renders nothing in any tab', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies });
  await pressRole('tab', 'Facturen');
  await pressRole('tab', 'Klanten');
  await pressRole('tab', 'Meer');
  jest.mocked(Text).mockClear();

  act(() => runTransaction(dependencies.database, () => {}));

  expect(Text).not.toHaveBeenCalled();
});

test('changing an entry renders only its row', async () => {
  const { dependencies, north } = await createBusiness();
  const entry = addEntry(dependencies, north);
  await renderApp({ dependencies });

  const titles = await listRenderedRows(() =>
    updateRecord(dependencies, 'entry', entry.id, { quantityHundredths: 125 }),
  );

  expect(titles).toHaveLength(1);
});

test('changing a client renders only its row', async () => {
  const { dependencies, south } = await createBusiness();
  await renderApp({ dependencies, url: '/clients' });

  const titles = await listRenderedRows(() =>
    updateRecord(dependencies, 'client', south.id, { name: 'Zuidwest' }),
  );

  expect(titles).toEqual(['Zuidwest']);
});

test('selecting an invoice on a tablet does not render the other rows', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies, url: '/invoices', windowWidth: TABLET_WIDTH });

  const titles = await listRenderedRows(() => fireEvent.press(screen.getByText('Noord')));

  expect(titles).toContain('Noord');
  expect(titles).not.toContain('Zuid');
});

test('deselecting an entry in the invoice editor renders only its row', async () => {
  const { dependencies, north } = await createBusiness();
  await renderApp({ dependencies, url: `/invoice/new?clientId=${north.id}` });

  const titles = await listRenderedRows(() =>
    fireEvent.press(screen.getByRole('checkbox', { name: /Advies/ })),
  );

  expect(titles).toHaveLength(1);
});

test('a tab shows a change that was committed while it was hidden', async () => {
  const { dependencies, south } = await createBusiness();
  await renderApp({ dependencies, url: '/clients' });
  await pressRole('tab', 'Facturen');

  act(() => updateRecord(dependencies, 'client', south.id, { name: 'Zuidwest' }));
  await pressRole('tab', 'Klanten');

  expect(screen.getByText('Zuidwest')).toBeOnTheScreen();
});
