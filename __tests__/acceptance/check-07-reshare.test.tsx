import { act } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addEntry, addProfile } from '@/__tests__/support/factories';
import { previewAndSend } from '@/__tests__/support/invoice-editor';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';
import { updateRecord } from '@/services/save-records';

async function sendFromUren() {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client);
  await renderApp({ dependencies });
  await pressButton('Factureer');
  await previewAndSend();
  return { dependencies, client };
}

test('"Opnieuw delen" shares an identical PDF', async () => {
  const { dependencies } = await sendFromUren();

  await pressButton('Opnieuw delen');

  const [original, copy] = dependencies.printer.printedDocuments;
  expect(original?.html).toMatch(/2026-0001.*774,40/s);
  expect(copy).toEqual(original);
  expect(dependencies.shareSheet.sharedFiles).toHaveLength(2);
});

test('edits to the profile, client and template leave the reshared PDF unchanged', async () => {
  const { dependencies, client } = await sendFromUren();
  act(() => {
    addProfile(dependencies, { tradeName: 'Andere Naam', vatStatus: 'smallBusiness' });
    updateRecord(dependencies, 'client', client.id, { name: 'Studio Zuid', city: 'Breda' });
    updateRecord(dependencies, 'template', client.defaultTemplateId!, {
      name: 'Advies',
      priceCents: 1,
    });
  });

  await pressButton('Opnieuw delen');

  const [original, copy] = dependencies.printer.printedDocuments;
  expect(copy?.html).toContain('Van Dalen Advies');
  expect(copy).toEqual(original);
});
