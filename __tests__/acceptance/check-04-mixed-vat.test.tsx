import { createBusiness } from '@/__tests__/support/business';
import { addManualLine, getPreviewText } from '@/__tests__/support/invoice-editor';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';

test('€ 100 at 21% and € 50 at 9% preview as € 21,00 and € 4,50 VAT, € 175,50 in total', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies, url: '/invoices' });
  await pressButton('Nieuwe factuur');
  await addManualLine({ title: 'Advies', price: '100', vatRate: 21 });
  await addManualLine({ title: 'Boek', price: '50', vatRate: 9 });

  await pressButton('Voorbeeld');

  expect(getPreviewText()).toMatch(/€ 21,00 .*€ 4,50 .*€ 175,50/);
});
