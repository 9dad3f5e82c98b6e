import { act, fireEvent, screen, testRouter } from 'expo-router/testing-library';

import { createBackupText, createTextFile } from '@/__tests__/support/backup';
import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addInvoice, addProfile } from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { pressButtonAndRunTask } from '@/__tests__/support/user-events';
import { listClients } from '@/db/clients';

let backupText: string;

beforeAll(async () => {
  const source = await createTestDependencies();
  addProfile(source);
  addInvoice(source, addClient(source));
  backupText = await createBackupText(source);
});

async function renderBackupScreen(pickedText = backupText) {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  dependencies.filePicker.result = createTextFile(pickedText);
  await renderApp({ dependencies, url: '/backup' });
  return dependencies;
}

test('shares a backup and shows its date', async () => {
  const { shareSheet } = await renderBackupScreen();

  await pressButtonAndRunTask('Back-up maken');

  expect(shareSheet.sharedFiles).toHaveLength(1);
  expect(screen.getByLabelText('Laatste back-up, 10-03-2026, Vandaag om 10:00')).toBeOnTheScreen();
});

test('shows an error when the backup cannot be written', async () => {
  const { files } = await renderBackupScreen();
  jest.spyOn(files, 'createExport').mockImplementation(() => {
    throw new Error('disk full');
  });

  await pressButtonAndRunTask('Back-up maken');

  expect(screen.getByText('De back-up is niet gemaakt')).toBeOnTheScreen();
});

test('shows the contents of a backup before it changes anything', async () => {
  const { database } = await renderBackupScreen();

  await pressButtonAndRunTask('Back-up terugzetten');

  expect(screen.getByLabelText('Facturen, 1')).toBeOnTheScreen();
  expect(listClients(database)).toEqual([]);
});

test('restores after confirmation', async () => {
  const { database } = await renderBackupScreen();

  await pressButtonAndRunTask('Back-up terugzetten');
  await pressButtonAndRunTask('Terugzetten');

  expect(screen.getByText('De back-up is teruggezet')).toBeOnTheScreen();
  expect(listClients(database)).toMatchObject([{ name: 'Studio Noorderlicht' }]);
});

test('shows progress while it restores', async () => {
  await renderBackupScreen();
  await pressButtonAndRunTask('Back-up terugzetten');

  fireEvent.press(screen.getByRole('button', { name: 'Terugzetten' }));

  expect(screen.getByRole('progressbar', { name: 'Bezig met terugzetten…' })).toBeOnTheScreen();
  await advanceTimers(100);
});

test('cancelling a restore changes nothing and shows a message', async () => {
  const { database } = await renderBackupScreen();
  await pressButtonAndRunTask('Back-up terugzetten');

  fireEvent.press(screen.getByRole('button', { name: 'Terugzetten' }));
  await pressButtonAndRunTask('Annuleren');

  expect(screen.getByText('Terugzetten gestopt. Er is niets veranderd.')).toBeOnTheScreen();
  expect(listClients(database)).toEqual([]);
});

test('a quick action waits until the restore has ended', async () => {
  const { quickActions } = await renderBackupScreen();
  await pressButtonAndRunTask('Back-up terugzetten');

  fireEvent.press(screen.getByRole('button', { name: 'Terugzetten' }));
  act(() => quickActions.triggerAction('newEntry'));

  expect(screen).toHavePathname('/backup');
  await advanceTimers(100);
  expect(screen).toHavePathname('/entry/new');
});

test('restoring on a new device leads to Uren', async () => {
  const dependencies = await createTestDependencies();
  dependencies.filePicker.result = createTextFile(backupText);
  await renderApp({ dependencies });
  testRouter.push('/backup');

  await pressButtonAndRunTask('Back-up terugzetten');
  await pressButtonAndRunTask('Terugzetten');

  expect(screen).toHavePathname('/');
});

test('warns of an invoice number that the device has too', async () => {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  addInvoice(dependencies, addClient(dependencies));
  dependencies.filePicker.result = createTextFile(backupText);
  await renderApp({ dependencies, url: '/backup' });

  await pressButtonAndRunTask('Back-up terugzetten');

  expect(screen.getByText(/andere factuur met nummer 2026-0001/)).toBeOnTheScreen();
});

test.each<[string, (text: string) => string]>([
  ['Dit is geen back-up van Notuur', () => 'boodschappen\n'],
  ['Deze back-up is niet compleet', (text) => text.slice(0, -40)],
  ['Deze back-up is beschadigd', (text) => text.replace('Groningen', 'Gronlngen')],
  [
    'Deze back-up komt uit een nieuwere versie',
    (text) => text.replace('"version":1', '"version":9'),
  ],
])('refuses a file with "%s"', async (expectedTitle, corruptText) => {
  await renderBackupScreen(corruptText(backupText));

  await pressButtonAndRunTask('Back-up terugzetten');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
