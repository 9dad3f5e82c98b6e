import { act, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addConcept, addEntry, addInvoice } from '@/__tests__/support/factories';
import { addManualLine, getPreviewText, previewAndSend } from '@/__tests__/support/invoice-editor';
import { advanceTimers, renderApp, TABLET_WIDTH } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';
import { listConcepts } from '@/db/concepts';
import { getLastSequence } from '@/db/counters';
import { getEntryStatus } from '@/db/entries';
import { toDraft } from '@/domain/invoice/draft-edits';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { sendInvoice } from '@/services/invoices/send-invoice';

async function createBusinessWithEntry() {
  const { dependencies, client } = await createBusiness();
  const entry = addEntry(dependencies, client, { date: '2026-03-02' });
  return { dependencies, client, entry };
}

test('an untouched invoice closes without a question and stores nothing', async () => {
  const { dependencies } = await createBusinessWithEntry();
  await renderApp({ dependencies, url: '/invoice/new' });

  await pressButton('Sluiten');

  expect(screen).toHavePathname('/');
  expect(listConcepts(dependencies.database)).toEqual([]);
});

test('saving a concept reserves its entries but no number', async () => {
  const { dependencies, entry } = await createBusinessWithEntry();
  await renderApp({ dependencies, url: '/invoice/new' });

  await pressButton('Opslaan als concept');

  expect(getEntryStatus(dependencies.database, entry.id)).toBe('concept');
  expect(getLastSequence(dependencies.database, 2026)).toBe(0);
});

test('leaving with changes offers to save a concept', async () => {
  const { dependencies } = await createBusinessWithEntry();
  await renderApp({ dependencies, url: '/invoice/new' });
  await addManualLine({ title: 'Boek', price: '20' });

  await pressButton('Sluiten');
  await pressButton('Opslaan als concept');

  expect(screen).toHavePathname('/');
  expect(listConcepts(dependencies.database)).toMatchObject([{ manualLines: [{ title: 'Boek' }] }]);
});

test('a failed save keeps the editor and its changes', async () => {
  const { dependencies } = await createBusinessWithEntry();
  await renderApp({ dependencies, url: '/invoice/new' });
  await addManualLine({ title: 'Boek', price: '20' });
  dependencies.database.run('pragma query_only = on');

  await pressButton('Opslaan als concept');

  expect(screen.getByText(/^Opslaan is niet gelukt/)).toBeOnTheScreen();
  expect(screen.getByText('Boek')).toBeOnTheScreen();
});

test('deleting a concept reopens its entries', async () => {
  const { dependencies, client, entry } = await createBusinessWithEntry();
  await renderApp({ dependencies, url: `/concept/${addConcept(dependencies, client).id}` });

  await pressButton('Concept verwijderen');
  await pressButton('Verwijderen');

  expect(screen).toHavePathname('/');
  expect(getEntryStatus(dependencies.database, entry.id)).toBe('open');
});

test('a reopened concept lists later entries deselected', async () => {
  const { dependencies, client } = await createBusinessWithEntry();
  const concept = addConcept(dependencies, client);
  addEntry(dependencies, client, { date: '2026-03-09' });

  await renderApp({ dependencies, url: `/concept/${concept.id}` });

  expect(screen.getByRole('checkbox', { name: /02-03-2026/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /09-03-2026/ })).not.toBeChecked();
});

test('a concept with a past date offers today, with the same term', async () => {
  const { dependencies, client } = await createBusinessWithEntry();
  const dates = { invoiceDate: '2026-03-02', dueDate: '2026-03-09' };
  await renderApp({ dependencies, url: `/concept/${addConcept(dependencies, client, dates).id}` });

  await pressButton('Zet op vandaag');

  expect(screen.getByLabelText('Factuurdatum, 10-03-2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Vervaldatum, 17-03-2026')).toBeOnTheScreen();
});

test('a concept reports an entry that was billed meanwhile', async () => {
  const { dependencies, client } = await createBusinessWithEntry();
  const concept = addConcept(dependencies, client);
  addInvoice(dependencies, client, { entries: concept.entries });

  await renderApp({ dependencies, url: `/concept/${concept.id}` });

  expect(screen.getByText(/^1 regel is intussen gefactureerd/)).toBeOnTheScreen();
});

test('a concept whose number is taken gets the next one after confirmation', async () => {
  const { dependencies, client } = await createBusinessWithEntry();
  const concept = addConcept(dependencies, client, { sequence: 7 });
  addInvoice(dependencies, client, { sequence: 7 });
  await renderApp({ dependencies, url: `/concept/${concept.id}` });

  await pressButton('Voorbeeld');
  await pressButton('Gebruik 2026-0008');

  expect(getPreviewText()).toContain('2026-0008');
});

test('a new invoice leads to the concept that reserves the client’s entries', async () => {
  const { dependencies, client } = await createBusinessWithEntry();
  const concept = addConcept(dependencies, client);
  await renderApp({ dependencies, url: '/invoice/new' });

  await pressButton('Concept openen');

  expect(screen).toHavePathname(`/concept/${concept.id}`);
});

test('an unknown concept is not found', async () => {
  const { dependencies } = await createBusiness();

  await renderApp({ dependencies, url: '/concept/unknown' });

  expect(screen.getByText('Niet gevonden')).toBeOnTheScreen();
});

test('the id of a sent invoice leads to the invoice', async () => {
  const { dependencies, client } = await createBusinessWithEntry();
  const invoice = addInvoice(dependencies, client);

  await renderApp({ dependencies, url: `/concept/${invoice.id}` });

  expect(screen).toHavePathname(`/invoice/${invoice.id}`);
});

test('a concept that is sent elsewhere during its preview leads to the invoice', async () => {
  const { dependencies, client } = await createBusinessWithEntry();
  const { database, clock, createId } = dependencies;
  const concept = addConcept(dependencies, client);
  const draft = toDraft(concept);
  const previewedContent = prepareInvoice(database, draft, clock.getNow())!.content;
  const request = { invoiceId: createId(), conceptId: concept.id, draft, previewedContent };
  await renderApp({ dependencies, url: `/concept/${concept.id}` });
  await pressButton('Voorbeeld');

  act(() => void sendInvoice(dependencies, request));
  await advanceTimers();

  expect(screen).toHavePathname(`/invoice/${request.invoiceId}`);
  expect(screen.getByText('Deze factuur is al verstuurd.')).toBeOnTheScreen();
});

test('on a tablet, a sent concept’s pane shows the invoice', async () => {
  const { dependencies, client } = await createBusinessWithEntry();
  addConcept(dependencies, client);
  await renderApp({ dependencies, url: '/invoices', windowWidth: TABLET_WIDTH });
  await pressButton(/Studio Noorderlicht.*Concept/);
  await addManualLine({ title: 'Boek', price: '20' });

  await previewAndSend();

  expect(screen).toHavePathname('/invoices');
  expect(screen.getByRole('button', { name: 'Opnieuw delen' })).toBeOnTheScreen();
});
