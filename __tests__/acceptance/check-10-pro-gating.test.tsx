import { screen } from 'expo-router/testing-library';

import { addClient, addEntry } from '@/__tests__/support/factories';
import { previewAndSend } from '@/__tests__/support/invoice-editor';
import { createDevice } from '@/__tests__/support/pro';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';
import { SAMPLE_LOGO } from '@/dev/sample-data/records';
import { saveLogo } from '@/services/pro/logo';

test('the logo setting shows a free user the upgrade prompt', async () => {
  await renderApp({ dependencies: await createDevice(), url: '/more' });

  await pressButton(/^Logo, /);

  expect(screen.getByRole('button', { name: 'Neem Pro' })).toBeOnTheScreen();
});

test.each([
  ['notPurchased', false],
  ['lapsed', false],
  ['active', true],
] as const)('with the store in state %s, a logo on the PDF is %s', async (state, isExpected) => {
  const dependencies = await createDevice(state);
  saveLogo(dependencies, SAMPLE_LOGO);
  addEntry(dependencies, addClient(dependencies));
  await renderApp({ dependencies });

  await pressButton('Factureer');
  await previewAndSend();

  expect(dependencies.printer.printedDocuments[0]?.html.includes(SAMPLE_LOGO.base64)).toBe(
    isExpected,
  );
});
