import { useDependencies } from '@/context/DependenciesProvider';
import { getToday } from '@/domain/dates';
import type { IsoDate } from '@/types/records';

/** Today in Europe/Amsterdam, as of this render. */
export function useToday(): IsoDate {
  return getToday(useDependencies().clock.getNow());
}
