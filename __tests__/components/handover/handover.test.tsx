import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addInvoice, addProfile } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButtonAndRunTask } from '@/__tests__/support/user-events';
import type { Client } from '@/types/records';

async function renderHandover(clientFields: Partial<Client> = {}) {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  addInvoice(dependencies, addClient(dependencies, clientFields));
  addEntry(dependencies, null, { date: '2024-05-01' });
  await renderApp({ dependencies, url: '/handover' });
  return dependencies;
}

test('shares the ZIP of the chosen quarter', async () => {
  const { shareSheet } = await renderHandover();

  fireEvent.press(screen.getByRole('radio', { name: 'Q1' }));
  await pressButtonAndRunTask('Zipbestand delen');

  expect(shareSheet.sharedFiles).toMatchObject([{ name: 'Administratie 2026 Q1.zip' }]);
});

test('offers a year that has only hours', async () => {
  await renderHandover();

  await pressButtonAndRunTask('2024');

  expect(screen.getByText('1 urenregel')).toBeOnTheScreen();
});

test('offers no ZIP for an empty period', async () => {
  await renderHandover();

  fireEvent.press(screen.getByRole('radio', { name: 'Q4' }));

  expect(screen.getByText('Niets in deze periode')).toBeOnTheScreen();
  expect(screen.queryByText('Zipbestand delen')).toBeNull();
});

test('names a missing e-invoice before sharing', async () => {
  const { shareSheet } = await renderHandover({ kvk: '' });

  await pressButtonAndRunTask('Zipbestand delen');
  expect(screen.getByText(/ontbreekt het KvK-nummer van de klant/)).toBeOnTheScreen();
  expect(shareSheet.sharedFiles).toEqual([]);

  await pressButtonAndRunTask('Toch delen');
  expect(shareSheet.sharedFiles).toHaveLength(1);
});

test('cancelling shares nothing and leaves no file', async () => {
  const { shareSheet, files } = await renderHandover();

  fireEvent.press(screen.getByRole('button', { name: 'Zipbestand delen' }));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await pressButtonAndRunTask('Annuleren');

  expect(shareSheet.sharedFiles).toEqual([]);
  expect(files.listFileNames()).toEqual([]);
});

test('shows an error when printing fails', async () => {
  const { printer } = await renderHandover();
  jest.spyOn(printer, 'printToPdf').mockRejectedValueOnce(new Error('disk full'));

  await pressButtonAndRunTask('Zipbestand delen');

  expect(screen.getByText('Het zipbestand is niet gedeeld')).toBeOnTheScreen();
});
