import { screen } from 'expo-router/testing-library';

import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addProfile } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { fillFields, pressButton, pressRadio } from '@/__tests__/support/user-events';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  addProfile(dependencies, { defaultRateCents: null });
});

async function openPicker() {
  await renderApp({ dependencies, url: '/entry/new' });
  await pressButton(/^Klant,/);
}

test('selects a first client that was added through it', async () => {
  await openPicker();

  await pressButton('Nieuwe klant');
  await fillFields({ Naam: 'Bureau Vonk', Uurtarief: '80' });
  await pressButton('Opslaan');

  expect(screen).toHavePathname('/entry/new');
  expect(screen.getByRole('button', { name: 'Klant, Bureau Vonk' })).toBeOnTheScreen();
});

test('selects another client', async () => {
  addClient(dependencies, { name: 'Atelier Schelde' });
  addClient(dependencies, { name: 'Bureau Vonk' });
  await openPicker();

  await pressRadio('Bureau Vonk');

  expect(screen.getByRole('button', { name: 'Klant, Bureau Vonk' })).toBeOnTheScreen();
});

test('does not offer an archived client', async () => {
  addClient(dependencies, { name: 'Atelier Schelde' });
  addClient(dependencies, { name: 'Bureau Vonk', archived: true });

  await openPicker();

  expect(screen.queryByRole('radio', { name: 'Bureau Vonk' })).toBeNull();
});
