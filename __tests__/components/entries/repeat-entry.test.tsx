import { fireEvent, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { listEntries, NIGHT_SHIFT } from '@/__tests__/support/entries';
import { addEntry, addInvoice } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';

async function repeatOnDays(...days: string[]) {
  await pressButton('Uren herhalen');
  await pressButton(/^Kies dagen voor/);
  for (const name of days) fireEvent.press(screen.getByRole('checkbox', { name }));
  await pressButton(/^Schrijf voor/);
}

async function renderNightShift() {
  const { dependencies, client } = await createBusiness({ now: '2027-03-12T10:00:00Z' });
  addEntry(dependencies, client, { ...NIGHT_SHIFT, date: '2027-03-01' });
  await renderApp({ dependencies });
  return dependencies;
}

test('repeats a recent entry for today in two taps', async () => {
  const dependencies = await renderNightShift();

  await pressButton('Uren herhalen');
  await pressButton(/^Herhaal vandaag: Studio Noorderlicht/);

  expect(listEntries(dependencies)[0]).toMatchObject({ ...NIGHT_SHIFT, date: '2027-03-12' });
});

test('repeats an invoiced entry in two taps, at the current price', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client, { date: '2026-02-02', priceCents: 7000 });
  addInvoice(dependencies, client);
  await renderApp({ dependencies });

  await pressButton(/Gefactureerd/);
  await pressButton('Herhaal vandaag');

  expect(screen.getByRole('button', { name: /€ 640,00, Open, 10-03-2026/ })).toBeOnTheScreen();
});

test('asks about the one chosen day with a clock change', async () => {
  const dependencies = await renderNightShift();

  await repeatOnDays('vr 26-03-2027', 'za 27-03-2027');
  await pressButton('8,00 uur gewerkt');

  expect(listEntries(dependencies).slice(0, 2)).toMatchObject([
    { date: '2027-03-27', quantityHundredths: 800 },
    { date: '2027-03-26', quantityHundredths: 900 },
  ]);
});

test('writes no day when that question is cancelled', async () => {
  const dependencies = await renderNightShift();

  await repeatOnDays('vr 26-03-2027', 'za 27-03-2027');
  await pressButton('Annuleren');

  expect(listEntries(dependencies)).toHaveLength(1);
});

test('undo removes every repetition', async () => {
  const dependencies = await renderNightShift();
  await repeatOnDays('ma 15-03-2027', 'di 16-03-2027');

  await pressButton('Ongedaan maken');

  expect(listEntries(dependencies)).toMatchObject([{ date: '2027-03-01' }]);
});

test('warns of a repetition that overlaps', async () => {
  await renderNightShift();

  await repeatOnDays('ma 01-03-2027, al geschreven');

  expect(screen.getByText(/overlapt met andere uren/)).toBeOnTheScreen();
});
