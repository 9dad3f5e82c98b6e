import { DUTCH_CLIENT_FIELDS, MANUAL_LINE_FIELDS, PROFILE_FIELDS } from '@/dev/sample-data/records';
import { buildInvoiceContent } from '@/domain/invoice/content';
import { buildCreditNoteContent } from '@/domain/invoice/credit-note';
import { getSupplyPeriod } from '@/domain/invoice/supply-period';
import type { VatOverviewInvoice } from '@/domain/vat-overview';
import type { BillableEntry } from '@/types/entry';
import type { InvoiceContent, InvoiceDraft, ManualLine, ProfileSnapshot } from '@/types/invoice';
import type { Client } from '@/types/records';

// These build documents' content with the app's rules but without a database.

export const SAMPLE_PROFILE: ProfileSnapshot = {
  ...PROFILE_FIELDS,
  email: '',
  country: 'NL',
  vatStatus: 'standard',
};

const DUTCH_CLIENT: Client = {
  ...DUTCH_CLIENT_FIELDS,
  id: 'client',
  updatedAt: '2026-01-01T00:00:00.000Z',
  defaultTemplateId: null,
};

export interface SampleInvoiceFields extends Partial<
  Omit<InvoiceDraft, 'entries' | 'manualLines'>
> {
  profile?: Partial<ProfileSnapshot>;
  client?: Partial<Client>;
  /** Each defaults to eight hours of consultancy at € 85 and 21%. Without the field, there is one. */
  entries?: Partial<BillableEntry>[];
  /** Each defaults to one piece at € 100 and 21%. */
  manualLines?: Partial<ManualLine>[];
  logoHash?: string;
}

function buildEntry(fields: Partial<BillableEntry>, index: number): BillableEntry {
  return {
    id: `entry-${index}`,
    updatedAt: DUTCH_CLIENT.updatedAt,
    deleted: false,
    clientId: DUTCH_CLIENT.id,
    templateId: fields.templateName ?? 'Consultancy',
    templateName: 'Consultancy',
    category: null,
    date: '2026-03-05',
    mode: fields.start ? 'range' : 'quantity',
    quantityHundredths: 800,
    start: null,
    end: null,
    breakMinutes: 0,
    description: '',
    unit: 'hour',
    priceCents: 8500,
    vatRate: 21,
    ...fields,
  };
}

function buildManualLine(fields: Partial<ManualLine>, index: number): ManualLine {
  return {
    id: `line-${index}`,
    date: '2026-03-12',
    ...MANUAL_LINE_FIELDS,
    ...fields,
  };
}

/** Builds invoice 2026-0007 of 12 March to a Dutch client, unless `fields` differ. */
export function buildSampleInvoice(fields: SampleInvoiceFields = {}): InvoiceContent {
  const { profile, client, entries = [{}], manualLines = [], logoHash, ...draftFields } = fields;
  const billableEntries = entries.map(buildEntry);
  return buildInvoiceContent({
    draft: {
      clientId: DUTCH_CLIENT.id,
      sequence: 7,
      invoiceDate: '2026-03-12',
      dueDate: '2026-03-26',
      reference: '',
      note: '',
      zeroRateReason: null,
      reverseChargeRate: 21,
      entries: billableEntries.map((entry) => ({ entryId: entry.id, vatRate: null })),
      manualLines: manualLines.map(buildManualLine),
      ...draftFields,
    },
    profile: { ...SAMPLE_PROFILE, ...profile },
    client: { ...DUTCH_CLIENT, ...client },
    entries: billableEntries,
    lastSequence: 0,
    logoHash: logoHash ?? null,
  });
}

/** Credits `invoice` on its due date, under the next number. */
export function buildSampleCreditNote(invoice: InvoiceContent): InvoiceContent {
  return buildCreditNoteContent({
    invoice: { ...invoice, id: invoice.number },
    date: invoice.dueDate,
    sequence: invoice.sequence + 1,
    logoHash: invoice.logoHash,
  });
}

export function toOverviewInvoice(content: InvoiceContent): VatOverviewInvoice {
  const { from, to } = getSupplyPeriod(content.lines);
  return { ...content, id: content.number, paidOn: null, supplyStart: from, supplyEnd: to };
}
