import { HOME_COUNTRY } from '@/domain/countries';
import { getYear } from '@/domain/dates';
import { formatInvoiceNumber } from '@/domain/numbering';
import { calculateVatBreakdown } from '@/domain/vat';
import type { BillableEntry } from '@/types/entry';
import type {
  ClientSnapshot,
  InvoiceContent,
  InvoiceDraft,
  ProfileSnapshot,
} from '@/types/invoice';
import type { Client } from '@/types/records';

import { buildInvoiceLines } from './lines';
import { getDefaultZeroRateReason } from './zero-rate-reason';

interface InvoiceSources {
  draft: InvoiceDraft;
  profile: ProfileSnapshot;
  client: Client;
  /** The draft's entries that can still be billed, oldest first. */
  entries: BillableEntry[];
  /** The counter of the invoice date's year. */
  lastSequence: number;
  logoHash: string | null;
}

function buildProfileSnapshot(profile: ProfileSnapshot): ProfileSnapshot {
  const { tradeName, email, kvk, vatId, iban, vatStatus, street, postcode, city, country } =
    profile;
  return { tradeName, email, kvk, vatId, iban, vatStatus, street, postcode, city, country };
}

function buildClientSnapshot(client: Client): ClientSnapshot {
  const { name, contact, email, kvk, vatId, street, postcode, city, country } = client;
  return { name, contact, email, kvk, vatId, street, postcode, city, country };
}

/** The one calculation behind the editor's total, the preview and the sent invoice. */
export function buildInvoiceContent(sources: InvoiceSources): InvoiceContent {
  const { draft, profile, client, entries, lastSequence, logoHash } = sources;
  const { vatStatus } = profile;
  const { lineGrouping } = client;

  const lines = buildInvoiceLines({ draft, entries, lineGrouping, vatStatus });
  const zeroRateReason = lines.some((line) => line.vatRate === 0)
    ? (draft.zeroRateReason ?? getDefaultZeroRateReason(vatStatus, client, lines))
    : null;
  const isDomesticReverseCharge =
    zeroRateReason === 'reverseCharge' && client.country === HOME_COUNTRY;
  const year = getYear(draft.invoiceDate);
  const sequence = draft.sequence ?? lastSequence + 1;

  return {
    clientId: client.id,
    year,
    sequence,
    number: formatInvoiceNumber(year, sequence),
    previousNumber: null,
    invoiceDate: draft.invoiceDate,
    dueDate: draft.dueDate,
    creditOfId: null,
    creditOfNumber: null,
    creditOfDate: null,
    profileSnapshot: buildProfileSnapshot(profile),
    clientSnapshot: buildClientSnapshot(client),
    reference: draft.reference,
    note: draft.note,
    zeroRateReason,
    reverseChargeRate: isDomesticReverseCharge ? draft.reverseChargeRate : null,
    lineGrouping,
    lines,
    logoHash,
    ...calculateVatBreakdown(lines),
  };
}
