import type { Period } from '@/domain/dates';
import type { InvoiceLine } from '@/types/invoice';

/** Returns the first and last day of supply. `lines` must not be empty. */
export function getSupplyPeriod(lines: Pick<InvoiceLine, 'date' | 'endDate'>[]): Period {
  const dates = lines.flatMap((line) => [line.date, line.endDate]).sort();
  const from = dates[0];
  const to = dates[dates.length - 1];
  if (!from || !to) throw new Error('lines is empty, so it has no supply period.');
  return { from, to };
}
