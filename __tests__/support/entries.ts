import { listRecentEntries } from '@/services/entries/recent-entries';
import type { Dependencies } from '@/types/dependencies';

import { pickValue, pressRadio } from './user-events';

export const NIGHT_SHIFT = {
  mode: 'range',
  start: '22:00',
  end: '07:00',
  quantityHundredths: 900,
} as const;

/** The live entries, latest first. */
export function listEntries({ database }: Dependencies) {
  return listRecentEntries(database);
}

export async function enterRange(start: string, end: string) {
  await pressRadio('Begin en eind');
  await pickValue('Begin', start);
  await pickValue('Eind', end);
}
