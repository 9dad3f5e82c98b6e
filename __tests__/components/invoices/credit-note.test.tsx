import { screen } from 'expo-router/testing-library';

import { addInvoice } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { createSentInvoice } from '@/__tests__/support/sent-invoice';
import { pressButton } from '@/__tests__/support/user-events';
import { listConcepts } from '@/db/concepts';
import { getEntryStatus } from '@/db/entries';
import { listCreditNotes } from '@/db/invoices';
import { createCreditNote } from '@/services/invoices/credit-invoice';

const mockSyncBeforeSend = jest.fn(async () => {});
jest.mock('@/hooks/sync/use-sync-before-send', () => ({
  useSyncBeforeSend: () => mockSyncBeforeSend,
}));

async function openPreview() {
  const sent = await createSentInvoice();
  await renderApp(sent);
  await pressButton('Creditnota');
  return sent;
}

async function openCreditedInvoice() {
  const sent = await createSentInvoice();
  const creditNoteId = createCreditNote(sent.dependencies, sent.invoice.id);
  await renderApp(sent);
  return { ...sent, creditNoteId };
}

describe('the preview', () => {
  test('issues nothing by itself', async () => {
    const { dependencies, invoice } = await openPreview();

    expect(screen.getByText('−€ 774,40')).toBeOnTheScreen();
    expect(listCreditNotes(dependencies.database, invoice.id)).toEqual([]);
  });

  test('refuses a credit note after the highest sequence', async () => {
    await renderApp(await createSentInvoice({ sequence: 999_999 }));

    await pressButton('Creditnota');

    expect(screen.getByText('Er is geen volgend nummer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Verstuur creditnota' })).toBeNull();
  });

  test('shares the credit note and returns to the credited invoice', async () => {
    const { dependencies } = await openPreview();

    await pressButton('Verstuur creditnota');

    expect(dependencies.shareSheet.sharedFiles.map((file) => file.name)).toEqual([
      'Creditnota 2026-0002 Studio Noorderlicht.pdf',
    ]);
    expect(screen.getByText('Gecrediteerd')).toBeOnTheScreen();
  });

  test('shows a number that changed during the sync before it is issued', async () => {
    const { dependencies, client, invoice } = await openPreview();
    mockSyncBeforeSend.mockImplementationOnce(async () => void addInvoice(dependencies, client));

    await pressButton('Verstuur creditnota');

    expect(screen.getByText(/Dit wordt nu creditnota 2026-0003/)).toBeOnTheScreen();
    expect(listCreditNotes(dependencies.database, invoice.id)).toEqual([]);
  });

  test('issues the credit note after midnight, once the new date was shown', async () => {
    const { dependencies, invoice } = await openPreview();
    dependencies.clock.setNow('2026-03-11T08:00:00Z');
    await pressButton('Verstuur creditnota');

    await pressButton('Verstuur creditnota');

    expect(listCreditNotes(dependencies.database, invoice.id)).toMatchObject([
      { invoiceDate: '2026-03-11' },
    ]);
  });

  test('shows a refusal when another device credited the invoice first', async () => {
    const { dependencies, invoice } = await openPreview();
    mockSyncBeforeSend.mockImplementationOnce(
      async () => void createCreditNote(dependencies, invoice.id),
    );

    await pressButton('Verstuur creditnota');

    expect(screen.getByText('Al gecrediteerd')).toBeOnTheScreen();
    expect(dependencies.shareSheet.sharedFiles).toEqual([]);
  });
});

describe('a credited invoice', () => {
  test('leads to its credit note, which leads back', async () => {
    const { url } = await openCreditedInvoice();

    await pressButton(/^Creditnota 2026-0002/);
    await pressButton(/^Factuur 2026-0001/);

    expect(screen).toHavePathname(url);
  });

  test('has a credit note that can be neither credited nor paid', async () => {
    await openCreditedInvoice();

    await pressButton(/^Creditnota 2026-0002/);

    expect(screen.queryByRole('button', { name: 'Creditnota' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Markeer betaald' })).toBeNull();
  });

  test('is billed again as a concept', async () => {
    const { dependencies } = await openCreditedInvoice();
    await pressButton('Opnieuw factureren');

    await pressButton('Maak concept');

    const [concept] = listConcepts(dependencies.database);
    expect(screen).toHavePathname(`/concept/${concept?.id}`);
  });

  test('is billed again without a question when it has no entries', async () => {
    const line = { id: 'line', date: '2026-03-10', title: 'Logo', unit: 'piece' } as const;
    const sent = await createSentInvoice({
      entries: [],
      manualLines: [{ ...line, quantityHundredths: 100, priceCents: 40_000, vatRate: 21 }],
    });
    createCreditNote(sent.dependencies, sent.invoice.id);
    await renderApp(sent);

    await pressButton('Opnieuw factureren');

    expect(listConcepts(sent.dependencies.database)).toHaveLength(1);
  });

  test('keeps its entries when billing again is cancelled', async () => {
    const { dependencies, entry } = await openCreditedInvoice();
    await pressButton('Opnieuw factureren');

    await pressButton('Annuleren');

    expect(getEntryStatus(dependencies.database, entry.id)).toBe('invoiced');
  });
});
