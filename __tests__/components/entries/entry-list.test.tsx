import { screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addClient, addConcept, addEntry, addInvoice } from '@/__tests__/support/factories';
import { renderApp, TABLET_WIDTH } from '@/__tests__/support/render-app';
import { fillFields, pressButton, pressRadio } from '@/__tests__/support/user-events';
import * as entryListScreen from '@/components/entries/EntryListScreen';
import * as listRow from '@/components/ui/ListRow';

afterEach(() => jest.restoreAllMocks());

test('starts with an empty state', async () => {
  const { dependencies } = await createBusiness();

  await renderApp({ dependencies });

  expect(screen.getByText('Nog geen uren')).toBeOnTheScreen();
});

test('groups the turn of the year in ISO week 53', async () => {
  const { dependencies, client } = await createBusiness({ now: '2027-01-05T10:00:00Z' });
  addEntry(dependencies, client, { date: '2026-12-28' });
  addEntry(dependencies, client, { date: '2027-01-01' });

  await renderApp({ dependencies });

  expect(screen.getByText('Week 53')).toBeOnTheScreen();
  expect(screen.getByText('dec 2026–jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('16,00 uur · € 1.280,00')).toBeOnTheScreen();
});

test('leaves invoiced entries out of the amount to invoice', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client);
  addInvoice(dependencies, client);
  addEntry(dependencies, client, { quantityHundredths: 100 });

  await renderApp({ dependencies });

  expect(screen.getByText('Gefactureerd')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Nog te factureren, € 80,00/)).toBeOnTheScreen();
});

test('filters by client and invoices that client', async () => {
  const { dependencies, client } = await createBusiness();
  const other = addClient(dependencies, { name: 'De Linde' }, { name: 'Dagdienst' });
  addEntry(dependencies, client);
  addEntry(dependencies, other);
  await renderApp({ dependencies });

  await pressButton('Toon alleen De Linde');
  expect(screen.queryByText(/Consultancy/)).toBeNull();
  await pressButton('Factureer');

  expect(screen).toHavePathnameWithParams(`/invoice/new?clientId=${other.id}`);
});

test('clears a filter that would hide the saved entry', async () => {
  const { dependencies, client } = await createBusiness();
  addClient(dependencies, { name: 'De Linde' });
  addEntry(dependencies, client);
  await renderApp({ dependencies });
  await pressButton('Toon alleen Studio Noorderlicht');

  await pressButton('Uren schrijven');
  await pressButton(/^Klant,/);
  await pressRadio('De Linde');
  await fillFields({ 'Gewerkte uren': '3' });
  await pressButton('Opslaan');

  expect(screen.getByRole('button', { name: /^De Linde, .*3,00 uur/ })).toBeOnTheScreen();
});

test('leads to the concept that reserves every unbilled entry', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client);
  const concept = addConcept(dependencies, client);
  await renderApp({ dependencies });

  await pressButton('Naar concept');

  expect(screen).toHavePathname(`/concept/${concept.id}`);
});

test('typing in the detail pane does not render the list again', async () => {
  const renderRow = jest.spyOn(listRow, 'ListRow');
  const renderList = jest.spyOn(entryListScreen, 'EntryListScreen');
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client);
  await renderApp({ dependencies, windowWidth: TABLET_WIDTH });
  await pressButton(/^Studio Noorderlicht, Consultancy/);
  const countRenders = () => [renderRow.mock.calls.length, renderList.mock.calls.length];
  const countsBeforeTyping = countRenders();

  await fillFields({ 'Gewerkte uren': '6', Omschrijving: 'Workshop' });

  expect(countsBeforeTyping).not.toContain(0);
  expect(countRenders()).toEqual(countsBeforeTyping);
});
