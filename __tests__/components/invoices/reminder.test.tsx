import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/__tests__/support/render-app';
import { createSentInvoice } from '@/__tests__/support/sent-invoice';
import { fillFields, pressButton } from '@/__tests__/support/user-events';
import { getInvoice } from '@/db/invoices';
import { updateRecord } from '@/services/save-records';

function createOverdueInvoice() {
  return createSentInvoice({ invoiceDate: '2026-02-13' });
}

async function openReminder(sent: Awaited<ReturnType<typeof createSentInvoice>>) {
  await renderApp(sent);
  await pressButton('Herinnering sturen');
}

test('an invoice that is not overdue offers no reminder', async () => {
  await renderApp(await createSentInvoice());

  expect(screen.queryByRole('button', { name: 'Herinnering sturen' })).toBeNull();
});

test('the text names the invoice, the amount and the IBAN', async () => {
  await openReminder(await createOverdueInvoice());

  expect(screen.getByLabelText('Bericht')).toHaveDisplayValue(
    /2026-0001 van 13-02-2026[^]*€\s774,40[^]*NL91\sABNA\s0417\s1643\s00/,
  );
});

test('opens the mail app with the edited text and the PDF', async () => {
  const sent = await createOverdueInvoice();
  await openReminder(sent);
  await fillFields({ Bericht: 'Hoi Anna, denk je hier nog aan?' });

  await pressButton('Open in mail-app');

  expect(sent.dependencies.mailer.messages).toMatchObject([
    {
      subject: 'Betalingsherinnering factuur 2026-0001',
      body: 'Hoi Anna, denk je hier nog aan?',
      attachment: { name: 'Factuur 2026-0001 Studio Noorderlicht.pdf' },
    },
  ]);
});

test.each([
  ['nieuw@noorderlicht.example', 'nieuw@noorderlicht.example'],
  ['', 'facturen@noorderlicht.example'],
])("a client whose address is now '%s' is mailed at %s", async (email, expectedRecipient) => {
  const sent = await createOverdueInvoice();
  updateRecord(sent.dependencies, 'client', sent.client.id, { email });
  await openReminder(sent);

  await pressButton('Open in mail-app');

  expect(sent.dependencies.mailer.messages[0]?.recipient).toBe(expectedRecipient);
});

test('the invoice shows when it was last reminded', async () => {
  await openReminder(await createOverdueInvoice());

  await pressButton('Open in mail-app');

  expect(screen.getByText(/Laatst herinnerd op 10-03-2026/)).toBeOnTheScreen();
});

test('a cancelled mail records no reminder', async () => {
  const sent = await createOverdueInvoice();
  sent.dependencies.mailer.result = 'cancelled';
  await openReminder(sent);

  await pressButton('Open in mail-app');

  expect(getInvoice(sent.dependencies.database, sent.invoice.id)?.remindedAt).toBeNull();
  expect(screen.getByLabelText('Bericht')).toBeOnTheScreen();
});

test.each([
  ['Ja, verstuurd', expect.any(String)],
  ['Nog niet', null],
])("when the system reports no result, the answer '%s' decides", async (answer, expected) => {
  const sent = await createOverdueInvoice();
  sent.dependencies.mailer.result = 'unknown';
  await openReminder(sent);
  await pressButton('Open in mail-app');

  await pressButton(answer);

  expect(getInvoice(sent.dependencies.database, sent.invoice.id)?.remindedAt).toEqual(expected);
});

test('without a mail app, shares the PDF and copies the text', async () => {
  const sent = await createOverdueInvoice();
  sent.dependencies.mailer.hasAccount = false;
  await openReminder(sent);

  await pressButton('Kopieer tekst en deel PDF');

  expect(sent.dependencies.shareSheet.sharedFiles).toHaveLength(1);
  expect(sent.dependencies.clipboard.text).toContain('factuur 2026-0001');
});
