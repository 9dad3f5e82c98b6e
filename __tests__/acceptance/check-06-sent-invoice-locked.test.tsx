import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/__tests__/support/render-app';
import { createSentInvoice } from '@/__tests__/support/sent-invoice';
import { pressButton } from '@/__tests__/support/user-events';

test('editing a sent invoice is blocked, and the credit note is offered', async () => {
  const { dependencies, url } = await createSentInvoice();
  await renderApp({ dependencies, url: '/invoices' });
  await pressButton(/2026-0001/);

  await pressButton('Bewerken');

  expect(screen.getByText('Een verstuurde factuur staat vast')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Creditnota maken' })).toBeOnTheScreen();
  expect(screen).toHavePathname(url);
});

test('the offer leads to a preview of the credit note', async () => {
  const { dependencies, url } = await createSentInvoice();
  await renderApp({ dependencies, url });
  await pressButton('Bewerken');

  await pressButton('Creditnota maken');

  expect(screen.getByTestId('document-view').props.html).toContain('Crediteert factuur 2026-0001');
});
