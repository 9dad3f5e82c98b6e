import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './render-app';

/** Long enough for a small backup, export or deletion, which yield to the UI between steps. */
const TASK_DURATION_MS = 100;

/** Presses the control called `name`, and runs the promises and renders that follow. */
export async function pressRole(
  role: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab',
  name: string | RegExp,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

export function pressRadio(name: string | RegExp) {
  return pressRole('radio', name);
}

export async function pressButtonAndRunTask(name: string | RegExp) {
  await pressButton(name);
  await advanceTimers(TASK_DURATION_MS);
}

/** Replaces the text of each field, by its label. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTimers();
}

/** Opens the date or time picker of the control whose name starts with `label`, and picks `value`. */
export async function pickValue(label: string, value: string) {
  await pressButton(new RegExp(`^${label}(,|$)`));
  fireEvent(screen.getByTestId('date-time-picker'), 'change', value);
  await advanceTimers();
  // Only the inline picker has a button of its own.
  if (screen.queryByRole('button', { name: 'Klaar' })) await pressButton('Klaar');
}
