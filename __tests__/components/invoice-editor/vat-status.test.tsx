import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addConcept, addEntry } from '@/__tests__/support/factories';
import { addManualLine, getTotalLabel, previewAndSend } from '@/__tests__/support/invoice-editor';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { pressButton, pressRadio } from '@/__tests__/support/user-events';
import { getProfile } from '@/db/profile';
import { updateRecord } from '@/services/save-records';

const TOTAL_WITH_VAT = '€ 25.410,00, waarvan € 4.410,00 btw';

/** Opens an unsaved invoice of € 21.000 under the KOR. */
async function openLargeInvoice() {
  const { dependencies, client } = await createBusiness({
    profile: { vatStatus: 'smallBusiness' },
  });
  await renderApp({ dependencies, url: '/invoice/new' });
  await addManualLine({ title: 'Webshop', price: '21.000' });
  return { dependencies, client };
}

async function saveStandardStatus() {
  act(() => router.push('/profile'));
  await advanceTimers();
  await pressRadio(/^Ik reken btw/);
  await pressButton('Opslaan');
}

describe('choosing VAT at the KOR limit', () => {
  test('saves the standard status and sends nothing yet', async () => {
    const { dependencies } = await openLargeInvoice();
    await previewAndSend();

    await pressButton('Vanaf nu btw rekenen');

    expect(getProfile(dependencies.database)?.vatStatus).toBe('standard');
    expect(dependencies.shareSheet.sharedFiles).toEqual([]);
  });

  test('adds VAT to the previewed invoice', async () => {
    await openLargeInvoice();
    await previewAndSend();

    await pressButton('Vanaf nu btw rekenen');

    expect(screen.getByLabelText(`2026-0001, ${TOTAL_WITH_VAT}`)).toBeOnTheScreen();
  });

  test('adds VAT to a previewed concept', async () => {
    const { dependencies, client } = await createBusiness({
      profile: { vatStatus: 'smallBusiness' },
    });
    const line = { id: 'line', date: '2026-03-10', title: 'Webshop', unit: 'piece' } as const;
    const concept = addConcept(dependencies, client, {
      manualLines: [{ ...line, quantityHundredths: 100, priceCents: 2_100_000, vatRate: 0 }],
    });
    await renderApp({ dependencies, url: `/concept/${concept.id}` });
    await previewAndSend();

    await pressButton('Vanaf nu btw rekenen');

    expect(screen.getByLabelText(`2026-0001, ${TOTAL_WITH_VAT}`)).toBeOnTheScreen();
  });
});

describe('leaving the KOR in the profile', () => {
  test('adds VAT to the unsaved invoice beneath it', async () => {
    await openLargeInvoice();

    await saveStandardStatus();

    expect(getTotalLabel()).toBe(`Totaal, ${TOTAL_WITH_VAT}`);
  });

  test('keeps the unsaved invoice at 0% when re-rating is declined', async () => {
    const { dependencies, client } = await openLargeInvoice();
    act(() => updateRecord(dependencies, 'template', client.defaultTemplateId!, { vatRate: 0 }));
    await saveStandardStatus();

    await pressButton('Laat zo staan');

    expect(getTotalLabel()).toBe('Totaal, € 21.000,00, zonder btw');
  });
});

test('a change of VAT status is reported with the new total, and nothing else', async () => {
  const { dependencies, client } = await createBusiness({
    profile: { vatStatus: 'smallBusiness' },
  });
  addEntry(dependencies, client);
  await renderApp({ dependencies, url: '/invoice/new' });
  await pressButton('Voorbeeld');

  await saveStandardStatus();

  expect(
    screen.getByText(/^Je btw-status is aangepast. Het totaal is nu € 774,40. Controleer/),
  ).toBeOnTheScreen();
});
