import type { Template } from '@/types/records';

/** What an entry copies from its template. */
type EntryRate = Pick<Template, 'unit' | 'priceCents' | 'vatRate'>;

export function getRate({ unit, priceCents, vatRate }: EntryRate): EntryRate {
  return { unit, priceCents, vatRate };
}
