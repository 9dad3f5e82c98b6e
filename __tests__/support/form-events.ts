import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from './render-app';

/** Replaces the text of each field, by its label. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTimers();
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTimers();
}
