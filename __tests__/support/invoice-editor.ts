import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, pressRadio } from './user-events';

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
    await pressRadio(new RegExp(`^${line.vatRate}%`));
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
