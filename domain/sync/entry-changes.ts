import type { Invoice } from '@/types/invoice';
import type { TimeEntry } from '@/types/records';
import type { BilledVersion, EntryChange } from '@/types/sync';

// The VAT rate is absent: a line may override it.
const BILLED_KEYS = [
  'clientId',
  'date',
  'start',
  'end',
  'breakMinutes',
  'quantityHundredths',
  'unit',
  'priceCents',
  'description',
] as const;

export function listBilledVersions({ lines, clientId }: Invoice): BilledVersion[] {
  return lines.flatMap(({ entries, unit, priceCents }) =>
    entries.map((entry) => ({ ...entry, unit, priceCents, clientId })),
  );
}

/** Compares content, not timestamps: the clocks of two devices need not agree. */
export function findEntryChanges(
  billedVersions: BilledVersion[],
  entries: TimeEntry[],
): EntryChange[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return billedVersions.flatMap((billed) => {
    const current = entriesById.get(billed.entryId);
    if (!current) return [];
    const isChanged = current.deleted || BILLED_KEYS.some((key) => current[key] !== billed[key]);
    return isChanged ? [{ billed, current }] : [];
  });
}

export function revertToBilledVersion({ billed, current }: EntryChange): TimeEntry {
  const { entryId, ...fields } = billed;
  const mode = billed.start === null ? 'quantity' : 'range';
  return { ...current, ...fields, mode, category: null, deleted: false };
}
