import { fireEvent, screen } from 'expo-router/testing-library';

import { listRecentEntries } from '@/services/entries/recent-entries';
import type { Dependencies } from '@/types/dependencies';

import { createTestDependencies } from './dependencies';
import { addClient, addProfile } from './factories';
import { pressButton } from './render-routes';

export const NIGHT_SHIFT = {
  mode: 'range',
  start: '22:00',
  end: '07:00',
  quantityHundredths: 900,
} as const;

/** A profile and one client with an hourly template at € 80. */
export async function createBusiness(options?: Parameters<typeof createTestDependencies>[0]) {
  const dependencies = await createTestDependencies(options);
  addProfile(dependencies);
  return { dependencies, client: addClient(dependencies) };
}

/** The live entries, latest first. */
export function listEntries({ database }: Dependencies) {
  return listRecentEntries(database);
}

/** Opens the date or time field whose label is `label`, and confirms `value`. */
export async function pickValue(label: string, value: string) {
  await pressButton(new RegExp(`^${label}`));
  fireEvent(screen.getByTestId('date-time-picker'), 'change', value);
  await pressButton('Klaar');
}

export async function enterRange(start: string, end: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'Begin en eind' }));
  await pickValue('Begin', start);
  await pickValue('Eind', end);
}
