import type { InvoiceContent } from '@/types/invoice';

const CONTENT_CHANGES = [
  'number',
  'vatStatus',
  'lines',
  'total',
  'profile',
  'client',
  'zeroRateReason',
] as const;
export type ContentChange = (typeof CONTENT_CHANGES)[number];

const PART_GETTERS: Record<ContentChange, (content: InvoiceContent) => unknown> = {
  number: (content) => content.number,
  vatStatus: (content) => content.profileSnapshot.vatStatus,
  lines: (content) => content.lines,
  total: (content) => content.totalCents,
  profile: (content) => [content.profileSnapshot, content.logoHash],
  client: (content) => [content.clientSnapshot, content.lineGrouping],
  zeroRateReason: (content) => content.zeroRateReason,
};

/** A change of VAT status causes these, so naming them too would only confuse. */
const VAT_STATUS_EFFECTS: ContentChange[] = ['lines', 'profile', 'zeroRateReason'];

/** Returns the parts in which two results of the same draft differ. */
export function findContentChanges(before: InvoiceContent, after: InvoiceContent): ContentChange[] {
  if (before === after) return [];
  const changes = CONTENT_CHANGES.filter((change) => {
    const getPart = PART_GETTERS[change];
    return JSON.stringify(getPart(before)) !== JSON.stringify(getPart(after));
  });
  return changes.includes('vatStatus')
    ? changes.filter((change) => !VAT_STATUS_EFFECTS.includes(change))
    : changes;
}
