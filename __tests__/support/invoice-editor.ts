import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies } from './dependencies';
import { addClient, addProfile } from './factories';
import { advanceTimers } from './render-app';

/** A complete profile and one client at € 80 an hour, on 10-03-2026. */
export async function createBusiness(profileFields: Parameters<typeof addProfile>[1] = {}) {
  const dependencies = await createTestDependencies();
  addProfile(dependencies, profileFields);
  return { dependencies, client: addClient(dependencies) };
}

export async function pressRole(
  role: 'button' | 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

export async function pickDate(rowLabel: string, date: string) {
  await pressButton(new RegExp(`^${rowLabel},`));
  fireEvent(screen.getByTestId('date-time-picker'), 'change', date);
  await advanceTimers();
  // Only the inline picker has a button of its own.
  if (screen.queryByRole('button', { name: 'Klaar' })) await pressButton('Klaar');
}

export async function typeSequence(text: string) {
  await pressButton(/^Nummer,/);
  fireEvent.changeText(screen.getByLabelText('Volgnummer'), text);
  await pressButton('Klaar');
}

export async function addManualLine(line: { title: string; price: string; vatRate?: number }) {
  await pressButton('Regel toevoegen');
  fireEvent.changeText(screen.getByLabelText('Omschrijving'), line.title);
  fireEvent.changeText(screen.getByLabelText('Prijs per stuk'), line.price);
  if (line.vatRate !== undefined) {
    await pressButton(/^Btw, /);
    await pressRole('radio', new RegExp(`^${line.vatRate}%`));
  }
  await pressButton('Toevoegen');
}

export async function previewAndSend() {
  await pressButton('Voorbeeld');
  await pressButton('Verstuur');
}

export function getTotalLabel() {
  return screen.getByLabelText(/^Totaal, /).props['aria-label'];
}

/** The previewed document's text, without markup. */
export function getPreviewText() {
  const { html } = screen.getByTestId('document-view').props;
  return html.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}
