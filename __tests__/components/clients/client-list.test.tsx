import { screen } from 'expo-router/testing-library';

import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addInvoice, addProfile } from '@/__tests__/support/factories';
import { renderApp, TABLET_WIDTH } from '@/__tests__/support/render-app';
import { fillFields, pressButton } from '@/__tests__/support/user-events';
import { listClients } from '@/db/clients';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  addProfile(dependencies);
});

test('shows a first client that was added from the empty state', async () => {
  await renderApp({ dependencies, url: '/clients' });

  await pressButton('Klant toevoegen');
  await fillFields({ Naam: 'Bureau Vonk' });
  await pressButton('Opslaan');

  expect(screen.getByRole('button', { name: 'Bureau Vonk, € 85,00 per uur' })).toBeOnTheScreen();
});

test('sums only the open entries, each rounded to cents', async () => {
  const client = addClient(dependencies, {}, { priceCents: 4015 });
  addEntry(dependencies, client);
  addInvoice(dependencies, client);
  addEntry(dependencies, client, { quantityHundredths: 150 });
  addEntry(dependencies, client, { quantityHundredths: 150 });

  await renderApp({ dependencies, url: '/clients' });

  expect(screen.getByRole('button', { name: /^Studio.*€ 120,46, Open$/ })).toBeOnTheScreen();
});

test('searches a long list regardless of case and accents', async () => {
  addClient(dependencies, { name: 'Café De Zwaan' });
  for (let index = 0; index < 8; index += 1) addClient(dependencies, { name: `Klant ${index}` });
  await renderApp({ dependencies, url: '/clients' });

  await fillFields({ Zoeken: 'cafe' });

  expect(screen.getByText('Café De Zwaan')).toBeOnTheScreen();
  expect(screen.queryByText('Klant 0')).toBeNull();
});

test('opens the editor beside the list on a tablet', async () => {
  addClient(dependencies);
  await renderApp({ dependencies, url: '/clients', windowWidth: TABLET_WIDTH });

  await pressButton(/^Studio Noorderlicht/);

  expect(screen).toHavePathname('/clients');
  expect(screen.getByLabelText('Naam')).toHaveDisplayValue('Studio Noorderlicht');
});

test('archives a client with entries, and offers no deletion', async () => {
  addEntry(dependencies, addClient(dependencies));
  await renderApp({ dependencies, url: '/clients' });
  await pressButton(/^Studio Noorderlicht/);
  expect(screen.queryByText('Klant verwijderen')).toBeNull();

  await pressButton('Klant archiveren');
  await pressButton('Toch archiveren');

  expect(screen).toHavePathname('/clients');
  expect(screen.getByRole('heading', { name: 'Gearchiveerd' })).toBeOnTheScreen();
});

test('unarchives a client', async () => {
  addClient(dependencies, { archived: true });
  await renderApp({ dependencies, url: '/clients' });

  await pressButton(/^Studio Noorderlicht/);
  await pressButton('Terugzetten');

  expect(listClients(dependencies.database)[0]?.archived).toBe(false);
});

test('deletes an unused client after a question', async () => {
  addClient(dependencies);
  await renderApp({ dependencies, url: '/clients' });

  await pressButton(/^Studio Noorderlicht/);
  await pressButton('Klant verwijderen');
  await pressButton('Verwijderen');

  expect(screen.getByText('Nog geen klanten')).toBeOnTheScreen();
});
