import { fireEvent, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { addEntry } from '@/__tests__/support/factories';
import { addManualLine, getPreviewText, getTotalLabel } from '@/__tests__/support/invoice-editor';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton, pressRadio } from '@/__tests__/support/user-events';
import { updateRecord } from '@/services/save-records';

async function renderEditor(clientFields = {}) {
  const { dependencies, client } = await createBusiness();
  updateRecord(dependencies, 'client', client.id, clientFields);
  addEntry(dependencies, client);
  await renderApp({ dependencies, url: '/invoice/new' });
}

test('a discount needs no minus sign', async () => {
  await renderEditor();

  await pressButton('Regel toevoegen');
  await pressRadio('Korting');
  fireEvent.changeText(screen.getByLabelText('Omschrijving'), 'Vaste klant');
  fireEvent.changeText(screen.getByLabelText('Prijs per stuk'), '40');
  await pressButton('Toevoegen');

  expect(getTotalLabel()).toMatch('€ 726,00');
});

test('a price with a minus sign reopens as a discount', async () => {
  await renderEditor();
  await addManualLine({ title: 'Vaste klant', price: '-25' });

  await pressButton(/^Vaste klant.*−€ 25,00/);

  expect(screen.getByRole('radio', { name: 'Korting' })).toBeChecked();
});

test('an invalid price is refused at its field', async () => {
  await renderEditor();

  await addManualLine({ title: 'Boek', price: '1,234' });

  expect(screen.getByText(/maximaal 2 decimalen/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Boek')).toBeOnTheScreen();
});

test('editing a line replaces it', async () => {
  await renderEditor();
  await addManualLine({ title: 'Boek', price: '20' });

  await pressButton(/^Boek/);
  fireEvent.changeText(screen.getByLabelText('Aantal'), '3');
  await pressButton('Klaar');

  expect(screen.getByRole('button', { name: /^Boek/ })).toHaveAccessibleName(/3 stuks, € 60,00/);
});

test('a removed line can be restored', async () => {
  await renderEditor();
  await addManualLine({ title: 'Boek', price: '20' });
  await pressButton(/^Boek/);
  await pressButton('Regel verwijderen');
  expect(screen.queryByText('Boek')).toBeNull();

  await pressButton('Ongedaan maken');

  expect(screen.getByText('Boek')).toBeOnTheScreen();
});

test('the chosen reason for 0% and the reverse-charged rate reach the document', async () => {
  await renderEditor({ vatId: 'NL004495445B01' });
  await addManualLine({ title: 'Montage', price: '100', vatRate: 0 });

  await pressButton('Reden voor 0%, Nultarief');
  await pressRadio(/^Btw verlegd/);
  await pressButton('Verlegd tarief, 21%');
  await pressRadio(/^9%/);
  await pressButton('Voorbeeld');

  expect(getPreviewText()).toMatch(/btw verlegd.*9%/i);
});

test('the KOR as a reason is refused beside a line with VAT', async () => {
  await renderEditor();
  await addManualLine({ title: 'Montage', price: '100', vatRate: 0 });

  await pressButton(/^Reden voor 0%/);
  await pressRadio(/^Kleineondernemersregeling/);

  expect(screen.getByText(/^Onder de KOR reken je geen btw/)).toBeOnTheScreen();
});

test('the reference and the note reach the document', async () => {
  await renderEditor();

  await pressButton(/^Referentie/);
  fireEvent.changeText(screen.getByLabelText('Referentie'), ' PO-77 ');
  fireEvent.changeText(screen.getByLabelText('Opmerking'), 'Bedankt voor de opdracht');
  await pressButton('Klaar');
  await pressButton('Voorbeeld');

  expect(getPreviewText()).toMatch(/PO-77.*Bedankt voor de opdracht/);
});

test('an invoice of manual lines only stops asking for a line', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies, url: '/invoice/new' });

  await addManualLine({ title: 'Logo', price: '400' });

  expect(screen.queryByText('Geen open uren')).toBeNull();
});

test('a line for a business abroad without templates starts at 0%', async () => {
  const { dependencies, client } = await createBusiness();
  const abroad = { country: 'BE', vatId: 'BE0123456749', defaultTemplateId: null } as const;
  updateRecord(dependencies, 'client', client.id, abroad);
  await renderApp({ dependencies, url: '/invoice/new' });

  await addManualLine({ title: 'Logo', price: '400' });

  expect(getTotalLabel()).toBe('Totaal, € 400,00, zonder btw');
});

test.each([
  ['', 'Korting'],
  ['Vaste klant', 'Vaste klant'],
])('choosing a discount turns the description "%s" into "%s"', async (title, expected) => {
  await renderEditor();
  await pressButton('Regel toevoegen');
  fireEvent.changeText(screen.getByLabelText('Omschrijving'), title);

  await pressRadio('Korting');

  expect(screen.getByLabelText('Omschrijving')).toHaveDisplayValue(expected);
});

test.each([
  ['remembered as exempt', { isVatExempt: true }],
  ['abroad', { country: 'BE', vatId: 'BE0123456749' }],
])('VAT for a client %s is removed with one tap', async (_name, clientFields) => {
  await renderEditor(clientFields);
  await addManualLine({ title: 'Boek', price: '20' });

  await pressButton('Zet alle regels op 0%');

  expect(getTotalLabel()).toBe('Totaal, € 660,00, zonder btw');
});

test('VAT for an ordinary client gets no notice', async () => {
  await renderEditor();

  expect(screen.queryByText('Zet alle regels op 0%')).toBeNull();
});
