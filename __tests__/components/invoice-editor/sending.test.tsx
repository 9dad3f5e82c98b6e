import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addEntry, addInvoice } from '@/__tests__/support/factories';
import { addManualLine, getPreviewText, previewAndSend } from '@/__tests__/support/invoice-editor';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';
import { getLastSequence } from '@/db/counters';
import { updateRecord } from '@/services/save-records';

async function renderEditor(profileFields = {}) {
  const { dependencies, client } = await createBusiness({ profile: profileFields });
  const entry = addEntry(dependencies, client);
  await renderApp({ dependencies, url: '/invoice/new' });
  return { dependencies, client, entry };
}

test('three taps from Uren open the share sheet', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client);
  await renderApp({ dependencies });

  await pressButton('Factureer');
  await pressButton('Voorbeeld');
  await pressButton('Verstuur');

  expect(dependencies.shareSheet.sharedFiles).toMatchObject([
    { name: 'Factuur 2026-0001 Studio Noorderlicht.pdf' },
  ]);
  expect(dependencies.haptics.successCount).toBe(1);
});

test('the sent invoice replaces the editor and the preview, without a question', async () => {
  await renderEditor();
  await addManualLine({ title: 'Boek', price: '20' });
  await previewAndSend();
  expect(screen.getByRole('button', { name: 'Opnieuw delen' })).toBeOnTheScreen();

  await pressButton('Terug');

  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test('a double tap sends and shares once', async () => {
  const { dependencies } = await renderEditor();
  await pressButton('Voorbeeld');
  const sendButton = screen.getByRole('button', { name: 'Verstuur' });

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await advanceTimers();

  expect(getLastSequence(dependencies.database, 2026)).toBe(1);
  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
});

test('a number that is taken during the tap is announced before anything is sent', async () => {
  const { dependencies, client } = await renderEditor();
  await pressButton('Voorbeeld');

  fireEvent.press(screen.getByRole('button', { name: 'Verstuur' }));
  act(() => void addInvoice(dependencies, client, { entries: [] }));
  await advanceTimers();

  expect(screen.getByText(/^Het nummer is nu 2026-0002/)).toBeOnTheScreen();
  expect(getPreviewText()).toContain('2026-0002');
  expect(dependencies.shareSheet.sharedFiles).toEqual([]);
});

test('a changed entry is announced with the new total, and then sent', async () => {
  const { dependencies, entry } = await renderEditor();
  await pressButton('Voorbeeld');
  act(() => updateRecord(dependencies, 'entry', entry.id, { quantityHundredths: 100 }));
  expect(screen.getByText(/Het totaal is nu € 96,80/)).toBeOnTheScreen();

  await pressButton('Verstuur');

  expect(dependencies.printer.printedDocuments[0]?.html).toContain('96,80');
});

test('a preview whose entries were all billed meanwhile cannot be sent', async () => {
  const { dependencies, client } = await renderEditor();
  await pressButton('Voorbeeld');

  act(() => void addInvoice(dependencies, client));

  expect(screen.getByText('Er staan geen regels meer op')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Verstuur' })).toBeNull();
});

test('a missing profile field is filled in without losing the draft', async () => {
  const { dependencies } = await renderEditor({ iban: '' });
  await addManualLine({ title: 'Boek', price: '20' });
  await previewAndSend();
  expect(screen).toHavePathnameWithParams('/profile?focus=iban');

  fireEvent.changeText(screen.getByLabelText('IBAN'), 'NL91ABNA0417164300');
  await pressButton('Opslaan');
  await pressButton('Verstuur');

  expect(dependencies.printer.printedDocuments[0]?.html).toContain('Boek');
});

test('a missing client field leads to that field', async () => {
  const { dependencies, client } = await renderEditor();
  act(() => updateRecord(dependencies, 'client', client.id, { city: '' }));

  await pressButton('Vul de klantgegevens aan');

  expect(screen).toHavePathnameWithParams(`/client/${client.id}?focus=city`);
});

test('the invoice that crosses the KOR limit is sent only after a question', async () => {
  const { dependencies } = await renderEditor({ vatStatus: 'smallBusiness' });
  await addManualLine({ title: 'Project', price: '19.500' });
  await previewAndSend();
  expect(screen.getByText(/omzet in 2026 op € 20.140,00/)).toBeOnTheScreen();
  expect(getLastSequence(dependencies.database, 2026)).toBe(0);

  await pressButton('Toch versturen');

  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
});

test('revenue of exactly the KOR limit needs no question', async () => {
  const { dependencies } = await renderEditor({ vatStatus: 'smallBusiness' });
  await addManualLine({ title: 'Project', price: '19.360' });

  await previewAndSend();

  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
});

test('a failed PDF leaves the invoice sent and shareable', async () => {
  const { dependencies } = await renderEditor();
  jest.spyOn(dependencies.printer, 'printToPdf').mockRejectedValueOnce(new Error('Disk full.'));
  await previewAndSend();
  expect(screen.getByText('Delen is niet gelukt')).toBeOnTheScreen();
  await pressButton('Later');

  await pressButton('Opnieuw delen');

  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
});

test('a failed write sends nothing and shows a message', async () => {
  const { dependencies } = await renderEditor();
  dependencies.database.run('pragma query_only = on');

  await previewAndSend();

  expect(screen.getByText(/^Versturen is niet gelukt/)).toBeOnTheScreen();
  expect(dependencies.shareSheet.sharedFiles).toEqual([]);
});

test('a preview that failed to load can be retried', async () => {
  const { dependencies } = await renderEditor();
  jest.spyOn(dependencies.printer, 'loadFonts').mockRejectedValueOnce(new Error('No font.'));
  await pressButton('Voorbeeld');

  await pressButton('Opnieuw proberen');

  expect(getPreviewText()).toContain('2026-0001');
});
