import { fireEvent, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { previewAndSend } from '@/__tests__/support/invoice-editor';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';

test('without a network or an account, hours are recorded and invoiced', async () => {
  const { dependencies } = await createBusiness();
  dependencies.network.setOnline(false);
  await renderApp({ dependencies });

  fireEvent.press(screen.getByText('Uren schrijven'));
  fireEvent.changeText(screen.getByPlaceholderText('0'), '7,5');
  await pressButton('Opslaan');
  await pressButton('Factureer');
  await previewAndSend();

  expect(dependencies.printer.printedDocuments[0]?.html).toContain('726,00');
  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
});
