import { getDefaultVatRate, type VatClient } from '@/domain/default-vat-rate';
import type { InvoiceDraft } from '@/types/invoice';
import type { VatRate, VatStatus } from '@/types/records';

export interface VatStatusChange {
  previousStatus: VatStatus;
  vatStatus: VatStatus;
  shouldRerate: boolean;
}

interface Rated {
  vatRate: VatRate | null;
}

/** Under the standard status a rate of 9% or 21% was chosen deliberately, so it is never outdated. */
export function isRateOutdated(
  { vatRate }: Rated,
  vatStatus: VatStatus,
  client: VatClient,
): boolean {
  if (vatRate === null || vatRate === getDefaultVatRate(vatStatus, client)) return false;
  return vatStatus !== 'standard' || vatRate === 0;
}

export function rerateRecord<T extends Rated>(
  record: T,
  vatStatus: VatStatus,
  client: VatClient,
): T {
  return isRateOutdated(record, vatStatus, client)
    ? { ...record, vatRate: getDefaultVatRate(vatStatus, client) }
    : record;
}

export function rerateDraft<T extends InvoiceDraft>(
  draft: T,
  vatStatus: VatStatus,
  client: VatClient,
): T {
  return {
    ...draft,
    entries: draft.entries.map((entry) => rerateRecord(entry, vatStatus, client)),
    manualLines: draft.manualLines.map((line) => rerateRecord(line, vatStatus, client)),
  };
}

/** A stale reason would print the wrong legal wording, so it goes also when the rates stay. */
export function hasStaleZeroRateReason(
  { zeroRateReason }: InvoiceDraft,
  { previousStatus, vatStatus }: VatStatusChange,
): boolean {
  return zeroRateReason !== null && (zeroRateReason === previousStatus || vatStatus !== 'standard');
}

/** Does to an unsaved draft what saving the profile does to the stored concepts. */
export function applyVatStatusChange(
  draft: InvoiceDraft,
  change: VatStatusChange,
  client: VatClient,
): InvoiceDraft {
  const ratedDraft = change.shouldRerate ? rerateDraft(draft, change.vatStatus, client) : draft;
  return hasStaleZeroRateReason(draft, change)
    ? { ...ratedDraft, zeroRateReason: null }
    : ratedDraft;
}
