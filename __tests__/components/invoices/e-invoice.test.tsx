import { screen } from 'expo-router/testing-library';
import { strFromU8 } from 'fflate';

import { renderApp } from '@/__tests__/support/render-app';
import { createSentInvoice } from '@/__tests__/support/sent-invoice';
import { fillFields, pressButton } from '@/__tests__/support/user-events';

const SHARE_UBL = 'Deel als e-factuur (UBL)';

test('shares the invoice as UBL', async () => {
  const { dependencies, url } = await createSentInvoice();
  await renderApp({ dependencies, url });

  await pressButton(SHARE_UBL);

  expect(dependencies.shareSheet.sharedFiles).toMatchObject([
    { name: 'Factuur 2026-0001 Studio Noorderlicht.xml', mimeType: 'application/xml' },
  ]);
});

test('names a missing field in Dutch and shares nothing', async () => {
  const { dependencies, url } = await createSentInvoice({}, { kvk: '' });
  await renderApp({ dependencies, url });

  await pressButton(SHARE_UBL);

  expect(screen.getByText(/het KvK-nummer van de klant/)).toBeOnTheScreen();
  expect(dependencies.shareSheet.sharedFiles).toEqual([]);
});

test('uses a KvK number that was filled in after sending', async () => {
  const { dependencies, url } = await createSentInvoice({}, { kvk: '' });
  await renderApp({ dependencies, url });
  await pressButton(SHARE_UBL);
  await pressButton('Invullen');
  await fillFields({ 'KvK-nummer': '11223344' });
  await pressButton('Opslaan');

  await pressButton(SHARE_UBL);

  const [file] = dependencies.shareSheet.sharedFiles;
  expect(strFromU8(await dependencies.files.readBytes(file!))).toContain('11223344');
});
